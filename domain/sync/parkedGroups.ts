import { decodeActionLog } from '../games/actionLog';
import { canAddPlayer } from '../account/plans';
import { isTombstone, type ActiveRecord, type Game, type RecordLookup, type StoredRecord } from '../records';
import { applyOperation } from './applyOperation';
import { createDeleteChange, type Change } from './changes';
import { RECORD_FACTORIES } from './createRecord';
import { CREATE_SCHEMAS } from './payloadSchemas';
import type { Account } from './protocol';
import type { ParkedGroup } from './queuePartition';

/** True when the cause of the refusal is gone: a player slot is free, or a delayed request created the record. */
export function isRetryDue(
  { reason, refusedOperation }: ParkedGroup,
  account: Account,
  getConfirmedRecord: RecordLookup,
): boolean {
  const { op, entity, payload } = refusedOperation;
  if (op === 'create' && getConfirmedRecord(payload.id)?.entity === entity) return true;
  return reason === 'playerLimit' && canAddPlayer(account.plan, account.playerCount);
}

/** Builds the records that `group` creates, as its later operations leave them, whether or not their parents exist. */
export function getParkedRecords(group: ParkedGroup, getViewRecord: RecordLookup): ActiveRecord[] {
  const recordsById = new Map<string, StoredRecord>();
  for (const operation of group.operations) {
    const { op, entity } = operation;
    const isRecordCreate = op === 'create' && entity !== 'action' && entity !== 'settings';
    const result = isRecordCreate
      ? RECORD_FACTORIES[entity](operation)
      : applyOperation(operation, (id) => recordsById.get(id));
    if (result.outcome === 'changed') recordsById.set(result.record.id, result.record);
  }
  return [...recordsById.values()].flatMap((record) =>
    isTombstone(record) || isTombstone(getViewRecord(record.id)) ? [] : record,
  );
}

/**
 * Deletes what a refused create and its dependants would have created, so that a delayed request cannot create it
 * after all. The refused record comes last: its delete is what discards the group.
 */
export function createDiscardChanges(group: ParkedGroup, getViewRecord: RecordLookup): Change[] {
  const { entity, payload } = group.refusedOperation;
  if (entity === 'action') return [{ entity, op: 'delete', payload: { id: payload.id, gameId: payload.gameId ?? '' } }];
  const dependants = getParkedRecords(group, getViewRecord).filter((record) => record.id !== payload.id);
  return [
    ...dependants.map((record) => createDeleteChange(record.entity, record.id)),
    createDeleteChange(entity, payload.id),
  ];
}

function createGameCopyChanges(game: Game, gameId: string, playerId: string, createId: () => string): Change[] {
  // The copy leaves its match, whose line-up names the original player.
  const fields = { ...CREATE_SCHEMAS.game.parse(game), id: gameId, playerId, matchId: null };
  const actionChanges = decodeActionLog(game.actions).map(({ type, minute, deviceId }): Change => ({
    entity: 'action',
    op: 'create',
    payload: { id: createId(), gameId, type, minute, deviceId },
  }));
  return [{ entity: 'game', op: 'create', payload: fields }, ...actionChanges];
}

/** Gives the parked games, entries and media of `group` to `playerId`, then discards the group. */
export function createMoveChanges(
  group: ParkedGroup,
  playerId: string,
  getViewRecord: RecordLookup,
  createId: () => string,
): Change[] {
  const records = getParkedRecords(group, getViewRecord);
  const newGameIds = new Map<string | null, string>();
  const copyChanges: Change[] = [];
  for (const record of records) {
    if (record.entity === 'game') {
      const gameId = createId();
      newGameIds.set(record.id, gameId);
      copyChanges.push(...createGameCopyChanges(record, gameId, playerId, createId));
    } else if (record.entity === 'entry') {
      copyChanges.push({
        entity: 'entry',
        op: 'create',
        payload: { ...CREATE_SCHEMAS.entry.parse(record), id: createId(), playerId },
      });
    }
  }

  // A media item keeps its id, which names its waiting file.
  const mediaItems = records.filter((record) => record.entity === 'media');
  const mediaChanges = mediaItems.flatMap((item): Change[] => {
    const links = { id: item.id, playerId, gameId: newGameIds.get(item.gameId) ?? null, minute: item.minute };
    return [
      { entity: 'media', op: 'create', payload: { ...CREATE_SCHEMAS.media.parse(item), ...links } },
      { entity: 'media', op: 'update', payload: links },
    ];
  });
  const discardChanges = createDiscardChanges(group, getViewRecord).filter((change) => change.entity !== 'media');
  return [...copyChanges, ...mediaChanges, ...discardChanges];
}
