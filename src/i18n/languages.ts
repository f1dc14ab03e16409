import { en } from './locales/en';

/** To add a language, copy `locales/en`, translate it, and list it here under its ISO 639-1 code. */
export const LANGUAGES = { en } satisfies Record<string, typeof en>;

export type Language = keyof typeof LANGUAGES;
export type LanguagePreference = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGES;
}

/** Returns `preference` if it is a supported language, else the first supported device language, else English. */
export function resolveLanguage(preference: string, deviceLanguageCodes: readonly (string | null)[] = []): Language {
  return [preference, ...deviceLanguageCodes].find(isLanguage) ?? DEFAULT_LANGUAGE;
}
