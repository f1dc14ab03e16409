import { ACTION_DEFINITIONS } from '../games/actionTypes';
import { GIGABYTE } from '../limits';
import { getFileExtension } from '../media/fileTypes';
import type { ActiveRecord, Game, JournalEntry, Match, MediaItem, Player, Settings } from '../records';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import type { Account } from '../sync/protocol';
import { getTimeline } from '../games/timeline';
import type { TextChunk } from './textChunk';

const FORMAT_VERSION = 1;
const RECORDS_PER_CHUNK = 25;

// fflate writes no ZIP64 records, so an archive must stay under 4 GiB and 65,535 entries.
const MAX_PART_BYTES = 2 * GIGABYTE;
const MAX_PART_FILE_COUNT = 60_000;

export interface AccountRecords {
  readonly account: Account | null;
  readonly settings: Settings;
  readonly players: readonly Player[];
  readonly games: readonly Game[];
  readonly matches: readonly Match[];
  readonly journalEntries: readonly JournalEntry[];
  readonly media: readonly MediaItem[];
}

export interface ArchivePart {
  readonly media: MediaItem[];
  sizeBytes: number;
}

/** Distributes `media` over as few archives as their order allows. There is always at least one. */
export function planArchiveParts(media: readonly MediaItem[]): ArchivePart[] {
  let part: ArchivePart = { media: [], sizeBytes: 0 };
  const parts = [part];
  for (const item of media) {
    if (part.sizeBytes + item.sizeBytes > MAX_PART_BYTES || part.media.length === MAX_PART_FILE_COUNT) {
      part = { media: [], sizeBytes: 0 };
      parts.push(part);
    }
    part.media.push(item);
    part.sizeBytes += item.sizeBytes;
  }
  return parts;
}

export function getArchivePath(item: MediaItem): string {
  return `media/${item.date}-${item.id}.${getFileExtension(item)}`;
}

/** Fields that serve only sync and uploads. A media URL can grant access, so it is not exported either. */
const INTERNAL_FIELDS = new Set([
  'entity',
  'version',
  'stamps',
  'removedActionIds',
  'clientSeq',
  'deviceId',
  'reservedAt',
  'remoteId',
  'url',
  'thumbUrl',
]);

function serializePublicFields(value: object): string {
  return JSON.stringify(value, (key, fieldValue: unknown) => (INTERNAL_FIELDS.has(key) ? undefined : fieldValue));
}

function serializeRecord(record: ActiveRecord): string {
  if (record.entity === 'media') return serializePublicFields({ ...record, file: getArchivePath(record) });
  if (record.entity !== 'game') return serializePublicFields(record);
  const actions = getTimeline(record).map((action) => ({
    ...action,
    category: ACTION_DEFINITIONS[action.type].category,
  }));
  return serializePublicFields({ ...record, actions });
}

/** Yields one JSON document in chunks, one record a line. docs/import-and-export.md describes it. */
export function* generateRecordsJson(
  { account, settings, ...collections }: AccountRecords,
  exportedAt: number,
): Generator<TextChunk> {
  const metadata = serializePublicFields({
    format: 'bootnotes',
    formatVersion: FORMAT_VERSION,
    exportedAt,
    account,
    settings,
  });
  const recordCount = Math.max(1, Object.values(collections).flat().length);
  let writtenCount = 0;
  const createChunk = (text: string): TextChunk => ({ text, progress: writtenCount / recordCount });

  yield createChunk(`{"metadata":${metadata}`);
  for (const [name, records] of Object.entries<readonly ActiveRecord[]>(collections)) {
    yield createChunk(`,\n"${name}":[`);
    for (const [index, batch] of splitIntoChunks(records, RECORDS_PER_CHUNK).entries()) {
      writtenCount += batch.length;
      yield createChunk(`${index === 0 ? '' : ','}\n${batch.map(serializeRecord).join(',\n')}`);
    }
    yield createChunk('\n]');
  }
  yield createChunk('}\n');
}
