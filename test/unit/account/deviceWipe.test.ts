import { buildPlayer } from '../../../dev/client/changeBuilders';
import { createMemoryStorage } from '../../../dev/client/memoryStorage';
import { commitOrThrow, restoreReplica, sendChanges } from '../../../dev/client/nodeReplica';
import { CallError } from '../../../domain/errorReasons';
import { saveRemovalList, wipeAccountMedia } from '../../../src/services/media/accountMedia';
import {
  deleteAccount,
  isWipeInterrupted,
  wipeAccount,
  wipeSignedOutAccounts,
} from '../../../src/stores/accountDeletion';
import { addAccountHandlers } from '../../support/memory/accountHandlers';
import { createMemoryServer } from '../../support/memory/memoryServer';

jest.mock('../../../src/services/media/accountMedia', () => ({
  saveRemovalList: jest.fn().mockResolvedValue(undefined),
  wipeAccountMedia: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('../../../src/services/removeCachedFiles', () => ({ removeCachedFiles: jest.fn() }));

let server;
let values;
let storage;
let replica;

beforeEach(async () => {
  jest.clearAllMocks();
  server = addAccountHandlers(createMemoryServer());
  values = new Map();
  storage = { queue: createMemoryStorage(values), cache: createMemoryStorage(values) };
  replica = await restoreReplica({ ...server, storage });
  await commitOrThrow(replica, [buildPlayer()]);
});

test('the removal list covers records that only another phone has seen', async () => {
  await sendChanges(server, [buildPlayer()]);
  await deleteAccount(replica, server.callFunction);
  expect([...jest.mocked(saveRemovalList).mock.calls[0]![1]]).toHaveLength(2);
});

test('the account is not deleted if the removal list cannot be saved', async () => {
  jest.mocked(saveRemovalList).mockRejectedValueOnce(new Error('Quota exceeded'));
  expect(await deleteAccount(replica, server.callFunction)).toBe('phoneFull');
  expect(server.getAccount().deletedAt).toBeNull();
});

test('no file is removed when the deletion is unconfirmed', async () => {
  jest.spyOn(server.handlers, 'deleteAccount').mockRejectedValue(new CallError('timeout'));
  expect(await deleteAccount(replica, server.callFunction)).toBe('unconfirmed');
  expect(wipeAccountMedia).not.toHaveBeenCalled();
});

test('an interrupted wipe is found at the next start, for its account only', async () => {
  await expect(wipeAccount(replica, storage, () => Promise.reject(new Error('Killed')))).rejects.toThrow('Killed');
  expect([await isWipeInterrupted(storage, server.uid), await isWipeInterrupted(storage, 'other')]).toEqual([
    true,
    false,
  ]);
});

test('a wipe leaves no key, even when storage is full', async () => {
  jest.spyOn(storage.queue, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
  await wipeAccount(replica, storage, jest.fn());
  expect([...values.keys()]).toEqual([]);
});

test.each([true, false])('a signed-out account’s unsent work is wiped only if isDeleted (%s)', async (isDeleted) => {
  await replica.removeCache();
  await wipeSignedOutAccounts(storage, async () => ({ isDeleted }), 'other');
  expect(values.size === 0).toBe(isDeleted);
});

test('the signed-in account’s status is not requested', async () => {
  const callFunction = jest.fn();
  await wipeSignedOutAccounts(storage, callFunction, server.uid);
  expect(callFunction).not.toHaveBeenCalled();
});
