import { compareNewestFirst } from '../ordering';
import type { Game, JournalEntry } from '../records';
import { MIN_COMPARISON_GAME_COUNT } from './bests';
import { countMetricActions } from './metrics';

const HAT_TRICK_GOAL_COUNT = 3;
const FIRST_GAME_COUNT_MILESTONE = 10;
const GAME_COUNT_MILESTONE_INTERVAL = 50;

export type Milestone = { readonly game: Game } & (
  | { readonly kind: 'firstGoal' | 'firstAssist' }
  | { readonly kind: 'hatTrick'; readonly goalCount: number }
  | { readonly kind: 'gameCount'; readonly gameCount: number }
  | { readonly kind: 'mostPoints'; readonly previousPoints: number; readonly isCurrentBest: boolean }
);

function findFirstActions(chronologicalGames: readonly Game[]): Milestone[] {
  const goalGame = chronologicalGames.find((game) => countMetricActions(game, 'goals') > 0);
  const assistGame = chronologicalGames.find((game) => countMetricActions(game, 'assists') > 0);
  const milestones: Milestone[] = [];
  if (goalGame) milestones.push({ kind: 'firstGoal', game: goalGame });
  if (assistGame) milestones.push({ kind: 'firstAssist', game: assistGame });
  return milestones;
}

function findHatTricks(games: readonly Game[]): Milestone[] {
  return games
    .filter((game) => countMetricActions(game, 'goals') >= HAT_TRICK_GOAL_COUNT)
    .map((game) => ({ kind: 'hatTrick', game, goalCount: countMetricActions(game, 'goals') }));
}

function findGameCounts(chronologicalGames: readonly Game[]): Milestone[] {
  return chronologicalGames.flatMap((game, index): Milestone[] => {
    const gameCount = index + 1;
    const isMilestone = gameCount === FIRST_GAME_COUNT_MILESTONE || gameCount % GAME_COUNT_MILESTONE_INTERVAL === 0;
    return isMilestone ? [{ kind: 'gameCount', game, gameCount }] : [];
  });
}

function findPointsBests(chronologicalGames: readonly Game[]): Milestone[] {
  const maxPoints = chronologicalGames.reduce((max, game) => Math.max(max, game.points), -Infinity);
  const milestones: Milestone[] = [];
  let previousPoints = -Infinity;
  for (const [index, game] of chronologicalGames.entries()) {
    if (index >= MIN_COMPARISON_GAME_COUNT && game.points > Math.max(previousPoints, 0)) {
      milestones.push({ kind: 'mostPoints', game, previousPoints, isCurrentBest: game.points === maxPoints });
    }
    previousPoints = Math.max(previousPoints, game.points);
  }
  return milestones;
}

/** `games` holds all of one player's finished games. Both it and the result are newest first. */
export function findMilestones(games: readonly Game[]): Milestone[] {
  const chronologicalGames = [...games].reverse();
  return [
    ...findFirstActions(chronologicalGames),
    ...findHatTricks(chronologicalGames),
    ...findPointsBests(chronologicalGames),
    ...findGameCounts(chronologicalGames),
  ].sort((left, right) => compareNewestFirst(left.game, right.game));
}

/** Returns the entry among `dayEntries` that was made from `draft`: it still has the drafted title or the drafted note. */
export function findMilestoneEntry(
  draft: Pick<JournalEntry, 'title' | 'note'>,
  dayEntries: readonly JournalEntry[],
): JournalEntry | undefined {
  return dayEntries.find((entry) => entry.title === draft.title || entry.note.includes(draft.note));
}
