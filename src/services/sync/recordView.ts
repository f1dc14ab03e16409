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
  /** The records that may differ from the confirmed ones. A rebuild visits only these, whatever the history. */
  private readonly staleIds = new Set<string>();

  readonly getRecord: RecordLookup = (id) => this.recordsById.get(id);

  /** Shows the records that new operations produced, without replaying the queue. */
  putRecords(records: readonly StoredRecord[], now: number): void {
    for (const record of records) this.overlayRecord(record);
    if (records.some(isTombstone)) this.applyDeletions(this.recordsById.keys());
    this.applyAutoFinish(now);
  }

  /** Makes the next rebuild read the confirmed records with `ids` again. */
  invalidateRecords(ids: Iterable<string>): void {
    for (const id of ids) this.staleIds.add(id);
  }

  /** Records that are unchanged keep their identity, so only the affected screens render. */
  rebuild(confirmedRecords: ReadonlyMap<string, StoredRecord>, operations: readonly PendingOp[], now: number): void {
    const resetIds = [...this.staleIds];
    this.staleIds.clear();
    for (const id of resetIds) {
      const record = confirmedRecords.get(id);
      if (record) this.setRecord(record);
      else this.deleteRecord(id);
    }
    for (const operation of operations) {
      const result = applyOperation(operation, this.getRecord);
      if (result.outcome === 'changed') this.overlayRecord(result.record);
    }
    const changedIds = [...resetIds, ...this.staleIds];
    const hasTombstone = changedIds.some((id) => isTombstone(this.getRecord(id)));
    // Any record can refer to a changed tombstone, but only a changed record can newly refer to an older one.
    this.applyDeletions(hasTombstone ? this.recordsById.keys() : changedIds);
    this.applyAutoFinish(now);
  }

  applyAutoFinish(now: number): void {
    for (const game of autoFinishGames(this.liveGames.getAll(), now)) this.overlayRecord(game);
  }

  /** Repeats until nothing changes: deleting a player deletes their media, which unlinks other players' entries. */
  private applyDeletions(ids: Iterable<string>): void {
    let hasDeleted = false;
    for (const id of ids) {
      const record = this.getRecord(id);
      if (!record || isTombstone(record)) continue;
      const cascaded = cascadeDeletions(record, this.getRecord);
      if (cascaded === record) continue;
      this.overlayRecord(cascaded);
      hasDeleted ||= isTombstone(cascaded);
    }
    if (hasDeleted) this.applyDeletions(this.recordsById.keys());
  }

  private overlayRecord(record: StoredRecord): void {
    this.setRecord(record);
    this.staleIds.add(record.id);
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
