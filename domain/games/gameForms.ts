import type * as z from 'zod';
import { idSchema } from '../fieldSchemas';
import { createFinishChange } from './gameChanges';
import { createTotalsChanges, getUntimedTotals, totalsSchema } from './gameTotals';
import type { Game, Match } from '../records';
import { gameFieldsSchema } from '../schemas';
import { createSharedEditChanges, sharedFieldsSchema, type ScoreFields } from '../live/sharedFields';
import { createDeleteChange, getChangedFields, type Change } from '../sync/changes';

/** A score is optional, but half of one cannot be shown. */
export function validateScoreCompleteness({ scoreFor, scoreAgainst }: ScoreFields, context: z.RefinementCtx): void {
  if ((scoreFor === null) === (scoreAgainst === null)) return;
  context.addIssue({ code: 'custom', message: 'required', path: [scoreFor === null ? 'scoreFor' : 'scoreAgainst'] });
}

const { minutesPlayed, rating } = gameFieldsSchema.shape;
const gameFormFieldsSchema = sharedFieldsSchema.extend({ minutesPlayed, rating, totals: totalsSchema });

export const editGameSchema = gameFormFieldsSchema.superRefine(validateScoreCompleteness);
export const pastGameSchema = gameFormFieldsSchema
  .extend({ playerId: idSchema })
  .superRefine(validateScoreCompleteness);

export type EditGameValues = z.infer<typeof editGameSchema>;
export type PastGameValues = z.infer<typeof pastGameSchema>;

/** A game with the records that an edit or a deletion of it can also change. */
interface GameRecords {
  readonly game: Game;
  readonly match: Match | undefined;
  readonly teammateGames: readonly Game[];
}

export type PastMatch = Pick<Match, 'id' | 'playerIds'>;

/** Each player of `match` repeats its create, which has no effect after the first. */
export function createPastGameChanges(values: PastGameValues, gameId: string, match: PastMatch | null): Change[] {
  const payload = { id: gameId, ...values, matchId: match?.id ?? null, status: 'finished' } as const;
  const gameChange: Change = { entity: 'game', op: 'create', payload };
  if (!match) return [gameChange];
  const matchPayload = { ...match, ...sharedFieldsSchema.parse(values), isFinished: true };
  return [{ entity: 'match', op: 'create', payload: matchPayload }, gameChange];
}

export function getEditGameValues(game: Game): EditGameValues {
  return gameFormFieldsSchema.parse({ ...game, totals: getUntimedTotals(game) });
}

/**
 * Sends only what differs from `openedGame`, the game as it was when the form opened. Saving an auto-finished game
 * confirms it, edited or not.
 */
export function createGameEditChanges(
  { game, match, teammateGames }: GameRecords,
  openedGame: Game,
  { totals, ...fields }: EditGameValues,
  { now, createId }: { now: number; createId: () => string },
): Change[] {
  const editedFields = getChangedFields(openedGame, fields);
  const finishFields = { ...editedFields, minutesPlayed: fields.minutesPlayed, rating: fields.rating };
  const gameChange: Change =
    openedGame.autoFinished && game.autoFinished
      ? createFinishChange(game, finishFields, now)
      : { entity: 'game', op: 'update', payload: { id: game.id, ...editedFields } };
  return [
    gameChange,
    ...createSharedEditChanges(game, editedFields, match ? [match, ...teammateGames] : teammateGames),
    ...createTotalsChanges(game, getChangedFields(getUntimedTotals(openedGame), totals), createId),
  ];
}

/** A finished match is deleted with its last game. */
export function createGameDeleteChanges({ game, match, teammateGames }: GameRecords): Change[] {
  const records = match?.isFinished && teammateGames.length === 0 ? [game, match] : [game];
  return records.map(({ entity, id }) => createDeleteChange(entity, id));
}
