import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../locales';
import { deviceLanguage } from '../api/i18n';
import type { Base } from '../api/petroleum';
import type { DeviceLocale } from '../api/services';

export interface Settings {
  language: Language;
  defaultBase: Base;
  adsConsent: boolean;
}

/** Holds only what the user chose, so that the rest keeps following the device. */
export const settings = createSlice({
  name: 'settings',
  initialState: {} as Partial<Settings>,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settings.actions;

export function defaultSettings({ languageTags, regionCode }: DeviceLocale): Settings {
  return {
    language: deviceLanguage(languageTags),
    defaultBase: regionCode === 'US' ? '60F' : '15C',
    adsConsent: true,
  };
}
