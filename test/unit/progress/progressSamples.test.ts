import { compareNewestFirst } from '../../../domain/ordering';
import { findPersonalBests } from '../../../domain/progress/bests';
import { filterGames } from '../../../domain/progress/filters';
import { compareRecentGames, compareSeasons, type MetricChange } from '../../../domain/progress/form';
import { findMilestones } from '../../../domain/progress/milestones';
import { selectPraise } from '../../../domain/progress/praise';
import { buildRateBasis } from '../../../domain/progress/rates';
import type { Game } from '../../../domain/records';
import { buildScorecard } from '../../../domain/games/scorecard';
import { replaySeason } from '../../../dev/replay/replaySeason';
import { readSeasonFile } from '../../../dev/replay/seasonFile';
import { createMemoryServer } from '../../support/memory/memoryServer';
import {
  getSeasonPath,
  HAS_SAMPLES,
  readRawSeason,
  SEASON_FILE_NAMES,
  type RawSeasonGame,
} from '../../support/data/sampleSeasons';

// The expected values come from the files' raw action lists and `expected` figures, with no code from domain/.

const TYPE_PATTERNS: Record<string, RegExp> = {
  goals: /^goal$/,
  assists: /^assist$/,
  shotsOnTarget: /^(goal|shotOnTarget)$/,
  keyPasses: /^keyPass$/,
  passesCompleted: /^(assist|keyPass|passCompleted)$/,
  dribblesWon: /^dribbleWon$/,
  tacklesWon: /^tackleWon$/,
  interceptions: /^interception$/,
  clearances: /^clearance$/,
};

function countRawActions(games: RawSeasonGame[], typePattern: RegExp) {
  return games.flatMap((game) => game.actions).filter((action) => typePattern.test(action.type)).length;
}

function sumPoints(games: RawSeasonGame[]) {
  return games.reduce((sum, game) => sum + game.expected.points, 0);
}

function sumMinutes(games: RawSeasonGame[]) {
  return games.reduce((sum, game) => sum + game.minutesPlayed, 0);
}

function calculateFormFigures(games: RawSeasonGame[]) {
  const timedGames = games.filter((game) => game.minutesPlayed > 0);
  const figures = [
    sumPoints(games) / games.length,
    (60 * sumPoints(timedGames)) / sumMinutes(timedGames),
    sumMinutes(games) / games.length,
  ];
  return figures.map((figure) => Number(figure.toLocaleString('en', { maximumFractionDigits: 1 })));
}

function expectComparison(changes: MetricChange[] | null, current: RawSeasonGame[], previous: RawSeasonGame[]) {
  expect(changes?.map((change) => change.current)).toEqual(calculateFormFigures(current));
  expect(changes?.map((change) => change.previous)).toEqual(calculateFormFigures(previous));
}

const describeWithSamples = HAS_SAMPLES ? describe : describe.skip;

