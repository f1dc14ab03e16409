import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFollowing } from '../../hooks/live/useFollowing';
import type { FixtureOutline, LineupPlayer } from '../../hooks/live/useLiveFixture';
import { Screen } from '../ui';
import { ActionGrid } from './ActionGrid';
import { ClockBar } from './ClockBar';
import { FollowPanel } from './FollowPanel';
import { LiveHeader } from './LiveHeader';
import { PlayerStrip } from './PlayerStrip';
import { UndoBar } from './UndoBar';
import { UndoNotice, type UndoneAction } from './UndoNotice';

interface LiveLogProps {
  fixture: FixtureOutline;
  /** The player who receives the next action. */
  player: LineupPlayer;
  onSelectPlayer: (playerId: string) => void;
}

export function LiveLog({ fixture, player, onSelectPlayer }: LiveLogProps): ReactElement {
  const { isFollowing, takeOver } = useFollowing(fixture.id);
  const [undoneAction, setUndoneAction] = useState<UndoneAction | null>(null);
  // Releasing the wake lock rejects when the system never granted it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen scroll={false}>
      <View>
        <LiveHeader fixture={fixture} playerId={player.playerId} />
        <UndoNotice action={undoneAction} onDismiss={() => setUndoneAction(null)} />
      </View>
      <ClockBar fixture={fixture} player={player} hasControls={!isFollowing} />
      {fixture.isMatch && (
        <PlayerStrip
          fixture={fixture}
          selectedPlayerId={player.playerId}
          onSelect={onSelectPlayer}
          canSubstitute={!isFollowing}
        />
      )}
      {isFollowing ? (
        <FollowPanel fixture={fixture} gameId={player.gameId} onTakeOver={takeOver} />
      ) : (
        <>
          <ActionGrid fixtureId={fixture.id} player={player} />
          <UndoBar fixture={fixture} onUndo={(label) => setUndoneAction({ label })} />
        </>
      )}
    </Screen>
  );
}
