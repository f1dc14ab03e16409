import * as z from 'zod';
import { getElapsedMinutes, pauseClock } from './clock';
import { idSchema } from '../fieldSchemas';
import { createFinishChange } from '../games/gameChanges';
import { validateScoreCompleteness } from '../games/gameForms';
import { isAwaitingFinish } from '../games/gameStatus';
import { MAX_MINUTES_PLAYED } from '../limits';
import { getFixtureGames, getMatchGames, type LiveFixture, type Participant } from './liveFixture';
import { createMatchGameChange } from './matchGames';
import type { RecordLookup } from '../records';
import { gameFieldsSchema } from '../schemas';
import { scoreFieldsSchema, type ScoreFields } from './sharedFields';
import { createDeleteChange, type Change } from '../sync/changes';
import { countActions } from '../games/tally';

const playerResultSchema = gameFieldsSchema.pick({ minutesPlayed: true, rating: true }).extend({ playerId: idSchema });

export const finishFormSchema = scoreFieldsSchema
  .extend({ results: z.array(playerResultSchema) })
  .superRefine(validateScoreCompleteness);

type PlayerResult = z.infer<typeof playerResultSchema>;
export type FinishFormValues = z.infer<typeof finishFormSchema>;

export interface FixtureResult {
  readonly results: readonly PlayerResult[];
  /** Only the fields that were edited, so that a score entered on another device is kept. */
  readonly editedScore: Partial<ScoreFields>;
}

function getDefaultResult({ playerId, game, clock }: Participant, now: number): PlayerResult {
  const clockMinutes = getElapsedMinutes(clock, now);
  // An auto-finished game whose clock ran to the limit was left running, so the auto-finish has the better estimate.
  const isAbandoned = game?.autoFinished === true && clockMinutes === MAX_MINUTES_PLAYED;
  return { playerId, minutesPlayed: isAbandoned ? game.minutesPlayed : clockMinutes, rating: game?.rating ?? null };
}

export function getFinishDefaults({ record, participants }: LiveFixture, now: number): FinishFormValues {
  const results = participants.map((participant) => getDefaultResult(participant, now));
  return { scoreFor: record.scoreFor, scoreAgainst: record.scoreAgainst, results };
}

/** A match player with no minute, action or rating gets no game, which leaves their averages unchanged. */
export function hasPlayed({ game }: Participant, { minutesPlayed, rating }: PlayerResult): boolean {
  return minutesPlayed > 0 || rating !== null || countActions(game?.tally ?? {}) > 0;
}

/** Returns the id of the first game that `results` saves, if there is any. */
export function findSummaryGameId(fixture: LiveFixture, results: readonly PlayerResult[]): string | undefined {
  if (fixture.record.entity === 'game') return fixture.record.id;
  return fixture.participants.find((participant) =>
    results.some((result) => result.playerId === participant.playerId && hasPlayed(participant, result)),
  )?.gameId;
}

function createPlayerFinishChanges(
  fixture: LiveFixture,
  participant: Participant,
  { results, editedScore }: FixtureResult,
  now: number,
): Change[] {
  const { record } = fixture;
  const { playerId, gameId, game } = participant;
  // A player whom another device added while the form was open has no entry in `results`.
  const result = results.find((entry) => entry.playerId === playerId) ?? getDefaultResult(participant, now);
  if (record.entity === 'match' && !hasPlayed(participant, result)) {
    return game ? [createDeleteChange('game', gameId)] : [];
  }
  const fields = { minutesPlayed: result.minutesPlayed, rating: result.rating, ...editedScore };
  if (game) return [createFinishChange(game, fields, now)];
  return record.entity === 'match' ? [createMatchGameChange(record, playerId, { ...fields, status: 'finished' })] : [];
}

export function createFixtureFinishChanges(
  fixture: LiveFixture,
  result: FixtureResult,
  getRecord: RecordLookup,
  now: number,
): Change[] {
  const { record, participants } = fixture;
  const gameChanges = participants.flatMap((participant) =>
    createPlayerFinishChanges(fixture, participant, result, now),
  );
  if (record.entity === 'game') return gameChanges;

  const finishedGames = getMatchGames(record, getRecord).filter((game) => !isAwaitingFinish(game));
  const matchFields = { ...result.editedScore, clock: pauseClock(record.clock, now), isFinished: true };
  return [
    ...gameChanges,
    ...finishedGames.map(({ id }): Change => ({
      entity: 'game',
      op: 'update',
      payload: { id, ...result.editedScore },
    })),
    { entity: 'match', op: 'update', payload: { id: record.id, ...matchFields } },
  ];
}

/** Deletes the fixture with its unfinished games. A game of the match that a person has finished stays. */
export function createFixtureDiscardChanges(fixture: LiveFixture): Change[] {
  const { record } = fixture;
  const records = record.entity === 'match' ? [...getFixtureGames(fixture), record] : [record];
  return records.map(({ entity, id }) => createDeleteChange(entity, id));
}
