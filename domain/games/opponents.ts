import type { Game } from '../records';
import { toSearchKey } from '../utils/text';

/** Opponent names, keyed by their search form, most recently played first. */
type OpponentIndex = ReadonlyMap<string, string>;

/** `games` is newest first, so the latest spelling of a name is kept. */
export function createOpponentIndex(games: readonly Pick<Game, 'opponent'>[]): OpponentIndex {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(games.map((game) => game.opponent))) {
    const key = toSearchKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return namesByKey;
}

/** Returns the names that contain `typedText`, ignoring case, accents and apostrophes. */
export function suggestOpponents(index: OpponentIndex, typedText: string, maxCount: number): string[] {
  const typedKey = toSearchKey(typedText);
  return [...index]
    .filter(([key]) => key.includes(typedKey))
    .slice(0, maxCount)
    .map(([, name]) => name);
}
