import { findPersonalBests } from '../../../domain/progress/bests';
import { findMilestoneEntry, findMilestones } from '../../../domain/progress/milestones';
import type { JournalEntry } from '../../../domain/records';
import { buildGameHistory, createPointsFields, repeatFields } from '../../support/data/gameHistory';

function findPointsMilestones(pointsByGame: number[]) {
  return findMilestones(buildGameHistory(pointsByGame.map(createPointsFields)));
}

describe('milestones', () => {
  test('a player with no games has none', () => {
    expect(findMilestones([])).toEqual([]);
  });

  test('the first goal belongs to the earliest date, whenever that game was entered', () => {
    const games = buildGameHistory([{ totals: { goal: 1 } }, { date: '2024-03-02', totals: { goal: 1 } }]);
    expect(findMilestones(games)).toMatchObject([{ kind: 'firstGoal', game: { date: '2024-03-02' } }]);
  });

  test('every game with at least three goals is a hat-trick', () => {
    const games = buildGameHistory([3, 2, 4].map((goal) => ({ totals: { goal } })));
    const hatTricks = findMilestones(games).filter(({ kind }) => kind === 'hatTrick');
    expect(hatTricks).toMatchObject([{ goalCount: 4 }, { goalCount: 3 }]);
  });

  test('the 10th game and every 50th are milestones', () => {
    expect(findMilestones(buildGameHistory(repeatFields(120)))).toMatchObject([
      { gameCount: 100 },
      { gameCount: 50 },
      { gameCount: 10 },
    ]);
  });

  test('a Points best states the previous one and whether it is current', () => {
    expect(findPointsMilestones([5, 9, 7, 12, 12, 15])).toMatchObject([
      { game: { points: 15 }, previousPoints: 12, isCurrentBest: true },
      { game: { points: 12 }, previousPoints: 9, isCurrentBest: false },
    ]);
  });

  test('the first three games set no Points best', () => {
    expect(findPointsMilestones([1, 2, 3])).toEqual([]);
  });

  test('a Points best is never zero or negative', () => {
    expect(findPointsMilestones([-9, -8, -7, -1, 0])).toEqual([]);
  });
});

describe('personal bests', () => {
  test('a tie goes to the earlier game', () => {
    const games = buildGameHistory([{ opponent: 'Earlier' }, { opponent: 'Later' }]);
    expect(findPersonalBests(games)).toMatchObject([{ metric: 'points', value: 4, game: { opponent: 'Earlier' } }]);
  });

  test('negative Points and mistakes are never bests', () => {
    expect(findPersonalBests(buildGameHistory([-3, -1].map(createPointsFields)))).toEqual([]);
  });
});

describe('the journal entry of a milestone', () => {
  const draft = { title: 'First goal', note: 'Maya scored against Oakfield.' };

  function createEntry(title: string, note: string) {
    return { title, note, category: 'milestone' } as JournalEntry;
  }

  test('is found after its note is rewritten', () => {
    const entry = createEntry('First goal', 'Left foot, top corner.');
    expect(findMilestoneEntry(draft, [entry])).toBe(entry);
  });

  test('is found after its title is edited and its note extended', () => {
    const entry = createEntry('She scored!', 'Maya scored against Oakfield. Left foot.');
    expect(findMilestoneEntry(draft, [entry])).toBe(entry);
  });

  test('is not an unrelated Milestone entry of that date', () => {
    expect(findMilestoneEntry(draft, [createEntry('First game as captain', '')])).toBeUndefined();
  });
});
