// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LANGUAGE, LANGUAGES, resolveLanguage } from './languages';
import type { en } from './locales/en';
import { setDocumentLanguage } from './setDocumentLanguage';
import type { AppLocale } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en.resources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // `loadLocale` adds a language on first use. Every language is complete, so English is not loaded as a fallback.
  resources: {},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text. Code that builds HTML must escape the translated string itself.
  interpolation: { escapeValue: false },
});

/** Returns the locale of `languageCode`. The first call evaluates its files and adds its copy to `i18n`. */
export function loadLocale(languageCode: string): AppLocale {
  const language = resolveLanguage(languageCode);
  const locale = LANGUAGES[language].getLocale();
  for (const [namespace, copy] of Object.entries(locale.resources)) {
    if (!i18n.hasResourceBundle(language, namespace)) i18n.addResourceBundle(language, namespace, copy);
  }
  return locale;
}

i18n.on('languageChanging', (languageCode: string) => {
  const { localeTag } = loadLocale(languageCode);
  setDocumentLanguage(localeTag);
});
