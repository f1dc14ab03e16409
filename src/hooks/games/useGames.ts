import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import type { Game } from '../../../domain/records';
import { useLiveGames, useRecord } from '../data/useRecords';
import { useReplicaSelector } from '../data/useReplicaSelector';

/** Returns live and finished games together, newest first: every player's unless `playerId` is given. */
export function useGames(playerId?: string | null): readonly Game[] {
  const finishedGames = useReplicaSelector((view) => view.finishedGames.getAll());
  const liveGames = useLiveGames();
  const games = liveGames.length === 0 ? finishedGames : [...liveGames, ...finishedGames].sort(compareNewestFirst);
  return playerId ? games.filter((game) => game.playerId === playerId) : games;
}

/** Returns the other players' games in the match of `game`. */
export function useTeammateGames({ id, matchId }: Game): readonly Game[] {
  const games = useGames();
  return matchId === null ? [] : games.filter((game) => game.matchId === matchId && game.id !== id);
}

/** Returns "Maya v Oakfield", or the opponent alone while the player has not been pulled. */
export function useGameTitle({ playerId, opponent }: Game): string {
  const { t } = useTranslation('games');
  const player = useRecord('player', playerId);
  return player ? t('versus', { name: player.firstName, opponent }) : opponent;
}
