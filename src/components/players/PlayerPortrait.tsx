import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Player } from '../../../domain/records';
import type { TextVariant } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { getPlayerMonogram } from '../../utils/playerText';
import { MediaImage } from '../media/MediaImage';
import { AppText, HueGradient } from '../ui';

type PortraitShape = 'disc' | 'poster';

const SIZES: Record<PortraitShape, { width: number; height: number; textVariant: TextVariant }> = {
  disc: { width: 72, height: 72, textVariant: 'figureXl' },
  poster: { width: 84, height: 126, textVariant: 'figureXxl' },
};

interface PlayerPortraitProps {
  player: Player;
  /** `poster` is a 2:3 rectangle. */
  shape: PortraitShape;
}

/** Decorative: the player's name is always beside it. */
export function PlayerPortrait({ player, shape }: PlayerPortraitProps): ReactElement {
  const styles = useStyles();
  const { width, height, textVariant } = SIZES[shape];
  return (
    <View aria-hidden style={[shape === 'poster' ? styles.poster : styles.disc, { width, height }]}>
      <HueGradient seed={player.id} style={styles.gradient}>
        <AppText variant={textVariant} color="onMedia" allowFontScaling={false}>
          {getPlayerMonogram(player)}
        </AppText>
      </HueGradient>
      {player.photoMediaId !== null && (
        <MediaImage mediaId={player.photoMediaId} fallback={null} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, radii }) => ({
  poster: { borderRadius: radii.picture, overflow: 'hidden' },
  disc: { borderRadius: radii.full, borderWidth: borders.thin, borderColor: colors.lineStrong, overflow: 'hidden' },
  gradient: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
