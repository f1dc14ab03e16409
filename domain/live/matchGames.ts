import { getMatchGameId, type LiveFixture, type Participant } from './liveFixture';
import type { Match } from '../records';
import { sharedFieldsSchema } from './sharedFields';
import type { Change, CreateFields } from '../sync/changes';

/** Creates the game of `playerId` in `match`. It starts when the match did, so all of them time out together. */
export function createMatchGameChange(
  match: Match,
  playerId: string,
  fields: Partial<CreateFields<'game'>> = {},
): Change {
  const links = { id: getMatchGameId(match.id, playerId), playerId, matchId: match.id, startedAt: match.createdAt };
  return { entity: 'game', op: 'create', payload: { ...sharedFieldsSchema.parse(match), ...fields, ...links } };
}

/**
 * Creates the game of `participant` unless it exists. Callers set its fields with a separate update, because the server
 * ignores this create if another device has already sent its own.
 */
export function createMissingGameChanges({ record }: LiveFixture, participant: Participant): Change[] {
  if (participant.game || record.entity === 'game') return [];
  return [createMatchGameChange(record, participant.playerId)];
}
