import { previousDay, subWeeks, type Day } from 'date-fns';
import { toCalendarDate } from '../../domain/utils/calendarDate';
import type { Change, CreateFields } from '../../domain/sync/changes';
import { buildPlayer } from '../client/changeBuilders';
import { generateGame, type PlayingProfile } from './generateGame';
import { createRandom } from './random';

export interface SamplePlayer extends PlayingProfile {
  readonly fields: CreateFields<'player'> & { readonly id: string };
  readonly age: number;
  /** Each player has a seed, so that editing one leaves the games of the others unchanged. */
  readonly seed: number;
  readonly matchDay: Day;
  /** One a week, newest first. */
  readonly opponents: readonly string[];
}

export const OPPONENTS = [
  'Oakfield',
  'Northgate',
  'Castle Colts',
  'St Anne’s',
  'Harbour Town',
  'Brookside',
  'Eastfield',
  'Parkview',
  'Mill Lane',
  'Kingsway Rovers',
  'Ashby Juniors',
  'Westbury Wasps',
];

// The ids are fixed because a player's colour derives from the id.
const SAMPLE_PLAYERS: readonly SamplePlayer[] = [
  {
    fields: {
      id: 'b1c709ce-24c8-49f7-8526-e982599b30cd',
      firstName: 'Maya',
      shirtNumber: 9,
      position: 'FWD',
      teamName: 'Riverside U12',
    },
    age: 12,
    seed: 842,
    matchDay: 6,
    opponents: [...OPPONENTS, ...OPPONENTS.slice(0, 4)],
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
    fields: {
      id: 'a2efd87e-729f-43c0-b931-bc703d49d07f',
      firstName: 'Theo',
      shirtNumber: 4,
      position: 'DEF',
      teamName: 'Riverside U9',
    },
    age: 9,
    seed: 41,
    matchDay: 0,
    opponents: OPPONENTS.slice(1),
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

/** The player, and a game a week up to `today`. */
export function buildPlayerSeason(sample: SamplePlayer, today: Date): Change[] {
  const random = createRandom(sample.seed);
  const player = buildPlayer({ ...sample.fields, birthYear: today.getFullYear() - sample.age });
  const lastMatchDay = previousDay(today, sample.matchDay);
  const games = sample.opponents.flatMap((opponent, weekIndex) =>
    generateGame(random, player.payload.id, sample, toCalendarDate(subWeeks(lastMatchDay, weekIndex)), opponent),
  );
  return [player, ...games];
}

export function buildSampleSeason(today: Date): Change[] {
  return SAMPLE_PLAYERS.flatMap((sample) => buildPlayerSeason(sample, today));
}
