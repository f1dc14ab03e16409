import { buildFinishedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { sendChanges } from '../../../dev/client/nodeReplica';
import { buildReceipt } from '../../../dev/client/receipts';
import { MINUTE_MS } from '../../../domain/utils/time';
import {
  MARKER_RETENTION_MS,
  PURGE_CHUNK_SIZE,
  PURGE_TIME_BUDGET_MS,
} from '../../../functions/src/settle/purgeAccount';
import { settleDueAccounts } from '../../../functions/src/settle/settleDueAccounts';
import { addAccountHandlers } from '../../support/memory/accountHandlers';
import { createMemoryServer } from '../../support/memory/memoryServer';

jest.mock('firebase-functions/logger');

let now;
let server;

const runSchedule = () => settleDueAccounts(server.dependencies, MINUTE_MS);

beforeEach(async () => {
  now = Date.now();
  server = addAccountHandlers(createMemoryServer({ getTime: () => now }));
  const player = buildPlayer();
  await sendChanges(server, [player, buildFinishedGame(player.payload.id)]);
  await server.callFunction('redeemReceipt', { receipt: buildReceipt('silver') });
});

test.each(['releasePurchases', 'deleteUser', 'deleteRecords'])(
  'the schedule completes a purge that failed in %s',
  async (step) => {
    const { store, records, uid } = server;
    jest.spyOn(store, step).mockRejectedValueOnce(new Error('Interrupted'));
    await server.callFunction('deleteAccount', {});
    expect(records.size).toBe(2);

    await runSchedule();
    expect([records.size, store.purchaseOwners.size, store.deletedUserUids.has(uid)]).toEqual([0, 0, true]);
  },
);

test('the schedule completes a purge that exceeds one call’s time budget', async () => {
  for (let index = 0; index < PURGE_CHUNK_SIZE; index += 1) {
    server.records.set(`game-${index}`, { entity: 'game', id: `game-${index}`, version: index, deleted: true });
  }
  jest.spyOn(server.store, 'deleteRecords').mockImplementationOnce((uid, limit) => {
    now += PURGE_TIME_BUDGET_MS;
    return server.store.deleteRecords(uid, limit);
  });
  await server.callFunction('deleteAccount', {});
  expect(server.records.size).toBe(2);

  await runSchedule();
  expect(server.records.size).toBe(0);
});

test('the marker is deleted once its retention period is over', async () => {
  await server.callFunction('deleteAccount', {});
  now += MARKER_RETENTION_MS - 1;
  await runSchedule();
  expect(server.store.accounts.size).toBe(1);

  now += 1;
  await runSchedule();
  expect(server.store.accounts.size).toBe(0);
});

test('the marker stays for as long as the Auth user cannot be deleted', async () => {
  jest.spyOn(server.store, 'deleteUser').mockRejectedValue(new Error('Outage'));
  await server.callFunction('deleteAccount', {});
  now += 2 * MARKER_RETENTION_MS;
  await runSchedule();
  expect(server.getAccount()).toMatchObject({ deletedAt: expect.any(Number), isPurged: false });
});

test('a request that names another account deletes nothing', async () => {
  await expect(server.callFunction('deleteAccount', { uid: 'other' })).rejects.toMatchObject({
    reason: 'invalidRequest',
  });
  expect(server.getAccount().deletedAt).toBeNull();
});
