import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Player } from '../../../domain/records';
import { MediaImage } from '../media/MediaImage';
import { HeroBackdrop } from '../ui';

interface PlayerBackdropProps {
  player: Player;
}

/** The player's photo or gradient, for `Screen`'s `backdrop`. */
export function PlayerBackdrop({ player }: PlayerBackdropProps): ReactElement {
  return (
    <HeroBackdrop seed={player.id}>
      {player.photoMediaId !== null && (
        <MediaImage mediaId={player.photoMediaId} fallback={null} style={StyleSheet.absoluteFill} />
      )}
    </HeroBackdrop>
  );
}
