import { focusManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { buildPlayer } from '../../../dev/client/changeBuilders';
import { isActiveRecord } from '../../../domain/records';
import { createDeleteChange } from '../../../domain/sync/changes';
import { MINUTE_MS } from '../../../domain/utils/time';
import { STALL_TIMEOUT_MS } from '../../../src/stores/media/uploader';
import { MediaPhone, runPendingWork } from '../../support/memory/mediaPhone';
import { createMemoryServer } from '../../support/memory/memoryServer';

let phone: MediaPhone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await MediaPhone.create(createMemoryServer({ plan: 'bronze' }));
});

afterEach(() => {
  phone.library.stop();
  jest.clearAllTimers();
});

describe('a completed upload', () => {
  let id: string;

  beforeEach(async () => {
    id = await phone.addVideo(5e6);
    await phone.sync();
  });

  test('makes its item ready', () => {
    expect(phone.getServerItem(id)).toMatchObject({ status: 'ready', kind: 'video', sizeBytes: 5e6, durationSec: 10 });
  });

  test('counts its bytes', () => {
    expect(phone.getUsedBytes()).toBe(5e6);
  });

  test('leaves no local file', () => {
    expect(phone.platform.listUris('')).toEqual([]);
  });
});

test('a local file is dropped only once the view has the stored one', async () => {
  const id = await phone.addVideo();
  let itemAtDrop;
  phone.library.store.subscribe(({ localFiles }) => {
    if (!localFiles.has(id)) itemAtDrop ??= phone.device.replica.view.getRecord(id);
  });
  await phone.sync();
  expect(itemAtDrop).toMatchObject({ remoteId: expect.any(String) });
});

describe('a file added offline, after a restart and a purged cache,', () => {
  let id: string;

  beforeEach(async () => {
    phone.device.network = 'offline';
    id = await phone.addVideo();
    phone.platform.listUris('cache/').forEach(phone.platform.files.releaseTemporaryFile);
    await phone.restart();
  });

  test('has a thumbnail before it is uploaded', async () => {
    expect(await phone.library.getUri(id, 'thumbnail')).not.toBeNull();
    expect(phone.upload).not.toHaveBeenCalled();
  });

  test('is uploaded on reconnect', async () => {
    phone.device.network = 'online';
    await phone.sync();
    expect(phone.getServerItem(id).status).toBe('ready');
  });
});

test('an item left uploading by a killed app is uploaded at the next start, and counted once', async () => {
  phone.holdNextTransfer();
  const id = await phone.addVideo(5e6);
  await phone.sync();
  expect(phone.getServerItem(id).status).toBe('uploading');
  await phone.restart();
  expect(phone.getServerItem(id).status).toBe('ready');
  expect(phone.getUsedBytes()).toBe(5e6);
});

test('a running transfer does not block the sync of a game', async () => {
  phone.holdNextTransfer();
  await phone.addVideo();
  await phone.sync();
  const { gameId } = await phone.device.startGame();
  await phone.sync();
  expect(phone.server.records.has(gameId)).toBe(true);
});

describe('a failed transfer', () => {
  let id: string;

  beforeEach(async () => {
    phone.upload.mockRejectedValueOnce(new Error('refused'));
    id = await phone.addVideo();
    await phone.sync();
  });

  test('frees its bytes', () => {
    expect(phone.getUsedBytes()).toBe(0);
  });

  test('is not repeated by a restart', async () => {
    await phone.restart();
    expect(phone.getServerItem(id).status).toBe('failed');
  });

  test('is repeated by Retry after a restart', async () => {
    await phone.restart();
    await phone.library.localFiles.updateFile(id, { failure: null });
    await runPendingWork();
    expect(phone.getServerItem(id).status).toBe('ready');
  });
});

test('a transfer interrupted by a lost connection resumes with no Retry', async () => {
  phone.upload.mockImplementationOnce(async () => {
    phone.device.network = 'offline';
    throw new Error('connection reset');
  });
  const id = await phone.addVideo();
  await phone.sync();
  phone.device.network = 'online';
  await runPendingWork(MINUTE_MS);
  expect(phone.getServerItem(id).status).toBe('ready');
});

test('a transfer interrupted in the background resumes with no Retry', async () => {
  phone.holdNextTransfer();
  const id = await phone.addVideo();
  await phone.sync();
  focusManager.setFocused(false);
  await runPendingWork(STALL_TIMEOUT_MS);
  focusManager.setFocused(true);
  await runPendingWork();
  expect(phone.getServerItem(id).status).toBe('ready');
});

test('a stalled transfer fails, and the next file is uploaded', async () => {
  phone.holdNextTransfer();
  const ids = [await phone.addVideo(), await phone.addVideo()];
  await phone.sync();
  await runPendingWork(STALL_TIMEOUT_MS);
  expect(ids.map((id) => phone.getServerItem(id).status)).toEqual(['failed', 'ready']);
});

test('a lost finishUpload reply repeats no transfer', async () => {
  phone.lostReplyName = 'finishUpload';
  const id = await phone.addVideo();
  await phone.sync();
  await phone.restart();
  expect(phone.upload).toHaveBeenCalledTimes(1);
  expect([...phone.mediaStore.storedFiles.keys()]).toEqual([phone.getServerItem(id).remoteId]);
});

