import type { ActionType } from '../games/actionTypes';
import type { Praise } from '../progress/praise';
import type { Game, Player } from '../records';
import type { Tally } from '../games/tally';

export const DISCLOSURE_OPTIONS = ['names', 'score', 'ratings', 'mistakes'] as const;

/** Which private details a shared image or book includes. */
export type Disclosure = Readonly<Record<(typeof DISCLOSURE_OPTIONS)[number], boolean>>;

export const DEFAULT_DISCLOSURE: Disclosure = { names: false, score: false, ratings: false, mistakes: false };

const MISTAKE_TYPES: ReadonlySet<string> = new Set<ActionType>([
  'shotOffTarget',
  'passLost',
  'dribbleLost',
  'errorLeadingToGoal',
]);

function removeMistakes(tally: Tally): Tally {
  return Object.fromEntries(Object.entries(tally).filter(([type]) => !MISTAKE_TYPES.has(type)));
}

export function redactPlayer(player: Player, disclosure: Disclosure): Player {
  return disclosure.names ? player : { ...player, teamName: null };
}

/** `points` keeps its true value, so that totals stay true. Display it through `redactPoints`. */
export function redactGame(game: Game, disclosure: Disclosure): Game {
  return {
    ...game,
    opponent: disclosure.names ? game.opponent : '',
    scoreFor: disclosure.score ? game.scoreFor : null,
    scoreAgainst: disclosure.score ? game.scoreAgainst : null,
    rating: disclosure.ratings ? game.rating : null,
    tally: disclosure.mistakes ? game.tally : removeMistakes(game.tally),
  };
}

/** Only mistakes make Points negative, so a negative figure is withheld with them. */
export function redactPoints(points: number | null, disclosure: Disclosure): number | null {
  return points !== null && points < 0 && !disclosure.mistakes ? null : points;
}

/** "12 of 15 passes completed" discloses three lost passes. */
export function redactPraise(praiseItems: readonly Praise[], disclosure: Disclosure): readonly Praise[] {
  return disclosure.mistakes ? praiseItems : praiseItems.map((praise) => ({ ...praise, attemptCount: null }));
}
