import { buildEntry, buildFinishedGame, buildLiveGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { createDeleteChange } from '../../../domain/sync/changes';
import { decodeCachePage, encodeCachePage } from '../../../src/services/sync/cachePageFormat';
import { applyChanges } from '../../support/data/applyChanges';

const changes = [
  buildPlayer({ id: 'player' }),
  buildFinishedGame('player', { opponent: '"Oakfield" ⚽', totals: { goal: 2, assist: 1 } }),
  buildEntry('player', { note: 'First line\nSecond line' }),
  createDeleteChange('game', 'deletedGame'),
  buildLiveGame('player'),
];
const records = [...applyChanges(changes, 0).values()];
const pageText = encodeCachePage(records);

test('a page decodes to the records that were encoded', () => {
  expect(decodeCachePage(pageText)).toEqual({ records, isOutdated: false });
});

test('a page that is truncated at any length has no records', () => {
  const lengths = Array.from({ length: pageText.length }, (_, length) => length);
  expect(lengths.filter((length) => decodeCachePage(pageText.slice(0, length)).records.length > 0)).toEqual([]);
});

test('a page with text missing from an action log has no records', () => {
  expect(decodeCachePage(pageText.replace(',"assist",', ',')).records).toEqual([]);
});
