import { createMemoryStorage } from '../../../dev/client/memoryStorage';
import { openNodeReplica } from '../../../dev/client/nodeReplica';
import storedValues from '../../fixtures/deviceFormat1.json';
import { expectFixtureRecords, FIXTURE_TIME } from '../../support/data/frozenFormats';

function openFixture() {
  const storage = createMemoryStorage(new Map(Object.entries(storedValues)));
  return openNodeReplica({
    uid: 'parent',
    callFunction: jest.fn(),
    getTime: () => FIXTURE_TIME,
    storage: { queue: storage, cache: storage },
  });
}

test('a format 1 cache is read completely', async () => {
  const replica = await openFixture();
  expectFixtureRecords(replica.view);
  expect(replica.getConfirmed()).toMatchObject({ cursor: 10, account: { plan: 'bronze', storageUsedBytes: 5000 } });
});

test('a format 1 queue opens with its waiting tap and its parked player', async () => {
  const replica = await openFixture();
  expect(replica.view.getRecord('live-game')).toMatchObject({ tally: { tackleWon: 1 } });
  expect(replica.store.getState()).toMatchObject({
    waitingRecordCount: 1,
    parkedGroups: [{ reason: 'playerLimit' }],
    damagedOperationCount: 0,
  });
});
