import * as z from 'zod';
import { ACTION_TYPES, type ActionType } from './actionTypes';
import type { Game } from '../records';
import type { Change } from '../sync/changes';
import { createTally, type Tally } from './tally';
import { getTimeline } from './timeline';

/** A count for every action type, zeros included, as a form holds them. */
export const totalsSchema = z.record(z.enum(ACTION_TYPES), z.int().min(0));
export type Totals = z.infer<typeof totalsSchema>;

export function createTotals(tally: Tally = {}): Totals {
  return Object.fromEntries(ACTION_TYPES.map((type) => [type, tally[type] ?? 0])) as Totals;
}

/** True for a game that was created as finished. A game logged live is finished later, by an edit or by timeout. */
export function isEnteredAsTotals(game: Game): boolean {
  return game.status === 'finished' && !game.autoFinished && game.stamps.status === undefined;
}

/** Counts the actions of `game` that have no minute. */
export function getUntimedTotals(game: Game): Totals {
  return createTotals(createTally(getTimeline(game).filter((action) => action.minute === null)));
}

export function getTimedTally(game: Game): Tally {
  return createTally(getTimeline(game).filter((action) => action.minute !== null));
}

/** Adds or deletes actions with no minute until each type in `totals` has that many. Other types are untouched. */
export function createTotalsChanges(game: Game, totals: Tally, createId: () => string): Change[] {
  const gameId = game.id;
  const untimedActions = getTimeline(game).filter((action) => action.minute === null);

  function createTypeChanges(type: ActionType): Change[] {
    const actions = untimedActions.filter((action) => action.type === type);
    const total = totals[type] ?? actions.length;
    if (total < actions.length) {
      return actions.slice(total).map(({ id }) => ({ entity: 'action', op: 'delete', payload: { id, gameId } }));
    }
    return Array.from({ length: total - actions.length }, () => ({
      entity: 'action',
      op: 'create',
      payload: { id: createId(), gameId, type, minute: null },
    }));
  }

  return ACTION_TYPES.flatMap(createTypeChanges);
}
