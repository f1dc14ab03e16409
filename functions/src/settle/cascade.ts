import { isTombstone, type RecordEntity, type StoredRecord, type Tombstone } from '../../../domain/records';
import { cascadeDeletions } from '../../../domain/sync/references';
import type { AccountTransaction } from '../account/accountTransaction';

export const CASCADE_CHUNK_SIZE = 200;

function putCascadedRecords(transaction: AccountTransaction, records: readonly StoredRecord[]): void {
  for (const record of records) {
    const cascaded = isTombstone(record) ? record : cascadeDeletions(record, transaction.getRecord);
    if (cascaded !== record) transaction.putRecord(cascaded);
  }
}

async function findReferringRecords(
  transaction: AccountTransaction,
  tombstones: readonly Tombstone[],
): Promise<StoredRecord[]> {
  const getDeletedIds = (entity: RecordEntity): string[] =>
    tombstones.filter((tombstone) => tombstone.entity === entity).map((tombstone) => tombstone.id);
  const recordsByField = await Promise.all([
    transaction.findRecords('playerIds', getDeletedIds('player')),
    transaction.findRecords('gameId', getDeletedIds('game')),
    transaction.findRecords('photoMediaId', getDeletedIds('media')),
    transaction.findRecords('mediaIds', getDeletedIds('media')),
  ]);
  return recordsByField.flat();
}

/** Removes every optional reference to a record that `transaction` has deleted. */
export async function unlinkDeletedRecords(transaction: AccountTransaction): Promise<void> {
  const unlinkedIds = new Set<string>();
  // Repeats because a referring record is itself deleted when its player is.
  for (;;) {
    // Queries match stored values, so they miss the references that this transaction wrote.
    putCascadedRecords(transaction, transaction.getChangedRecords());
    const tombstones = transaction
      .getChangedRecords()
      .filter(isTombstone)
      .filter((tombstone) => !unlinkedIds.has(tombstone.id));
    if (tombstones.length === 0) return;
    for (const tombstone of tombstones) unlinkedIds.add(tombstone.id);
    putCascadedRecords(transaction, await findReferringRecords(transaction, tombstones));
  }
}

/** Deletes one chunk of the records of `playerId`, whose tombstone `transaction` has read. */
export async function cascadePlayerChunk(transaction: AccountTransaction, playerId: string): Promise<void> {
  // A tombstone has no `playerId`, so each chunk continues where the last one ended.
  const records = await transaction.findRecords('playerId', [playerId], CASCADE_CHUNK_SIZE);
  putCascadedRecords(transaction, records);
  await unlinkDeletedRecords(transaction);
  if (records.length < CASCADE_CHUNK_SIZE) {
    transaction.updateAccount({
      cascadingPlayerIds: transaction.account.cascadingPlayerIds.filter((id) => id !== playerId),
    });
  }
}
