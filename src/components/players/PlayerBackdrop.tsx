import type { ReactElement } from 'react';
import type { Player } from '../../../domain/records';
import { HeroBackdrop } from '../ui';

interface PlayerBackdropProps {
  player: Player;
  height?: number;
}

/** The player's photo or gradient, for `Screen`'s `backdrop`. */
export function PlayerBackdrop({ player, height }: PlayerBackdropProps): ReactElement {
  return <HeroBackdrop seed={player.id} height={height} />;
}
