import { encodeActionLog } from '../games/actionLog';
import { ACTION_TYPES, type ActionType } from '../games/actionTypes';
import { deriveGameTotals } from '../games/gameStatus';
import { MAX_ACTIONS_PER_GAME, MAX_VIDEO_SECONDS } from '../limits';
import { MAX_FILE_BYTES } from '../media/fileRefusals';
import type { GameAction, Stamped } from '../records';
import { countActions, createTally, type Tally } from '../games/tally';
import { acceptRecord, refuseOperation, type ApplyResult } from './applyResult';
import type { PendingOp } from './operations';
import { CREATE_SCHEMAS } from './payloadSchemas';

const EXPANDED_ID_PREFIX_LENGTH = 13;

function createMetadata({ payload }: PendingOp): Stamped & { id: string; version: number } {
  return { id: payload.id, version: 0, createdAt: payload.updatedAt, updatedAt: payload.updatedAt, stamps: {} };
}

/** The ids derive from the game's id, so the device and the server expand `totals` identically. */
function expandTotals(totals: Tally, { payload, clientSeq }: PendingOp): GameAction[] {
  const idPrefix = payload.id.slice(0, EXPANDED_ID_PREFIX_LENGTH);
  const types = ACTION_TYPES.flatMap((type) => new Array<ActionType>(totals[type] ?? 0).fill(type));
  return types.map((type, index) => ({
    id: `${idPrefix}-${index}`,
    type,
    minute: null,
    createdAt: payload.updatedAt,
    updatedAt: payload.updatedAt,
    clientSeq,
    deviceId: null,
    stamps: {},
  }));
}

function createGame(operation: PendingOp): ApplyResult {
  const payload = CREATE_SCHEMAS.game.safeParse(operation.payload).data;
  if (!payload) return refuseOperation('invalid');
  const { totals, startedAt = operation.createdAt, ...fields } = payload;
  if (countActions(totals) > MAX_ACTIONS_PER_GAME) return refuseOperation('tooLarge');

  const actions = expandTotals(totals, operation);
  return acceptRecord(
    deriveGameTotals({
      entity: 'game',
      ...createMetadata(operation),
      ...fields,
      // Several devices may create the same game of a match, so its defaults date from the start of the match.
      ...(fields.matchId !== null && { createdAt: Math.min(startedAt, operation.payload.updatedAt) }),
      startedAt,
      actions: encodeActionLog(actions),
      removedActionIds: [],
      tally: createTally(actions),
      points: 0,
    }),
  );
}

function createMediaItem(operation: PendingOp): ApplyResult {
  const fields = CREATE_SCHEMAS.media.safeParse(operation.payload).data;
  if (!fields) return refuseOperation('invalid');
  const maxBytes = MAX_FILE_BYTES[fields.kind];
  if (fields.sizeBytes > maxBytes || (fields.durationSec ?? 0) > MAX_VIDEO_SECONDS) return refuseOperation('tooLarge');

  const uploadFields = { status: 'pending', reservedAt: null, remoteId: null, url: null, thumbUrl: null } as const;
  return acceptRecord({ entity: 'media', ...createMetadata(operation), ...fields, ...uploadFields });
}

function createPlayer(operation: PendingOp): ApplyResult {
  const fields = CREATE_SCHEMAS.player.safeParse(operation.payload).data;
  return fields
    ? acceptRecord({ entity: 'player', ...createMetadata(operation), ...fields })
    : refuseOperation('invalid');
}

function createMatch(operation: PendingOp): ApplyResult {
  const fields = CREATE_SCHEMAS.match.safeParse(operation.payload).data;
  return fields
    ? acceptRecord({ entity: 'match', ...createMetadata(operation), ...fields })
    : refuseOperation('invalid');
}

function createEntry(operation: PendingOp): ApplyResult {
  const fields = CREATE_SCHEMAS.entry.safeParse(operation.payload).data;
  return fields
    ? acceptRecord({ entity: 'entry', ...createMetadata(operation), ...fields })
    : refuseOperation('invalid');
}

/** Each builds a record from a create operation, without checking its references. */
export const RECORD_FACTORIES = {
  player: createPlayer,
  game: createGame,
  match: createMatch,
  entry: createEntry,
  media: createMediaItem,
};
