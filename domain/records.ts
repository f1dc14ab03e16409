import type {
  ActionFields,
  EntryFields,
  GameFields,
  MatchFields,
  MediaFields,
  MediaKind,
  PlayerFields,
  SettingsFields,
} from './schemas';
import type { Tally } from './games/tally';

export const RECORD_ENTITIES = ['player', 'game', 'match', 'entry', 'media', 'settings'] as const;
export type RecordEntity = (typeof RECORD_ENTITIES)[number];

/** An account has one settings record, so its id is fixed. */
export const SETTINGS_ID = 'settings';

export type Stamp = readonly [updatedAt: number, operationId: string];

export interface Stamped {
  readonly createdAt: number;
  readonly updatedAt: number;
  /** The last write of each field. A field with no stamp was last written at `createdAt`. */
  readonly stamps: Readonly<Record<string, Stamp>>;
}

interface RecordBase<Entity extends RecordEntity> extends Stamped {
  readonly entity: Entity;
  readonly id: string;
  /** Assigned by the server on each change; 0 until the record is first confirmed. */
  readonly version: number;
}

export interface Player extends RecordBase<'player'>, Readonly<PlayerFields> {}

export interface Game extends RecordBase<'game'>, Readonly<GameFields> {
  readonly playerId: string;
  readonly matchId: string | null;
  readonly importId: string | null;
  /** Orders the games of one date, and starts the 24 hours until auto-finish. */
  readonly startedAt: number;
  /** Encoded by `actionLog.ts`. Lists and scorecards read `tally` and `points` instead. */
  readonly actions: string;
  readonly removedActionIds: readonly string[];
  readonly tally: Tally;
  readonly points: number;
}

/** The line-up and clock that several players' games share. A game of one player has no match. */
export interface Match extends RecordBase<'match'>, Readonly<MatchFields> {}

export interface GameAction extends Stamped, Readonly<ActionFields> {
  readonly id: string;
  readonly clientSeq: number;
  readonly deviceId: string | null;
}

export interface JournalEntry extends RecordBase<'entry'>, Readonly<EntryFields> {}

type MediaStatus = 'pending' | 'uploading' | 'ready' | 'failed';

export interface MediaItem extends RecordBase<'media'>, Readonly<MediaFields> {
  readonly kind: MediaKind;
  readonly sizeBytes: number;
  readonly durationSec: number | null;
  readonly mimeType: string | null;
  // Only the server writes the fields below.
  readonly status: MediaStatus;
  /** When `startUpload` reserved the bytes; null unless `status` is `uploading`. */
  readonly reservedAt: number | null;
  readonly remoteId: string | null;
  readonly url: string | null;
  readonly thumbUrl: string | null;
}

export interface Settings extends RecordBase<'settings'>, Readonly<SettingsFields> {}

export interface Tombstone {
  readonly entity: RecordEntity;
  readonly id: string;
  readonly version: number;
  readonly deleted: true;
  /** Kept for uploaded media, so that a device can remove the stored file. */
  readonly remoteId?: string;
}

export type ActiveRecord = Player | Game | Match | JournalEntry | MediaItem | Settings;
export type StoredRecord = ActiveRecord | Tombstone;
export type RecordOf<Entity extends RecordEntity> = Extract<ActiveRecord, { entity: Entity }>;

export type RecordLookup = (id: string) => StoredRecord | undefined;

export function isTombstone(record: StoredRecord | undefined): record is Tombstone {
  return record !== undefined && 'deleted' in record;
}

export function isActiveRecord<Entity extends RecordEntity>(
  record: StoredRecord | undefined,
  entity: Entity,
): record is RecordOf<Entity> {
  return record?.entity === entity && !isTombstone(record);
}

export function createTombstone(record: ActiveRecord): Tombstone {
  const tombstone: Tombstone = { entity: record.entity, id: record.id, version: record.version, deleted: true };
  return record.entity === 'media' && record.remoteId !== null
    ? { ...tombstone, remoteId: record.remoteId }
    : tombstone;
}

/** The bytes that `record` contributes to `storageUsedBytes`. */
export function getStorageBytes(record: StoredRecord | undefined): number {
  if (!isActiveRecord(record, 'media')) return 0;
  return record.status === 'ready' || record.status === 'uploading' ? record.sizeBytes : 0;
}
