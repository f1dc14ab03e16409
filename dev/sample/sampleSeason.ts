import { previousDay, subWeeks, type Day } from 'date-fns';
import { toCalendarDate } from '../../domain/utils/calendarDate';
import type { Change, CreateFields } from '../../domain/sync/changes';
import { buildPlayer } from '../client/changeBuilders';
import { generateGame, type PlayingProfile } from './generateGame';
import { createRandom } from './random';

interface SamplePlayer extends PlayingProfile {
  readonly fields: CreateFields<'player'>;
  readonly age: number;
  readonly matchDay: Day;
  readonly weekCount: number;
}

const SAMPLE_SEED = 9;

const SAMPLE_PLAYERS: readonly SamplePlayer[] = [
  {
    fields: { firstName: 'Maya', shirtNumber: 9, position: 'FWD', teamName: 'Riverside U12' },
    age: 12,
    matchDay: 6,
    weekCount: 16,
    minutesPlayedChoices: [45, 50, 60, 60],
    actionsPerHour: {
      goal: 0.8,
      assist: 0.5,
      shotOnTarget: 1.5,
      shotOffTarget: 1.3,
      keyPass: 0.8,
      passCompleted: 10,
      passLost: 3,
      dribbleWon: 2.5,
      dribbleLost: 1.3,
      tackleWon: 0.7,
      interception: 0.6,
    },
  },
  {
    fields: { firstName: 'Theo', shirtNumber: 4, position: 'DEF', teamName: 'Riverside U9' },
    age: 9,
    matchDay: 0,
    weekCount: 11,
    minutesPlayedChoices: [30, 35, 40, 40],
    actionsPerHour: {
      goal: 0.2,
      assist: 0.2,
      keyPass: 0.3,
      passCompleted: 9,
      passLost: 4,
      dribbleWon: 1,
      dribbleLost: 1,
      tackleWon: 4,
      interception: 3,
      clearance: 4,
      errorLeadingToGoal: 0.2,
    },
  },
];

/** Two invented players, each with a game a week up to `today`. */
export function buildSampleSeason(today: Date): Change[] {
  const random = createRandom(SAMPLE_SEED);
  return SAMPLE_PLAYERS.flatMap((sample) => {
    const player = buildPlayer({ ...sample.fields, birthYear: today.getFullYear() - sample.age });
    const lastMatchDay = previousDay(today, sample.matchDay);
    const dates = Array.from({ length: sample.weekCount }, (_, index) => toCalendarDate(subWeeks(lastMatchDay, index)));
    return [player, ...dates.flatMap((date) => generateGame(random, player.payload.id, sample, date))];
  });
}
