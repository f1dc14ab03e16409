import type * as z from 'zod';
import type { Game, Match } from '../records';
import { fixtureFieldsSchema, gameFieldsSchema } from '../schemas';
import type { Change, UpdateFields } from '../sync/changes';

export const scoreFieldsSchema = gameFieldsSchema.pick({ scoreFor: true, scoreAgainst: true });

/** The fields that are entered once for all the games of a match. Parsing strips every other field. */
export const sharedFieldsSchema = fixtureFieldsSchema.extend(scoreFieldsSchema.shape);

export type ScoreFields = z.infer<typeof scoreFieldsSchema>;
export type SharedFields = z.infer<typeof sharedFieldsSchema>;

/**
 * Repeats the fixture and score part of `editedFields` on the match of `editedGame` and on its other games.
 * `editedFields` must be valid. `records` may hold any games and matches; unrelated ones are ignored.
 */
export function createSharedEditChanges(
  editedGame: Game,
  editedFields: UpdateFields<'game'>,
  records: readonly (Game | Match)[],
): Change[] {
  const { matchId } = editedGame;
  const fields = sharedFieldsSchema.partial().parse(editedFields);
  if (matchId === null || Object.keys(fields).length === 0) return [];
  return records
    .filter((record) => record.id !== editedGame.id)
    .filter((record) => (record.entity === 'match' ? record.id : record.matchId) === matchId)
    .map(({ entity, id }) => ({ entity, op: 'update', payload: { id, ...fields } }));
}
