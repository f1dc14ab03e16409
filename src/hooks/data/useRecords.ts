import { isUnplayedMatchGame } from '../../../domain/games/gameStatus';
import {
  isActiveRecord,
  SETTINGS_ID,
  type Game,
  type JournalEntry,
  type Match,
  type MediaItem,
  type Player,
  type RecordEntity,
  type RecordOf,
  type Settings,
} from '../../../domain/records';
import { DEFAULT_SETTINGS } from '../../../domain/sync/applyOperation';
import { useReplicaSelector } from './useReplicaSelector';

// Every hook here includes unsent changes. Lists are newest first, except players, which are in order of creation.

/** Returns undefined when the record is unknown or deleted. */
export function useRecord<Entity extends RecordEntity>(
  entity: Entity,
  id: string | null | undefined,
): RecordOf<Entity> | undefined {
  const record = useReplicaSelector((view) => (id ? view.getRecord(id) : undefined));
  return isActiveRecord(record, entity) ? record : undefined;
}

export function usePlayers(): readonly Player[] {
  return useReplicaSelector((view) => view.players.getAll());
}

export function useLiveGames(): readonly Game[] {
  return useReplicaSelector((view) => view.liveGames.getAll());
}

/** Returns the finished games that count in figures: every player's unless `playerId` is given. */
export function useFinishedGames(playerId?: string | null): readonly Game[] {
  const games = useReplicaSelector((view) => view.finishedGames.getAll());
  return games.filter((game) => (!playerId || game.playerId === playerId) && !isUnplayedMatchGame(game));
}

export function useMatches(): readonly Match[] {
  return useReplicaSelector((view) => view.matches.getAll());
}

export function useEntries(): readonly JournalEntry[] {
  return useReplicaSelector((view) => view.entries.getAll());
}

export function useMediaItems(): readonly MediaItem[] {
  return useReplicaSelector((view) => view.mediaItems.getAll());
}

export function useSettings(): Settings {
  return useRecord('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS;
}
