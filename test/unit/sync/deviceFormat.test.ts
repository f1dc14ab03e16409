import { createMemoryStorage } from '../../../dev/client/memoryStorage';
import { openNodeReplica } from '../../../dev/client/nodeReplica';
import { CacheStorage } from '../../../src/services/sync/cacheStorage';
import format1Values from '../../fixtures/deviceFormat1.json';
import format2Values from '../../fixtures/deviceFormat2.json';
import { expectFixtureRecords, FIXTURE_TIME } from '../../support/data/frozenFormats';

describe.each([
  [1, format1Values],
  [2, format2Values],
])('format %i', (_version, storedValues) => {
  function openFixture() {
    const storage = createMemoryStorage(new Map(Object.entries(storedValues)));
    return openNodeReplica({
      uid: 'parent',
      callFunction: jest.fn(),
      getTime: () => FIXTURE_TIME,
      storage: { queue: storage, cache: storage },
    });
  }

  test('the cache is read completely', async () => {
    const replica = await openFixture();
    expectFixtureRecords(replica.view);
    expect(replica.getConfirmed()).toMatchObject({ cursor: 10, account: { plan: 'bronze', storageUsedBytes: 5000 } });
  });

  test('the queue opens with its waiting tap and its parked player', async () => {
    const replica = await openFixture();
    expect(replica.view.getRecord('live-game')).toMatchObject({ tally: { tackleWon: 1 } });
    expect(replica.store.getState()).toMatchObject({
      waitingRecordCount: 1,
      parkedGroups: [{ reason: 'playerLimit' }],
      damagedOperationCount: 0,
    });
  });
});

test('the first save rewrites a cache of format 1 in format 2', async () => {
  const values = new Map(Object.entries(format1Values));
  const cache = new CacheStorage(createMemoryStorage(values), 'parent');
  await cache.saveAll(await cache.load());
  expect(Object.fromEntries(values)).toEqual(format2Values);
});
