import { useTranslation } from 'react-i18next';
import { describePlayer } from '../../utils/playerText';
import { usePlayers } from '../data/useRecords';

interface PlayerOption {
  readonly value: string;
  readonly label: string;
  readonly description: string;
}

/** Returns the options of a form's player field. */
export function usePlayerOptions(): PlayerOption[] {
  const { t } = useTranslation('players');
  return usePlayers().map((player) => ({
    value: player.id,
    label: player.firstName,
    description: describePlayer(t, player),
  }));
}

/**
 * Returns the value with which a player field opens: `requestedId`, or the only player's id. Among several players
 * it is an empty string, so that nothing is saved for the wrong child. It is undefined when there is no player.
 */
export function useInitialPlayerId(requestedId: string | undefined): string | undefined {
  const players = usePlayers();
  if (players.some((player) => player.id === requestedId)) return requestedId;
  return players.length > 1 ? '' : players[0]?.id;
}
