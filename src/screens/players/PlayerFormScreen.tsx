import { useState, type ReactElement } from 'react';
import { PlayerForm } from '../../components/players/PlayerForm';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerFormScreen({ route }: ScreenProps<'PlayerForm'>): ReactElement {
  const playerId = route.params?.playerId;
  const currentPlayer = useRecord('player', playerId);
  // The form edits the player as first loaded, and stays rendered while it closes after a delete.
  const [initialPlayer, setInitialPlayer] = useState(currentPlayer);
  if (currentPlayer && currentPlayer.id !== initialPlayer?.id) setInitialPlayer(currentPlayer);

  if (!playerId) return <PlayerForm />;
  return initialPlayer?.id === playerId ? (
    <PlayerForm key={playerId} player={initialPlayer} />
  ) : (
    <RecordNotFound entity="player" />
  );
}
