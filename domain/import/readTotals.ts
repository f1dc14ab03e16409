import { ACTION_TYPES, type ActionType } from '../games/actionTypes';
import { MAX_ACTIONS_PER_GAME } from '../limits';
import { countActions, sumTallies, type Tally } from '../games/tally';
import { parseCount } from './parseNumbers';
import type { OverlapKind } from './questions';
import { RowError, type RowReader } from './rowReader';
import type { AttemptField, CountField } from './types';

interface AttemptGroup {
  readonly attempts: AttemptField;
  readonly success: ActionType;
  readonly failure: ActionType;
}

export const ATTEMPT_GROUPS: Readonly<Record<AttemptField, AttemptGroup>> = {
  shotAttempts: { attempts: 'shotAttempts', success: 'shotOnTarget', failure: 'shotOffTarget' },
  passAttempts: { attempts: 'passAttempts', success: 'passCompleted', failure: 'passLost' },
  dribbleAttempts: { attempts: 'dribbleAttempts', success: 'dribbleWon', failure: 'dribbleLost' },
};

function readCount(reader: RowReader, field: CountField): number | null {
  return reader.readValue(field, parseCount, 'invalidCount');
}

/** Returns how many of `innerCount` actions the first filled cell of `outerFields` counts a second time. */
function readOverlap(
  reader: RowReader,
  kind: OverlapKind,
  outerFields: readonly CountField[],
  innerCount: number,
): number {
  const outerCounts = outerFields.map((field) => readCount(reader, field)).filter((count) => count !== null);
  if (innerCount === 0 || outerCounts.every((count) => count === 0)) return 0;
  const provisionalAnswer = outerCounts.every((count) => count >= innerCount) ? 'yes' : 'no';
  return reader.askQuestion({ kind, provisionalAnswer }) === 'yes' ? innerCount : 0;
}

function subtractCount(reader: RowReader, field: CountField, count: number, includedCount: number): number {
  if (count < includedCount) throw reader.createError('inconsistentTotals', field);
  return count - includedCount;
}

/** Derives successes and failures from any two of the group's columns, less `overlapCount` successes. */
function readAttemptGroup(
  reader: RowReader,
  { attempts, success, failure }: AttemptGroup,
  overlapCount: number,
): Tally {
  const successCount = subtractCount(reader, success, readCount(reader, success) ?? overlapCount, overlapCount);
  const failureCount = readCount(reader, failure) ?? 0;
  const tally = { [success]: successCount, [failure]: failureCount };
  const attemptCount = readCount(reader, attempts);
  if (attemptCount === null) return tally;

  const remainingCount = subtractCount(reader, attempts, attemptCount, overlapCount + successCount + failureCount);
  if (remainingCount === 0) return tally;
  if (reader.hasColumn(success))
    return readCount(reader, failure) === null ? { ...tally, [failure]: remainingCount } : tally;
  if (reader.hasColumn(failure)) return { ...tally, [success]: remainingCount };

  const answer = reader.askQuestion({ kind: attempts, provisionalAnswer: 'ignore' });
  return answer === 'ignore' ? tally : { ...tally, [answer === 'success' ? success : failure]: remainingCount };
}

/** Returns totals in which each action counts once, as a tap does. */
export function readTotals(reader: RowReader): Tally {
  const writtenTally: Tally = Object.fromEntries(ACTION_TYPES.map((type) => [type, readCount(reader, type) ?? 0]));
  const { goal = 0, assist = 0, keyPass: writtenKeyPassCount = 0 } = writtenTally;

  const shotOverlap = readOverlap(reader, 'shotsIncludeGoals', ['shotOnTarget', 'shotAttempts'], goal);
  const keyPassOverlap = readOverlap(reader, 'keyPassesIncludeAssists', ['keyPass'], assist);
  const keyPass = subtractCount(reader, 'keyPass', writtenKeyPassCount, keyPassOverlap);
  const passOverlap = readOverlap(reader, 'passesIncludeAssists', ['passCompleted', 'passAttempts'], assist + keyPass);

  const totals: Tally = {
    ...writtenTally,
    keyPass,
    ...readAttemptGroup(reader, ATTEMPT_GROUPS.shotAttempts, shotOverlap),
    ...readAttemptGroup(reader, ATTEMPT_GROUPS.passAttempts, passOverlap),
    ...readAttemptGroup(reader, ATTEMPT_GROUPS.dribbleAttempts, 0),
  };
  if (countActions(totals) > MAX_ACTIONS_PER_GAME) throw new RowError({ reason: 'tooManyActions' });
  // Summing drops the types with no actions.
  return sumTallies([totals]);
}
