import { buildAction, buildFinishedGame, buildLiveGame } from '../../../dev/client/changeBuilders';
import { MAX_DOCUMENTS_PER_ACCOUNT } from '../../../domain/limits';
import indexes from '../../../firestore.indexes.json';
import { QUERY_OPERATORS } from '../../../functions/src/account/accountStore';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { TestPhone } from '../../support/memory/testPhone';

async function createSyncedGame() {
  const server = createMemoryServer();
  const phone = await TestPhone.create(server);
  const ids = await phone.startGame();
  await phone.sync();

  async function measureSync(syncingPhone = phone) {
    Object.assign(server.store, { readCount: 0, writeCount: 0 });
    await syncingPhone.sync();
    return { readCount: server.store.readCount, writeCount: server.store.writeCount };
  }
  return { server, phone, measureSync, ...ids };
}

test('an idle sync is one read and no write', async () => {
  const { measureSync } = await createSyncedGame();
  expect(await measureSync()).toEqual({ readCount: 1, writeCount: 0 });
});

test.each([1, 500])('%i taps on one game are two reads and two writes', async (tapCount) => {
  const { phone, gameId, measureSync } = await createSyncedGame();
  await phone.commit(...Array.from({ length: tapCount }, () => buildAction(gameId, 'goal')));
  expect(await measureSync()).toEqual({ readCount: 2, writeCount: 2 });
});

test('a restore reads each record once', async () => {
  const { server, phone, playerId, measureSync } = await createSyncedGame();
  await phone.commitAndSync(
    ...Array.from({ length: 200 }, () => buildFinishedGame(playerId, { totals: { goal: 60 } })),
  );
  expect(await measureSync(await TestPhone.create(server))).toEqual({
    readCount: server.records.size + 1,
    writeCount: 0,
  });
});

test('a record past the account’s document limit is refused', async () => {
  const { server, phone, playerId } = await createSyncedGame();
  server.updateAccount({ recordCount: MAX_DOCUMENTS_PER_ACCOUNT });
  await phone.commitAndSync(buildLiveGame(playerId));
  expect(phone.queue.parkedGroups).toMatchObject([{ reason: 'tooLarge' }]);
});

test('exactly the queried record fields are indexed', () => {
  const overrides = indexes.fieldOverrides.filter((override) => override.collectionGroup === 'records');
  const indexesByField = Object.fromEntries(overrides.map((override) => [override.fieldPath, override.indexes]));
  const expectedEntries = Object.entries({ version: 'in', ...QUERY_OPERATORS }).map(([field, operator]) => [
    field,
    [{ queryScope: 'COLLECTION', ...(operator === 'in' ? { order: 'ASCENDING' } : { arrayConfig: 'CONTAINS' }) }],
  ]);
  expect(indexesByField).toEqual({ '*': [], ...Object.fromEntries(expectedEntries) });
});
