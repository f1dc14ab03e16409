/* eslint-disable @typescript-eslint/no-require-imports -- `require` evaluates a locale synchronously on first use. */
import type { AppLocale } from './types';

interface LanguageDefinition {
  nativeName: string;
  getLocale: () => AppLocale;
}

/** Keyed by ISO 639-1 code. docs/languages.md explains how to add a language. */
export const LANGUAGES = {
  en: { nativeName: 'English', getLocale: (): AppLocale => require('./locales/en').en },
  es: { nativeName: 'Español', getLocale: (): AppLocale => require('./locales/es').es },
  de: { nativeName: 'Deutsch', getLocale: (): AppLocale => require('./locales/de').de },
  fr: { nativeName: 'Français', getLocale: (): AppLocale => require('./locales/fr').fr },
  it: { nativeName: 'Italiano', getLocale: (): AppLocale => require('./locales/it').it },
  pt: { nativeName: 'Português', getLocale: (): AppLocale => require('./locales/pt').pt },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;
export type LanguagePreference = Language | 'system';

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string | null): code is Language {
  return LANGUAGE_CODES.some((language) => language === code);
}

/** Returns `preference` if it is a supported language, else the first supported device language, else English. */
export function resolveLanguage(preference: string, deviceLanguageCodes: readonly (string | null)[] = []): Language {
  return [preference, ...deviceLanguageCodes].find(isLanguage) ?? DEFAULT_LANGUAGE;
}