describeWithSamples.each(SEASON_FILE_NAMES)('%s', (fileName) => {
  let games: Game[];
  let rawGames: RawSeasonGame[];

  beforeAll(async () => {
    const season = await readSeasonFile(getSeasonPath(fileName));
    games = (await replaySeason(createMemoryServer(), season)).sort(compareNewestFirst);
    rawGames = readRawSeason(fileName).games.sort((left, right) => left.date.localeCompare(right.date));
  });

  test('totals equal the figures in the file', () => {
    const { games: gameCount, byType, ...totals } = readRawSeason(fileName).expected;
    const tally = Object.fromEntries(Object.entries(byType).filter(([, count]) => count > 0));
    expect(buildScorecard(games)).toMatchObject({ gameCount, tally, ...totals });
  });

  test.each([
    ['shooting', TYPE_PATTERNS.shotsOnTarget!, /^shotOffTarget$/],
    ['passing', TYPE_PATTERNS.passesCompleted!, /^passLost$/],
    ['dribbling', TYPE_PATTERNS.dribblesWon!, /^dribbleLost$/],
  ] as const)('the %s percentage matches', (name, successPattern, failurePattern) => {
    const successCount = countRawActions(rawGames, successPattern);
    const attemptCount = successCount + countRawActions(rawGames, failurePattern);
    expect(buildScorecard(games)[name].ratio).toBe(attemptCount === 0 ? null : successCount / attemptCount);
  });

  test.each(['attacking', 'passing', 'dribbling', 'defending'] as const)('%s per 60 minutes matches', (category) => {
    const timedGames = rawGames.filter((game) => game.minutesPlayed > 0);
    const actionCount = timedGames.reduce((sum, game) => sum + game.expected[category], 0);
    const { scorecard, multiplier } = buildRateBasis(games)!;
    expect(scorecard.categories[category].actionCount * multiplier).toBeCloseTo(
      (60 * actionCount) / sumMinutes(timedGames),
      9,
    );
  });

  test('the season and competition filters select the same games', () => {
    const expectedGames = rawGames.filter(
      ({ date, competition }) => date >= '2017-08-01' && date < '2018-08-01' && competition === 'league',
    );
    const filteredGames = filterGames(games, { seasonYear: 2017, competition: 'league' }, 8);
    expect(expectedGames).not.toEqual([]);
    expect(filteredGames.map((game) => game.date).reverse()).toEqual(expectedGames.map((game) => game.date));
  });

  test('recent form matches', () => {
    expectComparison(compareRecentGames(games), rawGames.slice(-5), rawGames.slice(-10, -5));
  });

  test('the comparison of calendar-year seasons matches', () => {
    const filterByYear = (year: string) => rawGames.filter((game) => game.date.startsWith(year));
    expectComparison(compareSeasons(games, 2018, 1), filterByYear('2018'), filterByYear('2017'));
  });

  test('personal bests match', () => {
    const valuesByMetric = [
      ['points', rawGames.map((game) => game.expected.points)] as const,
      ...Object.entries(TYPE_PATTERNS).map(
        ([metric, pattern]) => [metric, rawGames.map((game) => countRawActions([game], pattern))] as const,
      ),
    ];
    const expectedBests = valuesByMetric
      .map(([metric, values]) => ({
        metric,
        value: Math.max(...values),
        date: rawGames[values.indexOf(Math.max(...values))]!.date,
      }))
      .filter(({ value }) => value > 0);
    expect(findPersonalBests(games).map(({ metric, value, game }) => ({ metric, value, date: game.date }))).toEqual(
      expectedBests,
    );
  });

  test('milestones match', () => {
    const expectedMilestones = rawGames.flatMap((game, index) => {
      const earlierGames = rawGames.slice(0, index);
      const isFirst = (pattern: RegExp) =>
        countRawActions([game], pattern) > 0 && countRawActions(earlierGames, pattern) === 0;
      const conditions = {
        firstGoal: isFirst(/^goal$/),
        firstAssist: isFirst(/^assist$/),
        hatTrick: countRawActions([game], /^goal$/) >= 3,
        gameCount: index === 9,
        mostPoints: index >= 3 && earlierGames.every((earlier) => earlier.expected.points < game.expected.points),
      };
      return Object.entries(conditions).flatMap(([kind, isMet]) => (isMet ? [`${game.date} ${kind}`] : []));
    });
    expect(
      findMilestones(games)
        .map(({ game, kind }) => `${game.date} ${kind}`)
        .sort(),
    ).toEqual(expectedMilestones.sort());
  });

  test('every game has praise whose counts match', () => {
    for (const game of games) {
      const rawGame = rawGames.find(({ date }) => date === game.date)!;
      const praiseItems = selectPraise(game, games, 8);
      expect(praiseItems).not.toEqual([]);
      for (const { metric, count } of praiseItems) {
        expect(count).toBe(
          metric === 'minutesPlayed' ? rawGame.minutesPlayed : countRawActions([rawGame], TYPE_PATTERNS[metric]!),
        );
      }
    }
  });
});
