import { buildAction, buildFinishedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { createMemoryStorage } from '../../../dev/client/memoryStorage';
import { openNodeReplica, sendChanges } from '../../../dev/client/nodeReplica';
import { createFinishChange } from '../../../domain/games/gameChanges';
import { MEGABYTE } from '../../../domain/limits';
import { getCachePrefix, getQueuePrefix } from '../../../src/services/sync/storageKeys';
import { FaultyStorage } from '../../support/memory/faultyStorage';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { TestPhone } from '../../support/memory/testPhone';

/** A synced live game with one goal that is still in the queue. */
async function createPhoneWithUnsentGoal() {
  const server = createMemoryServer();
  const phone = await TestPhone.create(server);
  const { gameId } = await phone.startGame();
  await phone.sync();
  await phone.commit(buildAction(gameId, 'goal'));
  return { server, phone, gameId, cachePrefix: getCachePrefix(server.uid), queuePrefix: getQueuePrefix(server.uid) };
}

describe('a tap', () => {
  test('is one small storage write, however many are waiting', async () => {
    const { phone, gameId } = await createPhoneWithUnsentGoal();
    for (let tapCount = 0; tapCount < 300; tapCount += 1) {
      Object.assign(phone.storage, { writeCount: 0, writtenLength: 0 });
      await phone.commit(buildAction(gameId, 'passCompleted'));
      expect(phone.storage.writeCount).toBe(1);
      expect(phone.storage.writtenLength).toBeLessThan(7000);
    }
  });

  test('starts its write before the render that it schedules', async () => {
    const storage = createMemoryStorage();
    const replica = await openNodeReplica({ ...createMemoryServer(), storage: { queue: storage, cache: storage } });
    const setItem = jest.spyOn(storage, 'setItem');
    const writeCountAtRender = new Promise((resolve) => {
      replica.store.subscribe(() => queueMicrotask(() => resolve(setItem.mock.calls.length)));
    });
    replica.commit([buildPlayer()]);
    expect(await writeCountAtRender).toBe(1);
  });

  test('leaves the list of finished games untouched', async () => {
    const { phone, gameId } = await createPhoneWithUnsentGoal();
    const finishedGames = phone.replica.view.finishedGames.getAll();
    await phone.commitAndSync(buildAction(gameId, 'goal'));
    expect(phone.replica.view.finishedGames.getAll()).toBe(finishedGames);
  });

  test('and its finished game count as two changes waiting', async () => {
    const { phone, gameId } = await createPhoneWithUnsentGoal();
    await phone.commit(createFinishChange(phone.getGame(gameId), { minutesPlayed: 60, rating: null }, 0));
    expect(phone.queue.waitingRecordCount).toBe(2);
  });

  test('that cannot be stored is reported, and still syncs', async () => {
    const { server, phone, gameId } = await createPhoneWithUnsentGoal();
    phone.storage.capacity = 0;
    await phone.commit(buildAction(gameId, 'goal'));
    expect(phone.queue.hasSaveFailed).toBe(true);
    await phone.sync();
    expect(server.records.get(gameId)).toMatchObject({ points: 20 });
  });
});

describe('damage', () => {
  test.each([
    ['a truncated page', '0', (value: string) => value.slice(0, 50)],
    ['a page of the wrong shape', '0', () => '[{"id":1}]'],
    [
      'a record with a damaged field',
      '0',
      (value: string) => value.replace('"removedActionIds":[]', '"removedActionIds":null'),
    ],
    ['a garbled manifest', 'manifest', () => '\u0000'],
    ['a garbled account', 'account', () => '{"account":7}'],
  ])('%s is repaired from the server, and the queue is kept', async (_name, keyName, damageValue) => {
    const { phone, gameId, cachePrefix } = await createPhoneWithUnsentGoal();
    const key = cachePrefix + keyName;
    phone.storage.values.set(key, damageValue(phone.storage.values.get(key)!));
    await phone.restart();
    await phone.sync();
    await phone.restart();
    expect(phone.getGame(gameId).points).toBe(10);
    expect(phone.replica.view.players.getAll()).toHaveLength(1);
  });

  test('a cache that cannot be read is rebuilt', async () => {
    const { phone, gameId } = await createPhoneWithUnsentGoal();
    phone.storage.maxReadableLength = 500;
    await phone.restart();
    await phone.sync();
    expect(phone.getGame(gameId).points).toBe(10);
  });

  test('a damaged queue page loses only the damaged operation, and reports it', async () => {
    const { phone, gameId, queuePrefix } = await createPhoneWithUnsentGoal();
    await phone.commit(buildAction(gameId, 'assist'));
    const key = `${queuePrefix}0`;
    phone.storage.values.set(key, phone.storage.values.get(key)!.slice(0, -20));
    await phone.restart();
    expect(phone.getGame(gameId).tally).toEqual({ goal: 1 });
    expect(phone.queue.damagedOperationCount).toBe(1);
  });
});

describe('signing out', () => {
  test('keeps the queue for the next sign-in', async () => {
    const { server, phone, gameId } = await createPhoneWithUnsentGoal();
    await phone.replica.removeCache();
    await phone.restart();
    await phone.sync();
    expect(server.records.get(gameId)).toMatchObject({ points: 10 });
  });

  test('shows another account on the phone nothing', async () => {
    const { phone } = await createPhoneWithUnsentGoal();
    await phone.replica.removeCache();
    const nextPhone = await TestPhone.create(createMemoryServer({ uid: 'next' }), phone.storage);
    expect([nextPhone.queue.operations, nextPhone.replica.view.players.getAll()]).toEqual([[], []]);
  });

  test('during a sync leaves no cached record behind', async () => {
    const { phone, cachePrefix } = await createPhoneWithUnsentGoal();
    await Promise.all([phone.sync(), phone.replica.removeCache()]);
    expect([...phone.storage.values.keys()].filter((key) => key.startsWith(cachePrefix))).toEqual([]);
  });
});

describe('2,000 games within Android’s limits', () => {
  const server = createMemoryServer();

  beforeAll(async () => {
    const player = buildPlayer();
    const games = Array.from({ length: 2000 }, () =>
      buildFinishedGame(player.payload.id, { totals: { passCompleted: 60 } }),
    );
    await sendChanges(server, [player, ...games]);
  });

  async function restoreToAndroid(capacity: number) {
    const phone = await TestPhone.create(
      server,
      Object.assign(new FaultyStorage(), { capacity, maxReadableLength: 2 * MEGABYTE }),
    );
    await phone.sync();
    return phone;
  }

  test('all open offline from values far below 1 MB', async () => {
    const phone = await restoreToAndroid(100 * MEGABYTE);
    await phone.restart();
    expect(phone.replica.view.finishedGames.getAll()).toHaveLength(2000);
    expect(Math.max(...[...phone.storage.values.values()].map((value) => value.length))).toBeLessThan(MEGABYTE / 4);
  });

  test('in 6 MB, history is evicted to keep the player, the live game and its taps', async () => {
    const phone = await restoreToAndroid(6 * MEGABYTE);
    const { gameId } = await phone.startGame();
    await phone.sync();
    expect(await phone.commit(buildAction(gameId, 'goal'))).toBe(true);
    await phone.restart();
    expect(phone.getGame(gameId).points).toBe(10);
    expect(phone.replica.getConfirmed().account).toMatchObject({ plan: 'gold' });
  });

  test('in 6 MB, the history returns at the next sync', async () => {
    const phone = await restoreToAndroid(6 * MEGABYTE);
    await phone.restart();
    await phone.sync();
    expect(phone.replica.view.finishedGames.getAll()).toHaveLength(2000);
  });
});
