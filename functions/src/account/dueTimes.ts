import { getAutoFinishTime, isLiveGame } from '../../../domain/games/gameStatus';
import { isActiveRecord, type StoredRecord } from '../../../domain/records';
import { DAY_MS } from '../../../domain/utils/time';
import type { PlanFields } from '../billing/planFields';

const UPLOAD_RESERVATION_TIMEOUT_MS = DAY_MS;

/** When `record` times out: a live game is auto-finished, and an upload's reservation is released. */
export function getRecordDueTime(record: StoredRecord): number | null {
  if (isLiveGame(record)) return getAutoFinishTime(record);
  if (isActiveRecord(record, 'media') && record.reservedAt !== null) {
    return record.reservedAt + UPLOAD_RESERVATION_TIMEOUT_MS;
  }
  return null;
}

/** When the verifier is next queried about the plan's purchase. */
export function getPlanDueTime({ planRetryAt, planExpiresAt }: PlanFields): number | null {
  return planRetryAt ?? planExpiresAt;
}

export function getEarliestTime(times: readonly (number | null)[]): number | null {
  const knownTimes = times.filter((time) => time !== null);
  return knownTimes.length === 0 ? null : knownTimes.reduce((earliest, time) => Math.min(earliest, time));
}
