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

/** Formats stored dates in the app's language, and by the device's region where it speaks the same. */
export function useDateText(): (isoDate: string) => string {
  const { language } = useTranslation().i18n;
  const { languageTags } = useServices().locale;
  return useMemo(() => {
    const tag = languageTags.find((each) => each.startsWith(`${language}-`)) ?? language;
    const format = new Intl.DateTimeFormat(tag, { dateStyle: 'medium', timeStyle: 'short' });
    return (isoDate) => format.format(new Date(isoDate));
  }, [language, languageTags]);
}
