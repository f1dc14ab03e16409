import { calendarDateSchema, ratingSchema } from '../../../domain/fieldSchemas';
import { GIGABYTE } from '../../../domain/limits';
import { canStoreBytes } from '../../../domain/account/plans';
import { createPlayerFormSchema } from '../../../domain/schemas';
import { formatSeasonYear, getSeasonYear } from '../../../domain/seasons';

const { birthYear, firstName, shirtNumber, teamName } = createPlayerFormSchema(2027).shape;

test.each([
  ['a blank name', firstName, '   ', 'required'],
  ['a name of 61 characters', firstName, 'a'.repeat(61), 'tooLong:60'],
  ['shirt number 100', shirtNumber, 100, 'integerRange:0:99'],
  ['a fractional shirt number', shirtNumber, 1.5, 'integerRange:0:99'],
  ['a future birth year', birthYear, 2028, 'integerRange:1900:2027'],
  ['a rating between steps', ratingSchema, 7.3, 'ratingStep'],
  ['29 February in a common year', calendarDateSchema, '2026-02-29', 'invalidDate'],
  ['a two-digit year', calendarDateSchema, '0026-02-01', 'invalidDate'],
])('%s is refused', (_name, schema, value, expectedMessage) => {
  expect(schema.safeParse(value).error?.issues[0]?.message).toBe(expectedMessage);
});

test.each([
  ['stray spaces are removed', firstName, ' Zoë ', 'Zoë'],
  ['an emoji is kept', firstName, 'Maya 🦁', 'Maya 🦁'],
  ['half an emoji is replaced', firstName, 'Maya \uD83E', 'Maya \uFFFD'],
  ['a blank team name is none', teamName, '  ', null],
  ['shirt number 0 is a number', shirtNumber, 0, 0],
])('%s', (_name, schema, value, expectedValue) => {
  expect(schema.parse(value)).toBe(expectedValue);
});

test.each([
  [0, true],
  [1, false],
])('%i bytes past the storage limit: allowed is %s', (excessBytes, isAllowed) => {
  expect(canStoreBytes('bronze', GIGABYTE, GIGABYTE + excessBytes)).toBe(isAllowed);
});

test.each([
  ['2026-07-31', 8, '2025/26'],
  ['2026-08-01', 8, '2026/27'],
  ['2026-07-31', 1, '2026'],
])('%s with start month %i is in season %s', (date, startMonth, expectedLabel) => {
  expect(formatSeasonYear(getSeasonYear(date, startMonth), startMonth)).toBe(expectedLabel);
});
