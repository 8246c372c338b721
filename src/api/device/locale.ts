import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services';

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    // Android up to 14 gives Indonesian by its old code.
    languageTags: locales.map(({ languageTag }) => languageTag.replace(/^in\b/, 'id')),
    regionCode: locales[0].regionCode,
    mark: locales[0].decimalSeparator === ',' ? ',' : '.',
  };
}
