import { ACTION_TYPES } from '../../domain/games/actionTypes';
import { parseCalendarDate, type CalendarDate } from '../../domain/utils/calendarDate';
import { MAX_RATING, RATING_STEP } from '../../domain/limits';
import { calculatePoints } from '../../domain/games/points';
import type { ActionFields } from '../../domain/schemas';
import type { Change, ChangeOf } from '../../domain/sync/changes';
import { countActions, createTally, type Tally } from '../../domain/games/tally';
import { buildLoggedGame } from '../client/changeBuilders';
import { pickInteger, pickItem, type Random } from './random';

export interface PlayingProfile {
  readonly actionsPerHour: Tally;
  readonly minutesPlayedChoices: readonly [number, ...number[]];
}

const BASE_RATING = 5.5;
const POINTS_PER_RATING_STEP = 8;

function generateActions(random: Random, actionsPerHour: Tally, minutesPlayed: number): ActionFields[] {
  return Array.from({ length: minutesPlayed }, (_, minute) =>
    ACTION_TYPES.filter((type) => random() < (actionsPerHour[type] ?? 0) / 60).map((type) => ({ type, minute })),
  ).flat();
}

/** Generates a finished game whose score and rating agree with its actions. */
export function generateGame(
  random: Random,
  playerId: string,
  profile: PlayingProfile,
  date: CalendarDate,
  opponent: string,
): [ChangeOf<'game'>, ...Change[]] {
  const minutesPlayed = pickItem(random, profile.minutesPlayedChoices);
  const actions = generateActions(random, profile.actionsPerHour, minutesPlayed);
  const tally = createTally(actions);
  const ratingSteps = Math.max(0, Math.round(calculatePoints(tally, minutesPlayed) / POINTS_PER_RATING_STEP));
  const fields = {
    date,
    startedAt: parseCalendarDate(date).getTime(),
    opponent,
    competition: pickItem(random, ['league', 'league', 'league', 'league', 'cup', 'friendly', 'tournament'] as const),
    homeAway: pickItem(random, ['home', 'away'] as const),
    scoreFor: countActions(tally, ['goal', 'assist']) + pickInteger(random, 0, 2),
    scoreAgainst: pickInteger(random, 0, 3),
    minutesPlayed,
    rating: Math.min(MAX_RATING, BASE_RATING + ratingSteps * RATING_STEP),
  };
  return buildLoggedGame(playerId, fields, actions);
}
