import fc from 'fast-check';
import { ACTION_TYPES } from '../../../domain/games/actionTypes';
import { selectPraise, type Praise } from '../../../domain/progress/praise';
import type { Game } from '../../../domain/records';
import { i18n, loadLocale } from '../../../src/i18n';
import { describePraise } from '../../../src/utils/progressText';
import { buildGameHistory, repeatFields, type GameFields } from '../../support/data/gameHistory';

const SEASON_START_MONTH = 8;
const SEASON_START_DATE = '2026-08-01';
loadLocale('en');
const t = i18n.getFixedT('en', 'progress');

function selectLatestGamePraise(fieldsByGame: GameFields[]) {
  const games = buildGameHistory(fieldsByGame);
  return selectPraise(games[0]!, games, SEASON_START_MONTH);
}

function describeGame(fields: GameFields) {
  return selectLatestGamePraise([fields]).map((praise) => describePraise(t, praise));
}

test('goals and assists come first', () => {
  expect(describeGame({ totals: { passCompleted: 12, passLost: 2, clearance: 1, assist: 1, goal: 2 } })).toEqual([
    '2 goals',
    '1 assist',
    '13 of 15 passes completed',
  ]);
});

test('a defender is praised for defending', () => {
  expect(
    describeGame({ totals: { tackleWon: 4, interception: 3, clearance: 5, passCompleted: 2, errorLeadingToGoal: 1 } }),
  ).toEqual(['4 tackles won', '3 interceptions', '5 clearances']);
});

test('saves come first although they earn no Points', () => {
  expect(describeGame({ totals: { save: 2, passCompleted: 20 } })[0]).toBe('2 saves');
});

test('a low success ratio is not stated', () => {
  expect(describeGame({ totals: { passCompleted: 3, passLost: 9 } })).toEqual(['3 passes completed']);
});

test('one action is not praised twice', () => {
  expect(describeGame({ totals: { goal: 1, keyPass: 1 } })).toEqual(['1 goal', '1 key pass']);
});

test('a game with only mistakes is praised for its minutes', () => {
  expect(describeGame({ minutesPlayed: 20, totals: { passLost: 4 } })).toEqual(['20 minutes on the pitch']);
});

test('a game with no successful action and no minutes has no praise', () => {
  expect(describeGame({ minutesPlayed: 0, totals: { passLost: 4 } })).toEqual([]);
});

test.each([
  [21, 'personalBest'],
  [20, 'seasonBest'],
  [12, 'aboveAverage'],
  [9, null],
])('%i clearances, after 20 last season and 2, 2 and 12 this season, compare as %s', (clearance, comparison) => {
  const history = [
    { date: '2025-05-01', totals: { clearance: 20 } },
    ...[2, 2, 12, clearance].map((count) => ({ totals: { clearance: count } })),
  ];
  expect(selectLatestGamePraise(history)).toMatchObject([{ comparison }]);
});

test('a best outranks a larger ordinary count', () => {
  const history = [
    ...repeatFields(3, { totals: { passCompleted: 20 } }),
    { totals: { passCompleted: 20, clearance: 2 } },
  ];
  expect(selectLatestGamePraise(history).map((praise) => praise.metric)).toEqual(['clearances', 'passesCompleted']);
});

describe('for any history', () => {
  const countArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 6 }));
  const gameArbitrary = fc.record({
    date: fc.constantFrom('2026-03-07', '2026-07-31', SEASON_START_DATE, '2026-09-05', '2027-01-02'),
    minutesPlayed: fc.constantFrom(0, 1, 60),
    totals: fc.record(Object.fromEntries(ACTION_TYPES.map((type) => [type, countArbitrary]))),
  });
  const historyArbitrary = fc.array(gameArbitrary, { minLength: 1, maxLength: 10 }).map(buildGameHistory);

  function assertForEachGame(assertPraise: (praiseItems: Praise[], game: Game, otherGames: Game[]) => void) {
    const property = fc.property(historyArbitrary, (games) => {
      for (const game of games) {
        assertPraise(
          selectPraise(game, games, SEASON_START_MONTH),
          game,
          games.filter((other) => other !== game),
        );
      }
    });
    fc.assert(property, { seed: 7, numRuns: 150 });
  }

  /** Counts a metric without the table that `selectPraise` uses. */
  function countIndependently({ tally, minutesPlayed }: Game, metric: Praise['metric']) {
    const { goal = 0, assist = 0, shotOnTarget = 0, keyPass = 0, passCompleted = 0 } = tally;
    const counts = {
      goals: goal,
      assists: assist,
      saves: tally.save,
      shotsOnTarget: goal + shotOnTarget,
      keyPasses: keyPass,
      passesCompleted: assist + keyPass + passCompleted,
      dribblesWon: tally.dribbleWon,
      tacklesWon: tally.tackleWon,
      interceptions: tally.interception,
      clearances: tally.clearance,
      minutesPlayed,
    };
    return counts[metric] ?? 0;
  }

  test('there are at most three items, and at least one if the player played', () => {
    assertForEachGame((praiseItems, game) => {
      expect(praiseItems.length).toBeLessThanOrEqual(3);
      expect(praiseItems.length).toBeGreaterThanOrEqual(game.minutesPlayed > 0 ? 1 : 0);
    });
  });

  test('every count is true', () => {
    assertForEachGame((praiseItems, game) => {
      for (const { metric, count, attemptCount } of praiseItems) {
        const failureCount = (metric === 'dribblesWon' ? game.tally.dribbleLost : game.tally.passLost) ?? 0;
        expect(count).toBe(countIndependently(game, metric));
        expect([null, count + failureCount]).toContain(attemptCount);
      }
    });
  });

  test('every comparison is true', () => {
    const checkedComparisons = new Set();
    assertForEachGame((praiseItems, game, otherGames) => {
      const isInLaterSeason = ({ date }: Game) => date >= SEASON_START_DATE;
      const seasonGames = otherGames.filter((other) => isInLaterSeason(other) === isInLaterSeason(game));
      for (const { metric, count, comparison } of praiseItems.filter((praise) => praise.comparison !== null)) {
        const counts = (comparison === 'seasonBest' ? seasonGames : otherGames).map((other) =>
          countIndependently(other, metric),
        );
        const average = counts.reduce((sum, value) => sum + value, 0) / counts.length;
        expect(counts.length).toBeGreaterThanOrEqual(3);
        expect(count).toBeGreaterThan(comparison === 'aboveAverage' ? average : Math.max(...counts));
        checkedComparisons.add(comparison);
      }
    });
    expect(checkedComparisons.size).toBe(3);
  });

  test('no text has a zero, a mistake or a low success ratio', () => {
    assertForEachGame((praiseItems) => {
      for (const praise of praiseItems) {
        expect(describePraise(t, praise)).toMatch(/^[1-9]/);
        expect(describePraise(t, praise)).not.toMatch(/lost|error|off target/i);
        expect(praise.count / (praise.attemptCount ?? praise.count)).toBeGreaterThanOrEqual(2 / 3);
      }
    });
  });
});
