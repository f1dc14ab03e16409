import { buildMediaItem, buildPlayer } from '../../../dev/client/changeBuilders';
import { sendChanges } from '../../../dev/client/nodeReplica';
import { createDeleteChange } from '../../../domain/sync/changes';
import { DAY_MS } from '../../../domain/utils/time';
import { createMemoryServer } from '../../support/memory/memoryServer';

const STORED = { remoteId: 'remote-1', url: 'memory://1', thumbUrl: 'memory://1/thumbnail' };

/** A Bronze account with eleven pending videos, of which ten fit. */
async function createAccount() {
  const clock = { now: Date.now() };
  const server = createMemoryServer({ plan: 'bronze', getTime: () => clock.now });
  const changes = Array.from({ length: 11 }, () => buildMediaItem({ kind: 'video', sizeBytes: 200e6 }));
  const replica = await sendChanges(server, changes);
  const [mediaId, ...otherIds] = changes.map((change) => change.payload.id) as [string, ...string[]];
  return {
    server,
    mediaId,
    startUpload: () => server.callFunction('startUpload', { mediaId }),
    finishUpload: (stored: unknown = STORED) => server.callFunction('finishUpload', { mediaId, stored }),
    fillStorage: () => Promise.all(otherIds.map((id) => server.callFunction('startUpload', { mediaId: id }))),
    getUsedBytes: () => server.getAccount().storageUsedBytes,
    async advanceOneDay() {
      clock.now += DAY_MS;
      await replica.sync();
    },
  };
}

test('repeated calls count an item once', async () => {
  const account = await createAccount();
  for (const call of [account.startUpload, account.startUpload, account.finishUpload, account.finishUpload])
    await call();
  await account.startUpload();
  expect(account.getUsedBytes()).toBe(200e6);
  expect(account.server.records.get(account.mediaId)).toMatchObject({ ...STORED, status: 'ready', reservedAt: null });
});

test('reservations can reach exactly the limit', async () => {
  const account = await createAccount();
  await account.fillStorage();
  expect(account.getUsedBytes()).toBe(2e9);
});

test('a start past the limit is refused', async () => {
  const account = await createAccount();
  await account.fillStorage();
  await expect(account.startUpload()).rejects.toMatchObject({ reason: 'storageFull' });
});

test('a failure releases the reservation', async () => {
  const account = await createAccount();
  await account.startUpload();
  expect(await account.finishUpload(null)).toMatchObject({ account: { storageUsedBytes: 0 } });
});

test('a delayed failure does not undo a finish', async () => {
  const account = await createAccount();
  await account.finishUpload();
  await account.finishUpload(null);
  expect(account.server.records.get(account.mediaId)).toMatchObject({ status: 'ready' });
});

test('a finish after its reservation was abandoned reserves again', async () => {
  const account = await createAccount();
  await account.startUpload();
  await account.advanceOneDay();
  expect(account.getUsedBytes()).toBe(0);
  await account.finishUpload();
  expect(account.getUsedBytes()).toBe(200e6);
});

test('a late finish that no longer fits is refused', async () => {
  const account = await createAccount();
  await account.startUpload();
  await account.advanceOneDay();
  await account.fillStorage();
  await expect(account.finishUpload()).rejects.toMatchObject({ reason: 'storageFull' });
});

test('a finish for a deleted item is refused with reason=gone', async () => {
  const account = await createAccount();
  await account.startUpload();
  await sendChanges(account.server, [createDeleteChange('media', account.mediaId)]);
  await expect(account.finishUpload()).rejects.toMatchObject({ reason: 'gone' });
  expect(account.getUsedBytes()).toBe(0);
});

test('a second stored file never replaces the first', async () => {
  const account = await createAccount();
  await account.finishUpload();
  await expect(account.finishUpload({ ...STORED, remoteId: 'remote-2' })).rejects.toMatchObject({ reason: 'gone' });
});

test('the id of another kind of record is refused with reason=gone', async () => {
  const { server } = await createAccount();
  const player = buildPlayer();
  await sendChanges(server, [player]);
  await expect(server.callFunction('startUpload', { mediaId: player.payload.id })).rejects.toMatchObject({
    reason: 'gone',
  });
});

test.each([
  {},
  'text',
  { ...STORED, remoteId: '' },
  { ...STORED, url: 'x'.repeat(5000) },
  { ...STORED, url: '\ud800' },
])('malformed stored file %# is refused', async (stored) => {
  await expect((await createAccount()).finishUpload(stored)).rejects.toMatchObject({ reason: 'invalidRequest' });
});
