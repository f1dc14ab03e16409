import { DEFAULT_DISCLOSURE } from '../../../domain/share/disclosure';
import { createTextRedactor } from '../../../domain/share/textRedaction';

const TEAM_NAMES = ['Riverside U12', 'Harbour Town', 'St Anne’s', '1. FC Köln', 'PSG', 'A', 'Victoria Park', '(.*)'];
const redactText = createTextRedactor(DEFAULT_DISCLOSURE, TEAM_NAMES, 'Victoria');

test.each([
  ['Signed for Riverside U12.', 'Signed for […].'],
  ['First goal for riverside', 'First goal for […]'],
  ['HARBOUR  TOWN away', '[…] away'],
  ["Past Harbour's keeper", 'Past […] keeper'],
  ['Town were good', '[…] were good'],
  ["St. Anne's, then st annes", '[…], then […]'],
  ['Gegen 1. FC Koln und Ko\u0308ln', 'Gegen […] und […]'],
  ['Beat psg', 'Beat […]'],
  ['We won 3-1, 2 – 0 and 10:2', 'We won […], […] and […]'],
  ['Coach said 8.5/10', 'Coach said […]'],
])('"%s" is redacted to "%s"', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test.each([
  'A pizza in town afterwards',
  'Victoria scored 1 for the U12 squad',
  'Played 4-4-2 at 10:30 on 2026-12-12',
  'The letter came on 8/10/2026',
])('"%s" is kept', (text) => {
  expect(redactText(text)).toBe(text);
});

test('a team name that contains the player’s name is redacted', () => {
  expect(redactText('Victoria scored at Victoria Park')).toBe('Victoria scored at […]');
});

test.each([
  ['names', 'PSG […] […]'],
  ['score', '[…] 3-1 […]'],
  ['ratings', '[…] […] 9/10'],
])('the %s option discloses only its own detail', (option, expectedText) => {
  const disclosure = { ...DEFAULT_DISCLOSURE, [option]: true };
  expect(createTextRedactor(disclosure, TEAM_NAMES, 'Maya')('PSG 3-1 9/10')).toBe(expectedText);
});
