import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '../../../src/i18n/languages';

/** `_zero` is left out: i18next uses it in any language, so it is compared like an ordinary key. */
const PLURAL_SUFFIX_PATTERN = /_(one|two|few|many|other)$/;

function readJson(path: string) {
  return JSON.parse(readFileSync(join(__dirname, '../../..', path), 'utf8'));
}

function flattenCopy(copy: object, prefix = ''): [string, string][] {
  return Object.entries(copy).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCopy(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

/** Returns `englishKeys` with each plural in every CLDR category of `language`. */
function listExpectedKeys(englishKeys: string[], language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return [...new Set(keys)];
}

describe.each([
  ['app', (language: Language) => LANGUAGES[language].getLocale().resources],
  ['mail', (language: Language) => readJson(`functions/src/mail/locales/${language}.json`)],
  ['permission', (language: Language) => readJson(`src/i18n/permissions/${language}.json`)],
])('%s copy', (_name, readCopy) => {
  const englishCopy = new Map(flattenCopy(readCopy('en')));

  describe.each(LANGUAGE_CODES)('in %s', (language) => {
    const copy = new Map(flattenCopy(readCopy(language)));

    test('has the English keys, with the plural forms of the language', () => {
      expect([...copy.keys()].sort()).toEqual(listExpectedKeys([...englishCopy.keys()], language).sort());
    });

    test('has the English placeholders', () => {
      const mismatches = [...copy].filter(([key, text]) => {
        const englishText = englishCopy.get(key) ?? englishCopy.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
        return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
      });
      expect(mismatches).toEqual([]);
    });

    test('has no empty text', () => {
      expect([...copy].filter(([, text]) => text.trim() === '')).toEqual([]);
    });
  });
});
