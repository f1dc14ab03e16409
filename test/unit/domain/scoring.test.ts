import { calculatePoints } from '../../../domain/games/points';
import { buildScorecard } from '../../../domain/games/scorecard';
import { buildGameHistory, type GameFields } from '../../support/data/gameHistory';

function buildScorecardOf(...gameFields: GameFields[]) {
  return buildScorecard(buildGameHistory(gameFields));
}

describe('Points', () => {
  test.each([
    ['goal', 10],
    ['assist', 6],
    ['shotOnTarget', 3],
    ['shotOffTarget', 1],
    ['keyPass', 3],
    ['passCompleted', 1],
    ['passLost', -1],
    ['dribbleWon', 2],
    ['dribbleLost', -1],
    ['tackleWon', 3],
    ['interception', 2],
    ['clearance', 1],
    ['errorLeadingToGoal', -5],
    ['save', 0],
  ])('%s is worth %i', (type, expectedPoints) => {
    expect(calculatePoints({ [type]: 1 }, 0)).toBe(expectedPoints);
  });

  test.each([
    [0, 0],
    [14, 0],
    [15, 1],
    [60, 4],
    [150, 10],
  ])('%i minutes are worth %i', (minutesPlayed, expectedPoints) => {
    expect(calculatePoints({}, minutesPlayed)).toBe(expectedPoints);
  });
});

describe('scorecard', () => {
  test('the average rating ignores games with no rating', () => {
    expect(buildScorecardOf({ rating: 8 }, { rating: null }, { rating: 7 }).averageRating).toBe(7.5);
  });

  test('minute Points are rounded down game by game', () => {
    expect(buildScorecardOf({ minutesPlayed: 25 }, { minutesPlayed: 25 })).toMatchObject({
      minutesPlayed: 50,
      minutePoints: 2,
    });
  });

  test('a goal counts as a shot on target', () => {
    expect(buildScorecardOf({ totals: { goal: 1, shotOnTarget: 2, shotOffTarget: 1 } }).shooting.ratio).toBe(0.75);
  });

  test('an assist and a key pass count as completed passes', () => {
    const { passing } = buildScorecardOf({ totals: { assist: 1, keyPass: 1, passCompleted: 2, passLost: 1 } });
    expect(passing).toEqual({ successCount: 4, attemptCount: 5, ratio: 0.8 });
  });

  test('saves enter no category', () => {
    const { categories } = buildScorecardOf({ totals: { save: 4 } });
    expect(Object.values(categories).map((total) => total.actionCount)).toEqual([0, 0, 0, 0]);
  });

  test('no games give no averages and no ratios', () => {
    expect(buildScorecardOf()).toMatchObject({ averagePoints: null, averageRating: null, dribbling: { ratio: null } });
  });
});
