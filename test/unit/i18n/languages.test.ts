import appConfig from '../../../app.config';
import { ACTION_TYPES } from '../../../domain/games/actionTypes';
import { AMBIGUOUS_NAMES, FIELDS_BY_EXACT_NAME } from '../../../domain/import/columnNames';
import { toLookupKey } from '../../../domain/import/text';
import { createSignInCodeMail } from '../../../functions/src/mail/signInCodeMail';
import { i18n } from '../../../src/i18n';
import { LANGUAGE_CODES, resolveLanguage } from '../../../src/i18n/languages';
import { getFormatters } from '../../../src/utils/format';

test('the first supported device language is used', () => {
  expect(resolveLanguage('system', ['ca', 'es', 'en'])).toBe('es');
});

test('a preference overrides the device language', () => {
  expect(resolveLanguage('it', ['de'])).toBe('it');
});

test.each(['ja', 'constructor'])('the unsupported preference %j is ignored', (preference) => {
  expect(resolveLanguage(preference, ['de'])).toBe('de');
});

test('only the language in use is loaded', async () => {
  await jest.isolateModulesAsync(async () => {
    const freshInstance = jest.requireActual('../../../src/i18n').i18n;
    await freshInstance.changeLanguage('de');

    expect(LANGUAGE_CODES.filter((language) => freshInstance.hasResourceBundle(language, 'common'))).toEqual(['de']);
  });
});

test.each([
  ['es', 'sáb, 1 mar', '1 de marzo de 2025', 'marzo de 2025'],
  ['de', 'Sa., 1. März', '1. März 2025', 'März 2025'],
  ['fr', 'sam. 1 mars', '1er mars 2025', 'mars 2025'],
  ['it', 'sab 1 mar', '1 marzo 2025', 'marzo 2025'],
  ['pt', 'sáb, 1 mar', '1 de março de 2025', 'março de 2025'],
])('dates in %s are "%s", "%s" and "%s"', (language, ...expected) => {
  const { formatShortDate, formatLongDate, formatMonthLabel } = getFormatters(language);
  expect([formatShortDate, formatLongDate, formatMonthLabel].map((formatDate) => formatDate('2025-03-01'))).toEqual(
    expected,
  );
});

test.each([
  ['es', '1,95 GB'],
  ['de', '1,95 GB'],
  ['fr', '1,95 Go'],
  ['it', '1,95 GB'],
  ['pt', '1,95 GB'],
])('a size in %s is "%s"', (language, expected) => {
  expect(getFormatters(language).formatBytes(1.95e9)).toBe(expected);
});

test.each([
  ['de', 0, '0 Spiele'],
  ['de', 1, '1 Spiel'],
  ['fr', 0, '0 match'],
  ['it', 2, '2 partite'],
  ['pt', 1_000_000, '1.000.000 jogos'],
])('in %s, a count of %d is "%s"', async (language, count, expected) => {
  await i18n.changeLanguage(language);
  expect(i18n.t('list.count', { ns: 'games', count })).toBe(expected);
});

test.each(LANGUAGE_CODES)('the sign-in mail can be sent in %s', (language) => {
  expect(createSignInCodeMail('sam@example.test', '012345', language).html).toContain(`<html lang="${language}">`);
});

test.each(LANGUAGE_CODES)('the import recognises the action names in %s as column names', async (language) => {
  await i18n.changeLanguage(language);

  const fields = ACTION_TYPES.map((type) => {
    const key = toLookupKey(i18n.t(`actionTotal.${type}`, { ns: 'games' }));
    return FIELDS_BY_EXACT_NAME.get(key) ?? AMBIGUOUS_NAMES.find(([, keys]) => keys.includes(key))?.[0];
  });

  expect(fields).toEqual(ACTION_TYPES);
});

test('the phone builds declare every language', () => {
  expect(Object.keys(appConfig.locales ?? {})).toEqual(LANGUAGE_CODES);
});

// `formatInteger` and the Points label of Live log rely on these two.
describe.each(LANGUAGE_CODES)('%s', (language) => {
  const integers = Array.from({ length: 1000 }, (_, integer) => integer);

  test('writes the integers below 1,000 as plain digits', () => {
    expect(integers.map(getFormatters(language).formatNumber)).toEqual(integers.map(String));
  });

  test('has one plural of Points from 2 upwards', () => {
    const { formatPoints } = getFormatters(language);
    const units = integers.slice(2).map((points) => formatPoints(points).replace(`${points} `, '').toLowerCase());
    expect(new Set(units)).toEqual(new Set([i18n.t('points', { ns: 'games', lng: language }).toLowerCase()]));
  });
});
