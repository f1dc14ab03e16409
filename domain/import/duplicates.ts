import type { Game } from '../records';
import { groupItems } from '../utils/groupItems';
import type { ImportPreview } from './preview';
import { toLookupKey } from './text';
import type { ImportedGame } from './types';

type ComparableGame = Pick<Game, 'date' | 'opponent' | 'scoreFor' | 'scoreAgainst' | 'minutesPlayed' | 'points'>;

function getFixtureKey({ date, opponent }: ComparableGame): string {
  // A name made only of symbols has an empty lookup key.
  return `${date}/${toLookupKey(opponent) || opponent.replace(/\s/g, '')}`;
}

function hasSameScore(left: ComparableGame, right: ComparableGame): boolean {
  return left.scoreFor === right.scoreFor && left.scoreAgainst === right.scoreAgainst;
}

function hasSameFigures(left: ComparableGame, right: ComparableGame): boolean {
  return hasSameScore(left, right) && left.minutesPlayed === right.minutesPlayed && left.points === right.points;
}

/**
 * Returns the `games` that the player already has. Each existing game accounts for one row with its date and
 * opponent. Among several such rows it takes the most similar, and otherwise the first.
 */
function findDuplicates(games: readonly ImportedGame[], existingGames: readonly ComparableGame[]): Set<ImportedGame> {
  const unmatchedByKey: Map<string, ComparableGame[]> = groupItems(existingGames, getFixtureKey);

  const candidates = games.map((game) => ({ game, unmatchedGames: unmatchedByKey.get(getFixtureKey(game)) ?? [] }));
  const duplicates = new Set<ImportedGame>();
  for (const isMatch of [hasSameFigures, hasSameScore, () => true]) {
    for (const { game, unmatchedGames } of candidates) {
      const matchIndex = duplicates.has(game) ? -1 : unmatchedGames.findIndex((existing) => isMatch(game, existing));
      if (matchIndex < 0) continue;
      unmatchedGames.splice(matchIndex, 1);
      duplicates.add(game);
    }
  }
  return duplicates;
}

/** Moves the games that are among `existingGames`, one player's, to the skipped rows. */
export function skipDuplicates(preview: ImportPreview, existingGames: readonly ComparableGame[]): ImportPreview {
  const duplicates = findDuplicates(preview.games, existingGames);
  const duplicateRows = [...duplicates].map(({ line, opponent }) => ({
    line,
    reason: 'alreadyPresent' as const,
    value: opponent,
  }));
  return {
    ...preview,
    games: preview.games.filter((game) => !duplicates.has(game)),
    skipped: [...preview.skipped, ...duplicateRows].sort((left, right) => left.line - right.line),
  };
}
