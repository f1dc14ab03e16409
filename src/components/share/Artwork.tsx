import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Player } from '../../../domain/records';
import { ARTWORK } from '../../config/shareArtwork';
import { darkTheme } from '../../config/theme';
import { getPlayerMonogram } from '../../utils/playerText';
import { HueGradient } from '../ui';
import { PosterText } from './PosterText';

const { colors, fonts } = darkTheme;

function createMonogramStyle(scale: number): TextStyle {
  const { left, top, boxSize, fontSize } = ARTWORK.monogram;
  return {
    position: 'absolute',
    left: left * scale,
    top: top * scale,
    width: boxSize * scale,
    lineHeight: boxSize * scale,
    fontSize: fontSize * scale,
    fontFamily: fonts.condensed,
    textAlign: 'center',
  };
}

interface ArtworkProps {
  player: Player;
  /** A square image, shown in place of the drawing. */
  photoUri: string | null;
  size: number;
}

export function Artwork({ player, photoUri, size }: ArtworkProps): ReactElement {
  const square = { width: size, height: size };
  if (photoUri !== null) return <Image source={photoUri} cachePolicy="none" accessibilityLabel="" style={square} />;

  return (
    <HueGradient seed={player.id} style={square}>
      <Svg {...square} viewBox={`0 0 ${ARTWORK.size} ${ARTWORK.size}`}>
        <G transform={ARTWORK.transform}>
          <Path d={ARTWORK.stripesPath} fill={colors.onMedia} fillOpacity={ARTWORK.stripesOpacity} />
          <Path
            d={ARTWORK.markingsPath}
            fill="none"
            stroke={colors.onMedia}
            strokeWidth={ARTWORK.markingsWidth}
            strokeOpacity={ARTWORK.markingsOpacity}
          />
        </G>
      </Svg>
      <PosterText style={createMonogramStyle(size / ARTWORK.size)}>{getPlayerMonogram(player)}</PosterText>
    </HueGradient>
  );
}
