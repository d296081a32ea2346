import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseLanguage } from '@/locales/i18n';

/** Follows a change of the phone's language, which on Android does not restart the app. */
export function useDeviceLanguage(): void {
  const { i18n } = useTranslation();
  const language = chooseLanguage(useLocales());
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
