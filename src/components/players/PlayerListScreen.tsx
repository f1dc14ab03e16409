import type { ReactElement, ReactNode } from 'react';
import type { Player } from '../../../domain/records';
import { RecordNotFound } from '../sync/RecordNotFound';
import { BackHeader, IconButton, Screen, type LabelledAction } from '../ui';

interface PlayerListScreenProps {
  player: Player | undefined;
  getTitle: (name: string) => string;
  addAction: LabelledAction;
  children: ReactNode;
}

/** The frame of a pushed screen that lists one player's records. */
export function PlayerListScreen({ player, getTitle, addAction, children }: PlayerListScreenProps): ReactElement {
  if (!player) return <RecordNotFound entity="player" />;
  const addButton = <IconButton icon="add" color="primary" {...addAction} />;
  return (
    <Screen scroll={false} header={<BackHeader title={getTitle(player.firstName)} right={addButton} />}>
      {children}
    </Screen>
  );
}
