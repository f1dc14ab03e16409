import { autoFinishGames } from '../../../domain/games/gameStatus';
import { compareNewestFirst, comparePlayers } from '../../../domain/ordering';
import {
  isTombstone,
  type ActiveRecord,
  type Game,
  type JournalEntry,
  type Match,
  type MediaItem,
  type Player,
  type RecordLookup,
  type StoredRecord,
} from '../../../domain/records';
import { applyOperation } from '../../../domain/sync/applyOperation';
import type { PendingOp } from '../../../domain/sync/operations';
import { cascadeDeletions } from '../../../domain/sync/references';
import { SortedCollection } from './sortedCollection';

/** What the screens show: the confirmed records with the queued operations applied on top. */
export class RecordView {
  readonly players = new SortedCollection<Player>(comparePlayers);
  /** Separate from `finishedGames`, so that a tap invalidates no history. */
  readonly liveGames = new SortedCollection<Game>(compareNewestFirst);
  readonly finishedGames = new SortedCollection<Game>(compareNewestFirst);
  readonly matches = new SortedCollection<Match>(compareNewestFirst);
  readonly entries = new SortedCollection<JournalEntry>(compareNewestFirst);
  readonly mediaItems = new SortedCollection<MediaItem>(compareNewestFirst);
  private readonly recordsById = new Map<string, StoredRecord>();

  readonly getRecord: RecordLookup = (id) => this.recordsById.get(id);

  /** Shows the records that new operations produced, without replaying the queue. */
  putRecords(records: readonly StoredRecord[], now: number): void {
    for (const record of records) this.setRecord(record);
    if (records.some(isTombstone)) this.applyDeletions();
    this.applyAutoFinish(now);
  }

  /** Records that are unchanged keep their identity, so only the affected screens render. */
  rebuild(confirmedRecords: ReadonlyMap<string, StoredRecord>, operations: readonly PendingOp[], now: number): void {
    for (const id of this.recordsById.keys()) {
      if (!confirmedRecords.has(id)) this.deleteRecord(id);
    }
    for (const record of confirmedRecords.values()) this.setRecord(record);
    for (const operation of operations) {
      const result = applyOperation(operation, this.getRecord);
      if (result.outcome === 'changed') this.setRecord(result.record);
    }
    this.applyDeletions();
    this.applyAutoFinish(now);
  }

  applyAutoFinish(now: number): void {
    for (const game of autoFinishGames(this.liveGames.getAll(), now)) this.setRecord(game);
  }

  /** Repeats until nothing changes: deleting a player deletes their media, which unlinks other players' entries. */
  private applyDeletions(): void {
    let hasDeleted = false;
    for (const record of this.recordsById.values()) {
      const cascaded = isTombstone(record) ? record : cascadeDeletions(record, this.getRecord);
      if (cascaded === record) continue;
      this.setRecord(cascaded);
      hasDeleted ||= isTombstone(cascaded);
    }
    if (hasDeleted) this.applyDeletions();
  }

  private setRecord(record: StoredRecord): void {
    const previous = this.recordsById.get(record.id);
    if (previous === record) return;
    this.getCollection(previous)?.delete(record.id);
    this.recordsById.set(record.id, record);
    if (!isTombstone(record)) this.getCollection(record)?.set(record);
  }

  private deleteRecord(id: string): void {
    this.getCollection(this.recordsById.get(id))?.delete(id);
    this.recordsById.delete(id);
  }

  private getCollection(
    record: StoredRecord | undefined,
  ): Pick<SortedCollection<ActiveRecord>, 'set' | 'delete'> | undefined {
    if (!record || isTombstone(record)) return undefined;
    switch (record.entity) {
      case 'player':
        return this.players;
      case 'game':
        return record.status === 'live' ? this.liveGames : this.finishedGames;
      case 'match':
        return this.matches;
      case 'entry':
        return this.entries;
      case 'media':
        return this.mediaItems;
      case 'settings':
        return undefined;
    }
  }
}
