// What screens know of their surroundings: services, settings, language and access.
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadContext } from '../../api/fields';
import type { Services } from '../../api/services';
import type { Voice } from '../../api/wording';
import { selectFullAccess } from '../../state/entitlement';
import { defaultSettings, type Settings } from '../../state/settings';
import { useAppSelector } from '../../state/store';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return use(ServicesContext)!;
}

export function useSettings(): Settings {
  const { locale } = useServices();
  const chosen = useAppSelector((state) => state.settings);
  return { ...defaultSettings(locale), ...chosen };
}

export function useVoice(): Voice {
  const { t } = useTranslation();
  const { mark } = useServices().locale;
  return useMemo(() => ({ t, mark }), [t, mark]);
}

export function useReadContext(): ReadContext {
  const { mark } = useServices().locale;
  const fullAccess = useAppSelector(selectFullAccess);
  return useMemo(() => ({ mark, fullAccess }), [mark, fullAccess]);
}

// Not dateStyle and timeStyle, which Hermes on Android is reported to ignore.
const DATE_PARTS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

/** Formats stored dates in the app's language, as the device's region writes them. */
export function useDateText(): (isoDate: string) => string {
  const { language } = useTranslation().i18n;
  const { regionCode } = useServices().locale;
  return useMemo(() => {
    const tag = regionCode ? `${language}-${regionCode}` : language;
    const format = new Intl.DateTimeFormat(tag, DATE_PARTS);
    return (isoDate) => format.format(new Date(isoDate));
  }, [language, regionCode]);
}
