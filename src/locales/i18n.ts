// Hermes may lack Intl.PluralRules, which i18next needs before it starts.
import 'intl-pluralrules';
import 'dayjs/locale/pt-br';

import { getLocales, type Locale } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ptBR } from './pt-BR';

/** The first of the phone's languages that the app speaks, and Portuguese when there is none. */
export function chooseLanguage(locales: readonly Pick<Locale, 'languageCode'>[]): 'en' | 'pt-BR' {
  const locale = locales.find(({ languageCode }) => languageCode === 'pt' || languageCode === 'en');
  return locale?.languageCode === 'en' ? 'en' : 'pt-BR';
}

export function initializeTranslations(): void {
  // eslint-disable-next-line import/no-named-as-default-member -- `use` is a method of the instance.
  void i18next.use(initReactI18next).init({
    lng: chooseLanguage(getLocales()),
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
}
