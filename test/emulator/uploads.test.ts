import { buildMediaItem } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { getCallErrorReason } from '../../domain/errorReasons';
import { handleStartUpload } from '../../functions/src/uploads/uploadHandlers';
import { createSignedInClient } from '../support/emulator/accounts';
import { adminFirestore } from '../support/emulator/admin';
import { createEmulatorDependencies } from '../support/emulator/purchases';
import { readServerAccount, readServerRecords } from '../support/emulator/serverData';

test('parallel uploads cannot pass the storage limit', async () => {
  const client = await createSignedInClient();
  const items = Array.from({ length: 4 }, () => buildMediaItem({ kind: 'video', sizeBytes: 100e6 }));
  await sendChanges(client, items);
  await adminFirestore.doc(`users/${client.uid}`).update({ storageUsedBytes: 1.75e9 });

  // The handlers run in this process, because the Functions emulator starts a process for each concurrent call.
  const dependencies = createEmulatorDependencies();
  const outcomes = await Promise.all(
    items.map(({ payload }) =>
      handleStartUpload(dependencies, client, { mediaId: payload.id }).then(() => 'reserved', getCallErrorReason),
    ),
  );

  expect(outcomes.sort()).toEqual(['reserved', 'reserved', 'storageFull', 'storageFull']);
  expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(1.95e9);
}, 60_000);

test('finishUpload writes only the stored file’s fields', async () => {
  const client = await createSignedInClient();
  const item = buildMediaItem({ sizeBytes: 5000 });
  await sendChanges(client, [item]);
  const stored = { remoteId: 'remote', url: 'memory://1', thumbUrl: 'memory://2' };
  await client.callFunction('finishUpload', { mediaId: item.payload.id, stored: { ...stored, sizeBytes: 1 } });
  expect(await readServerRecords(client.uid, 'media')).toMatchObject([{ ...stored, status: 'ready', sizeBytes: 5000 }]);
});
