import type { Stamp, Stamped } from '../records';
import type { PendingOp } from './operations';

function isNewerStamp([time, operationId]: Stamp, [otherTime, otherOperationId]: Stamp): boolean {
  return time === otherTime ? operationId > otherOperationId : time > otherTime;
}

/** Last write wins, field by field. Returns `target` itself when `operation` wins no field. */
export function mergeFields<Target extends Stamped>(target: Target, fields: object, operation: PendingOp): Target {
  const stamp: Stamp = [operation.payload.updatedAt, operation.id];
  const winningEntries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && isNewerStamp(stamp, target.stamps[name] ?? [target.createdAt, '']),
  );
  if (winningEntries.length === 0) return target;
  return {
    ...target,
    ...Object.fromEntries(winningEntries),
    updatedAt: Math.max(target.updatedAt, operation.payload.updatedAt),
    stamps: { ...target.stamps, ...Object.fromEntries(winningEntries.map(([name]) => [name, stamp])) },
  };
}
