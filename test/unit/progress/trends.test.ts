import fc from 'fast-check';
import { buildChartGeometry, findNearestIndex } from '../../../domain/progress/chartGeometry';
import { buildChartSeries } from '../../../domain/progress/chartSeries';
import { compareRecentGames, compareSeasons } from '../../../domain/progress/form';
import { buildRateBasis } from '../../../domain/progress/rates';
import { buildGameHistory, createPointsFields, repeatFields } from '../../support/data/gameHistory';

describe('rates', () => {
  test('exclude the actions of a game with no minutes', () => {
    const games = buildGameHistory([
      { minutesPlayed: 30, totals: { goal: 1 } },
      { minutesPlayed: 0, totals: { goal: 5 } },
    ]);
    expect(buildRateBasis(games)).toMatchObject({
      scorecard: { tally: { goal: 1 } },
      multiplier: 2,
      excludedGameCount: 1,
    });
  });

  test('do not exist when no game has minutes', () => {
    expect(buildRateBasis(buildGameHistory([{ minutesPlayed: 0 }]))).toBeNull();
  });
});

describe('form', () => {
  test('needs ten games', () => {
    expect(compareRecentGames(buildGameHistory(repeatFields(9)))).toBeNull();
  });

  test('compares the last five games with the five before', () => {
    const games = buildGameHistory([99, -1, -2, -3, -4, -6, 1, 2, 3, 4, 7].map(createPointsFields));
    expect(compareRecentGames(games)?.[0]).toEqual({
      metric: 'averagePoints',
      previous: -3.2,
      current: 3.4,
      change: 6.6,
    });
  });

  test('omits the rating when one period has fewer than three rated games', () => {
    const games = buildGameHistory([...repeatFields(3), ...repeatFields(7, { rating: 8 })]);
    expect(compareRecentGames(games)?.map(({ metric }) => metric)).toEqual([
      'averagePoints',
      'pointsRate',
      'averageMinutes',
    ]);
  });

  test('needs five games in each season', () => {
    const games = buildGameHistory([...repeatFields(4, { date: '2025-07-31' }), ...repeatFields(20)]);
    expect(compareSeasons(games, 2025, 8)).toBeNull();
  });
});

describe('the chart', () => {
  const frame = { width: 300, height: 120, inset: 8 };
  const valuesArbitrary = fc.array(
    fc.integer({ min: -400, max: 400 }).map((value) => value / 2),
    { minLength: 1, maxLength: 80 },
  );

  test('plots ratings oldest first, without unrated games', () => {
    const games = buildGameHistory([{ rating: 6 }, {}, { rating: 8.5 }]);
    expect(buildChartSeries(games, 'rating').map(({ value }) => value)).toEqual([6, 8.5]);
  });

  test('has no geometry without values', () => {
    expect(buildChartGeometry([], frame)).toBeNull();
  });

  test('centres a single value', () => {
    expect(buildChartGeometry([0], frame)?.points).toEqual([{ x: 150, y: 112 }]);
  });

  test('has a zero line only when a value is negative', () => {
    expect(buildChartGeometry([3, 9], frame)?.zeroY).toBeNull();
    expect(buildChartGeometry([-3, -9], frame)?.zeroY).toBe(frame.inset);
  });

  test('does not extend the scale past a constant maximum rating', () => {
    expect(buildChartGeometry([10, 10], { ...frame, includesZero: false })?.ticks.map(({ value }) => value)).toEqual([
      9, 10,
    ]);
  });

  test('adds a moving average above 60 values', () => {
    expect(buildChartGeometry(Array(60).fill(1), frame)?.movingAveragePath).toBeNull();
    expect(buildChartGeometry(Array(61).fill(1), frame)?.movingAveragePath).toMatch(/^M50\.6 8L.*L292 8$/);
  });

  test('keeps every point inside the frame', () => {
    const property = fc.property(valuesArbitrary, fc.boolean(), (values, includesZero) =>
      buildChartGeometry(values, { ...frame, includesZero })!.points.every(
        ({ x, y }) => x >= 8 && x <= 292 && y >= 8 && y <= 112,
      ),
    );
    fc.assert(property, { seed: 7 });
  });

  test('maps the position of each point back to its index', () => {
    const property = fc.property(valuesArbitrary, (values) =>
      buildChartGeometry(values, frame)!.points.every(
        ({ x }, index) => findNearestIndex(x, values.length, frame) === index,
      ),
    );
    fc.assert(property, { seed: 7 });
  });

  test('clamps a position outside the frame', () => {
    expect([-50, 900].map((x) => findNearestIndex(x, 12, frame))).toEqual([0, 11]);
  });
});
