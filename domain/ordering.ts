import type { Game, JournalEntry, Match, MediaItem, Player } from './records';

type DatedRecord = Game | Match | JournalEntry | MediaItem;

/** Code-unit order, which is the same in every locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function getStartTime(record: DatedRecord): number {
  return record.entity === 'game' ? record.startedAt : record.createdAt;
}

export function compareNewestFirst(left: DatedRecord, right: DatedRecord): number {
  return (
    compareText(right.date, left.date) || getStartTime(right) - getStartTime(left) || compareText(right.id, left.id)
  );
}

export function comparePlayers(left: Player, right: Player): number {
  return (
    left.createdAt - right.createdAt || compareText(left.firstName, right.firstName) || compareText(left.id, right.id)
  );
}
