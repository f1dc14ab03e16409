import { useState, type ReactElement } from 'react';
import { FixtureEnded } from '../../components/live/FixtureEnded';
import { LiveLog } from '../../components/live/LiveLog';
import { useFixtureOutline } from '../../hooks/live/useLiveFixture';
import type { ScreenProps } from '../../types/navigation';

export function LiveLogScreen({ route: { params } }: ScreenProps<'LiveLog' | 'LiveMatch'>): ReactElement {
  const requestedId = 'gameId' in params ? params.gameId : params.matchId;
  const fixture = useFixtureOutline(requestedId);
  const [selectedPlayerId, setSelectedPlayerId] = useState('playerId' in params ? params.playerId : undefined);

  const lineup = fixture?.lineup ?? [];
  const player =
    lineup.find(({ playerId }) => playerId === selectedPlayerId) ??
    lineup.find(({ gameId }) => gameId === requestedId) ??
    lineup.find(({ isOnBench }) => !isOnBench) ??
    lineup[0];
  if (!fixture || !player) return <FixtureEnded fixtureId={requestedId} />;

  // The default is stored, so that a substitution on another device cannot redirect the next tap.
  if (player.playerId !== selectedPlayerId) setSelectedPlayerId(player.playerId);
  return <LiveLog key={fixture.id} fixture={fixture} player={player} onSelectPlayer={setSelectedPlayerId} />;
}
