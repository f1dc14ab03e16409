import { groupItems } from '../../../domain/utils/groupItems';
import { toSearchKey } from '../../../domain/utils/text';

test.each([
  ['letter case', 'OAKFIELD', 'Oakfield'],
  ['accents', 'Malaga', 'Málaga'],
  ['the kind of apostrophe', "St Anne's", 'St Anne’s'],
  ['surrounding whitespace', ' Oakfield ', 'Oakfield'],
])('a search key ignores %s', (_difference, typedText, storedText) => {
  expect(toSearchKey(typedText)).toBe(toSearchKey(storedText));
});

test('groupItems keeps the order of keys and of items', () => {
  expect([...groupItems(['b1', 'a1', 'b2'], (item) => item[0])]).toEqual([
    ['b', ['b1', 'b2']],
    ['a', ['a1']],
  ]);
});
