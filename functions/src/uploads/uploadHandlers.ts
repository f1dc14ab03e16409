import type * as z from 'zod';
import { CallError } from '../../../domain/errorReasons';
import { finishUploadRequestSchema, startUploadRequestSchema } from '../../../domain/media/uploadProtocol';
import { canStoreBytes } from '../../../domain/account/plans';
import { isActiveRecord, type MediaItem } from '../../../domain/records';
import type { AccountReply } from '../../../domain/sync/protocol';
import type { AccountDependencies } from '../account/accountDependencies';
import { toAccount, type AccountDocument } from '../account/accountDocument';
import { runAccountTransaction } from '../account/accountTransaction';
import type { Caller } from '../callable';

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new CallError('invalidRequest', `Invalid upload request at path=${result.error.issues[0]?.path.join('.')}`);
}

function assertStorageAvailable({ plan, storageUsedBytes }: AccountDocument, { sizeBytes }: MediaItem): void {
  if (canStoreBytes(plan, storageUsedBytes, sizeBytes)) return;
  throw new CallError('storageFull', `sizeBytes=${sizeBytes} exceeds plan=${plan} at usedBytes=${storageUsedBytes}`);
}

/** Replaces the item with the result of `update`, which returns the item itself to write nothing. */
async function updateMediaItem(
  dependencies: AccountDependencies,
  caller: Caller,
  mediaId: string,
  update: (item: MediaItem, account: AccountDocument) => MediaItem,
): Promise<AccountReply> {
  const { account } = await runAccountTransaction(dependencies, caller, [mediaId], (transaction) => {
    const item = transaction.getRecord(mediaId);
    if (!isActiveRecord(item, 'media')) throw new CallError('gone', `No media item has mediaId=${mediaId}`);
    const updatedItem = update(item, transaction.account);
    if (updatedItem !== item) transaction.putRecord(updatedItem);
  });
  return { account: toAccount(account) };
}

/** Reserves the item's bytes. A repeated call renews the reservation and counts nothing twice. */
export async function handleStartUpload(
  dependencies: AccountDependencies,
  caller: Caller,
  data: unknown,
): Promise<AccountReply> {
  const { mediaId } = parseRequest(startUploadRequestSchema, data);
  return updateMediaItem(dependencies, caller, mediaId, (item, account) => {
    if (item.status === 'ready') return item;
    if (item.status !== 'uploading') assertStorageAvailable(account, item);
    return { ...item, status: 'uploading', reservedAt: dependencies.getTime() };
  });
}

/**
 * Records the stored file, or releases the reservation when `stored` is null. A finish that comes after its
 * reservation was released reserves again. After `gone` or `storageFull` the caller must remove the stored file.
 */
export async function handleFinishUpload(
  dependencies: AccountDependencies,
  caller: Caller,
  data: unknown,
): Promise<AccountReply> {
  const { mediaId, stored } = parseRequest(finishUploadRequestSchema, data);
  return updateMediaItem(dependencies, caller, mediaId, (item, account) => {
    if (item.status === 'ready') {
      if (stored === null || stored.remoteId === item.remoteId) return item;
      throw new CallError('gone', `mediaId=${mediaId} already has a different stored file`);
    }
    if (stored === null) return item.status === 'failed' ? item : { ...item, status: 'failed', reservedAt: null };
    if (item.status !== 'uploading') assertStorageAvailable(account, item);
    return { ...item, ...stored, status: 'ready', reservedAt: null };
  });
}
