import type { Game } from '../records';
import type { Change } from '../sync/changes';
import { groupItems } from '../utils/groupItems';
import type { ImportedGame } from './types';

interface ImportTarget {
  readonly playerId: string;
  readonly importId: string;
  readonly now: number;
  readonly createId: () => string;
}

export function createImportChanges(
  games: readonly ImportedGame[],
  { playerId, importId, now, createId }: ImportTarget,
): Change[] {
  return games.map(({ line, points, openQuestionIds, ...fields }) => {
    if (openQuestionIds.length > 0) throw new Error(`The game at line=${line} has unanswered questions`);
    // Adding the line keeps the games of one date in the order of the sheet.
    const startedAt = now + line;
    return {
      entity: 'game',
      op: 'create',
      payload: { id: createId(), ...fields, playerId, importId, startedAt, status: 'finished' },
    };
  });
}

/** The games that remain of one import. */
export interface PastImport {
  readonly id: string;
  readonly playerId: string;
  readonly importedAt: number;
  readonly games: Game[];
}

/** Returns the latest import first. */
export function listPastImports(games: readonly Game[]): PastImport[] {
  return [...groupItems(games, (game) => game.importId)]
    .flatMap(([id, importedGames]) => {
      const [{ playerId, createdAt }] = importedGames;
      return id === null ? [] : { id, playerId, importedAt: createdAt, games: importedGames };
    })
    .sort((left, right) => right.importedAt - left.importedAt);
}

export function isEditedSinceImport(game: Game): boolean {
  return game.updatedAt > game.createdAt;
}
