import { ACTION_TYPES, type ActionType } from './actionTypes';

/** Action counts by type. A type with no actions has no key. */
export type Tally = Readonly<Partial<Record<ActionType, number>>>;

export function countActions(tally: Tally, types: readonly ActionType[] = ACTION_TYPES): number {
  return types.reduce((count, type) => count + (tally[type] ?? 0), 0);
}

export function createTally(actions: readonly { readonly type: ActionType }[]): Tally {
  const tally: Partial<Record<ActionType, number>> = {};
  for (const { type } of actions) tally[type] = (tally[type] ?? 0) + 1;
  return tally;
}

export function decrementTally(tally: Tally, type: ActionType): Tally {
  const count = (tally[type] ?? 0) - 1;
  if (count > 0) return { ...tally, [type]: count };
  const { [type]: _removedCount, ...otherCounts } = tally;
  return otherCounts;
}

export function sumTallies(tallies: readonly Tally[]): Tally {
  const total: Partial<Record<ActionType, number>> = {};
  for (const type of ACTION_TYPES) {
    const count = tallies.reduce((sum, tally) => sum + (tally[type] ?? 0), 0);
    if (count > 0) total[type] = count;
  }
  return total;
}
