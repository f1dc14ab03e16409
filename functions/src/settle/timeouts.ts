import { autoFinishGames, isLiveGame } from '../../../domain/games/gameStatus';
import { isActiveRecord } from '../../../domain/records';
import type { AccountTransaction } from '../account/accountTransaction';
import { getEarliestTime, getRecordDueTime } from '../account/dueTimes';

/** Auto-finishes timed-out games and releases timed-out uploads. Returns the time of the next timeout. */
export async function applyTimeouts(transaction: AccountTransaction, now: number): Promise<number | null> {
  const records = await transaction.findRecords('status', ['live', 'uploading']);
  for (const game of autoFinishGames(records.filter(isLiveGame), now)) transaction.putRecord(game);
  for (const record of records) {
    const dueAt = getRecordDueTime(record);
    if (isActiveRecord(record, 'media') && dueAt !== null && dueAt <= now) {
      transaction.putRecord({ ...record, status: 'failed', reservedAt: null });
    }
  }
  return getEarliestTime(records.map((record) => getRecordDueTime(transaction.getRecord(record.id) ?? record)));
}
