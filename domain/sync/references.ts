import * as z from 'zod';
import { idSchema } from '../fieldSchemas';
import {
  createTombstone,
  isActiveRecord,
  isTombstone,
  type ActiveRecord,
  type RecordLookup,
  type StoredRecord,
} from '../records';
import { entryFieldsSchema, matchFieldsSchema } from '../schemas';
import { acceptRecord, refuseOperation, type ApplyResult } from './applyResult';
import { getDocumentId, type PendingOp } from './operations';

const referenceListsSchema = z
  .object({
    photoMediaId: idSchema.nullable(),
    mediaIds: entryFieldsSchema.shape.mediaIds,
    playerIds: matchFieldsSchema.shape.playerIds,
  })
  .partial();

/** The ids of every document that applying `operation` reads. */
export function getReferencedIds(operation: PendingOp): string[] {
  if (operation.entity === 'action') return [getDocumentId(operation)];
  const { id, playerId, gameId } = operation.payload;
  const { photoMediaId, mediaIds = [], playerIds = [] } = referenceListsSchema.safeParse(operation.payload).data ?? {};
  return [id, playerId, gameId, photoMediaId, ...mediaIds, ...playerIds].filter((value) => typeof value === 'string');
}

/** Removes references to deleted games, media and line-up players. Returns `record` itself when it has none. */
function unlinkDeletedReferences(record: ActiveRecord, isDeleted: (id: string | null) => boolean): ActiveRecord {
  const excludeDeleted = (ids: readonly string[]): string[] => ids.filter((id) => !isDeleted(id));
  if (record.entity === 'player' && isDeleted(record.photoMediaId)) return { ...record, photoMediaId: null };
  if (record.entity === 'media' && isDeleted(record.gameId)) return { ...record, gameId: null, minute: null };
  if (record.entity === 'entry' && record.mediaIds.some(isDeleted)) {
    return { ...record, mediaIds: excludeDeleted(record.mediaIds) };
  }
  if (record.entity === 'match' && record.playerIds.some(isDeleted)) {
    return {
      ...record,
      playerIds: excludeDeleted(record.playerIds),
      benchPlayerIds: excludeDeleted(record.benchPlayerIds),
    };
  }
  return record;
}

/**
 * Applies the deletion of other records to `record`: it is deleted with its player, and unlinked from the rest.
 * Returns `record` itself when it refers to nothing deleted.
 */
export function cascadeDeletions(record: ActiveRecord, getRecord: RecordLookup): StoredRecord {
  const isDeleted = (id: string | null): boolean => id !== null && isTombstone(getRecord(id));
  if ('playerId' in record && isDeleted(record.playerId)) return createTombstone(record);
  if (record.entity === 'match' && record.playerIds.every(isDeleted)) return createTombstone(record);
  return unlinkDeletedReferences(record, isDeleted);
}

/**
 * Checks the references that `operation` wrote into `record`. A missing required parent refuses the operation, and a
 * missing optional parent is unlinked. An unknown attachment is kept, because its create may still be waiting.
 */
export function resolveReferences(record: ActiveRecord, { payload }: PendingOp, getRecord: RecordLookup): ApplyResult {
  const isPlayerMissing =
    'playerId' in record &&
    record.playerId !== null &&
    record.playerId === payload.playerId &&
    !isActiveRecord(getRecord(record.playerId), 'player');
  if (record.entity !== 'media') {
    return isPlayerMissing ? refuseOperation('missingParent') : acceptRecord(cascadeDeletions(record, getRecord));
  }

  const isGameMissing =
    record.gameId !== null && record.gameId === payload.gameId && !isActiveRecord(getRecord(record.gameId), 'game');
  return acceptRecord({
    ...record,
    ...(isPlayerMissing && { playerId: null }),
    ...(isGameMissing && { gameId: null, minute: null }),
  });
}