test('a cancelled transfer frees its bytes, and is removed even if the store completes it', async () => {
  const releaseTransfer = phone.holdNextTransfer();
  const id = await phone.addVideo();
  await phone.sync();
  await phone.device.commit(createDeleteChange('media', id));
  expect(phone.upload.mock.calls[0]![2]!.aborted).toBe(true);
  releaseTransfer();
  await phone.sync();
  expect(phone.getUsedBytes()).toBe(0);
  expect(phone.mediaStore.storedFiles.size).toBe(0);
  expect(phone.platform.listUris('')).toEqual([]);
});

test('an item deleted on another phone during its transfer leaves no stored file', async () => {
  const releaseTransfer = phone.holdNextTransfer();
  const id = await phone.addVideo();
  await phone.sync();
  const otherPhone = await MediaPhone.create(phone.server);
  await otherPhone.device.commitAndSync(createDeleteChange('media', id));
  releaseTransfer();
  await runPendingWork();
  await phone.sync();
  expect(phone.mediaStore.storedFiles.size).toBe(0);
});

test('a file for which the server has no room is not transferred until the plan is upgraded', async () => {
  const id = await phone.addVideo();
  phone.server.updateAccount({ storageUsedBytes: 2e9 });
  await phone.sync();
  expect(phone.library.localFiles.getFile(id)?.failure).toBe('storageFull');
  expect(phone.upload).not.toHaveBeenCalled();

  phone.server.updateAccount({ plan: 'silver' });
  await phone.sync();
  expect(phone.getServerItem(id).status).toBe('ready');
});

test('deleting a player removes their stored files, retrying across a restart', async () => {
  const player = buildPlayer();
  await phone.device.commit(player);
  await phone.addVideo(1e6, { playerId: player.payload.id });
  await phone.sync();
  jest.spyOn(phone.mediaStore, 'remove').mockRejectedValueOnce(new Error('unreachable'));
  await phone.device.commit(createDeleteChange('player', player.payload.id));
  await expect(phone.sync()).rejects.toThrow('failureCount=1');
  await phone.restart();
  expect(phone.mediaStore.storedFiles.size).toBe(0);
});

test('discarding a refused player deletes their waiting file', async () => {
  const refusedPlayer = buildPlayer();
  await phone.device.commit(buildPlayer(), refusedPlayer);
  await phone.addVideo(1e6, { playerId: refusedPlayer.payload.id });
  await phone.sync();
  expect(phone.upload).not.toHaveBeenCalled();
  phone.device.replica.discardGroup(phone.device.queue.parkedGroups[0]!);
  await phone.sync();
  expect(phone.platform.listUris('')).toEqual([]);
});

test('a waiting file is kept across a sign-out, and is uploaded at the next sign-in', async () => {
  phone.holdNextTransfer();
  const id = await phone.addVideo();
  await phone.sync();
  phone.library.stop();
  await phone.device.replica.removeCache();
  await phone.restart();
  expect(phone.getServerItem(id).status).toBe('ready');
});

test('a transfer that ends after a sign-out is removed, and is not reported as the next account', async () => {
  const releaseTransfer = phone.holdNextTransfer();
  const id = await phone.addVideo();
  await phone.sync();
  phone.library.stop();
  releaseTransfer();
  await phone.sync();
  expect(phone.getServerItem(id).status).toBe('uploading');
  expect(phone.mediaStore.storedFiles.size).toBe(0);
});

test('a held removal list removes nothing until it is released, and outlives the wipe', async () => {
  const id = await phone.addVideo();
  await phone.sync();
  await phone.removalList.holdIds(phone.server.uid, [phone.getServerItem(id).remoteId!]);
  await phone.sync();
  expect(phone.mediaStore.storedFiles.size).toBe(1);

  await phone.device.replica.removeAll();
  await phone.removalList.releaseIds(phone.server.uid);
  await phone.sync();
  expect(phone.mediaStore.storedFiles.size).toBe(0);
});

test('after any sequence of faults, the store holds exactly the files of the surviving items', async () => {
  const steps = ['add', 'add', 'delete', 'sync', 'restart', 'offline', 'online', 'fail', 'startUpload', 'finishUpload'];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...steps), { minLength: 5, maxLength: 25 }), async (sequence) => {
      phone.library.stop();
      phone = await MediaPhone.create(createMemoryServer({ plan: 'bronze' }));
      const keptIds: string[] = [];
      for (const step of sequence) {
        if (step === 'add') keptIds.push(await phone.addVideo());
        if (step === 'delete' && keptIds[0]) await phone.device.commit(createDeleteChange('media', keptIds.shift()!));
        if (step === 'sync') await phone.sync();
        if (step === 'restart') await phone.restart();
        if (step === 'offline' || step === 'online') phone.device.network = step;
        if (step === 'fail') phone.upload.mockRejectedValueOnce(new Error('refused'));
        if (step === 'startUpload' || step === 'finishUpload') phone.lostReplyName = step;
        await runPendingWork(0);
      }

      phone.device.network = 'online';
      phone.lostReplyName = null;
      phone.upload.mockReset().mockImplementation(phone.mediaStore.upload);
      for (const id of keptIds) await phone.library.localFiles.updateFile(id, { failure: null });
      await runPendingWork();
      await phone.restart();

      const items = [...phone.server.records.values()].filter((record) => isActiveRecord(record, 'media'));
      expect(items.map((item) => item.id).sort()).toEqual(keptIds.sort());
      expect(items.map((item) => item.remoteId).sort()).toEqual([...phone.mediaStore.storedFiles.keys()].sort());
      expect(phone.getUsedBytes()).toBe(keptIds.length * 1e6);
      expect(phone.platform.listUris('')).toEqual([]);
    }),
    { seed: 5, numRuns: 60 },
  );
});
