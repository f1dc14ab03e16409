import type { ActionType } from './actionTypes';
import type { GameAction, Stamped } from '../records';

// An action log is a JSON array of tuples in arrival order, one tuple a line. The line structure lets a tap
// append and search without parsing, so its cost does not grow with the game.

/** An action that was never edited. */
type NewActionTuple = readonly [
  id: string,
  type: ActionType,
  minute: number | null,
  createdAt: number,
  clientSeq: number,
  deviceId: string | null,
];
type ActionTuple = readonly [...NewActionTuple, stamps?: Stamped['stamps']];

const TUPLE_SEPARATOR = ',\n';
export const EMPTY_ACTION_LOG = '[]';

export function toNewActionTuple({ id, type, minute, createdAt, clientSeq, deviceId }: GameAction): NewActionTuple {
  return [id, type, minute, createdAt, clientSeq, deviceId];
}

function encodeAction(action: GameAction): string {
  const tuple = toNewActionTuple(action);
  return JSON.stringify(Object.keys(action.stamps).length === 0 ? tuple : [...tuple, action.stamps]);
}

export function decodeAction([id, type, minute, createdAt, clientSeq, deviceId, stamps = {}]: ActionTuple): GameAction {
  const updatedAt = Math.max(createdAt, ...Object.values(stamps).map(([time]) => time));
  return { id, type, minute, createdAt, updatedAt, clientSeq, deviceId, stamps };
}

export function encodeActionLog(actions: readonly GameAction[]): string {
  return `[${actions.map(encodeAction).join(TUPLE_SEPARATOR)}]`;
}

/** Returns the actions as logged. Screens read them through `getTimeline`, which applies the minute limit. */
export function decodeActionLog(log: string): GameAction[] {
  return (JSON.parse(log) as ActionTuple[]).map(decodeAction);
}

/** `actions` must not be empty. */
export function appendActions(log: string, actions: readonly GameAction[]): string {
  const separator = log === EMPTY_ACTION_LOG ? '' : TUPLE_SEPARATOR;
  return `${log.slice(0, -1)}${separator}${encodeActionLog(actions).slice(1)}`;
}

function findTupleStart(log: string, actionId: string): number {
  return log.indexOf(`["${actionId}",`);
}

export function containsAction(log: string, actionId: string): boolean {
  return findTupleStart(log, actionId) !== -1;
}

/** Parses only the removed tuple, since lowering a game's totals removes hundreds of actions in one commit. */
export function removeAction(log: string, actionId: string): { log: string; action: GameAction } | undefined {
  const start = findTupleStart(log, actionId);
  if (start === -1) return undefined;
  const separatorIndex = log.indexOf(TUPLE_SEPARATOR, start);
  const isLastTuple = separatorIndex === -1;
  const action = decodeAction(JSON.parse(log.slice(start, isLastTuple ? -1 : separatorIndex)) as ActionTuple);
  if (isLastTuple) return { action, log: `${log.slice(0, Math.max(1, start - TUPLE_SEPARATOR.length))}]` };
  return { action, log: log.slice(0, start) + log.slice(separatorIndex + TUPLE_SEPARATOR.length) };
}

/** Returns the action that `deviceId` logged last, parsing from the end of `log`. */
export function findLastDeviceAction(log: string, deviceId: string): GameAction | undefined {
  if (!log.includes(`"${deviceId}"`)) return undefined;
  let remainingTuples = log.slice(1, -1);
  while (remainingTuples !== '') {
    const lineStart = remainingTuples.lastIndexOf('\n') + 1;
    const action = decodeAction(JSON.parse(remainingTuples.slice(lineStart)) as ActionTuple);
    if (action.deviceId === deviceId) return action;
    remainingTuples = remainingTuples.slice(0, Math.max(0, lineStart - TUPLE_SEPARATOR.length));
  }
  return undefined;
}
