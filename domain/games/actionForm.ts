import * as z from 'zod';
import { ACTION_TYPES } from './actionTypes';
import { createIntegerSchema, idSchema } from '../fieldSchemas';
import { MAX_ACTION_MINUTE } from '../limits';
import { getMatchGameId } from '../live/liveFixture';
import { createMatchGameChange } from '../live/matchGames';
import type { Game, Match } from '../records';
import type { ActionFields } from '../schemas';
import type { Change } from '../sync/changes';
import { getActionMinuteLimit } from './timeline';

export interface ActionFormValues extends ActionFields {
  /** The player who is credited with the action. Another than the game's own moves it. */
  playerId: string;
}

/** `minuteLimit` is that of the credited player's game. */
export function createActionFormSchema(
  minuteLimit: number,
  isMinuteOptional: boolean,
): z.ZodType<ActionFormValues, ActionFormValues> {
  const minuteSchema = createIntegerSchema(0, minuteLimit);
  return z.object({
    playerId: idSchema,
    type: z.enum(ACTION_TYPES, 'required'),
    minute: isMinuteOptional ? minuteSchema.nullable() : minuteSchema,
  });
}

/** A player of the same match, to whom an action can be moved. */
export interface MoveTarget {
  readonly playerId: string;
  readonly gameId: string;
  readonly minuteLimit: number;
  /** The changes that must precede the move. */
  readonly setupChanges: readonly Change[];
}

export function createGameTarget(game: Game): MoveTarget {
  return { playerId: game.playerId, gameId: game.id, minuteLimit: getActionMinuteLimit(game), setupChanges: [] };
}

/** A player who never came on gets a game. After the match it is auto-finished, so its summary asks for the minutes. */
export function createSubstituteTarget(match: Match, playerId: string): MoveTarget {
  const fields = match.isFinished ? ({ status: 'finished', autoFinished: true } as const) : {};
  return {
    playerId,
    gameId: getMatchGameId(match.id, playerId),
    minuteLimit: MAX_ACTION_MINUTE,
    setupChanges: [createMatchGameChange(match, playerId, fields)],
  };
}
