import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { darkTheme } from '../../config/theme';
import { addAlpha } from '../../utils/color';
import { Logo } from '../brand/Logo';
import { Wordmark } from '../brand/Wordmark';
import { Artwork } from './Artwork';
import { PosterChart } from './PosterChart';
import type { Highlight, PosterContent } from './posterContent';
import { createPosterStyles, POSTER_DESIGN_WIDTH, type PosterStyles } from './posterStyles';
import { PosterText } from './PosterText';

const { colors } = darkTheme;
const LOGO_SIZE = 18;
const WORDMARK_SIZE = 13;
const TRANSPARENT = addAlpha(colors.page, 0);
// A browser's capture tiles each gradient, which leaves a line at its edge unless both ends are transparent.
const TOP_SCRIM_COLORS = [TRANSPARENT, addAlpha(colors.page, 0.75), TRANSPARENT] as const;
const BODY_SCRIM_COLORS = [TRANSPARENT, addAlpha(colors.page, 0.6), colors.page, colors.page, TRANSPARENT] as const;
const BODY_SCRIM_LOCATIONS = [0, 0.25, 0.55, 0.95, 1] as const;

interface HighlightRowProps {
  highlight: Highlight;
  styles: PosterStyles;
}

function HighlightRow({ highlight: { fact, comparison, color }, styles }: HighlightRowProps): ReactElement {
  return (
    <View style={styles.highlight}>
      <View style={[styles.marker, { backgroundColor: colors[color] }]} />
      <PosterText style={styles.fact}>{fact}</PosterText>
      {comparison !== null && (
        <PosterText style={styles.label} color="rating">
          {comparison}
        </PosterText>
      )}
    </View>
  );
}

interface PosterProps {
  content: PosterContent;
  /** A square image. */
  photoUri: string | null;
  width: number;
}

export function Poster({ content, photoUri, width }: PosterProps): ReactElement {
  const { player, heading, badges, subtitles, figures, highlights, chartValues } = content;
  const scale = width / POSTER_DESIGN_WIDTH;
  const styles = createPosterStyles(scale, player.firstName);
  const hasPhoto = photoUri !== null;
  const badgeViews = badges.map((badge) => (
    <View key={badge} style={styles.badge}>
      <PosterText style={styles.label} color="onPrimary">
        {badge}
      </PosterText>
    </View>
  ));

  return (
    <View aria-hidden style={styles.poster}>
      <Artwork player={player} photoUri={photoUri} size={width} />
      {hasPhoto && <LinearGradient colors={TOP_SCRIM_COLORS} style={styles.topScrim} />}
      <View style={styles.header}>
        <PosterText style={styles.label}>{heading}</PosterText>
        <View style={styles.brand}>
          <Logo size={LOGO_SIZE * scale} color="onMedia" />
          <Wordmark size={WORDMARK_SIZE * scale} color="onMedia" />
        </View>
      </View>
      {!hasPhoto && <View style={styles.cornerBadges}>{badgeViews}</View>}
      <LinearGradient colors={BODY_SCRIM_COLORS} locations={BODY_SCRIM_LOCATIONS} style={styles.body}>
        {/* In the corner of a photo, the badges could cover a face. */}
        {hasPhoto && <View style={styles.inlineBadges}>{badgeViews}</View>}
        <View style={styles.headline}>
          <View style={styles.identity}>
            <PosterText style={styles.name}>{player.firstName}</PosterText>
            {subtitles.map((subtitle) => (
              <PosterText key={subtitle} style={styles.subtitle} color="text">
                {subtitle}
              </PosterText>
            ))}
          </View>
          <View style={styles.figures}>
            {figures.map(({ label, value, color }) => (
              <View key={label}>
                <PosterText style={styles.figure} color={color}>
                  {value}
                </PosterText>
                <PosterText style={styles.label} color="muted">
                  {label}
                </PosterText>
              </View>
            ))}
          </View>
        </View>
        {highlights.length > 0 && (
          <View style={styles.footer}>
            <View style={styles.highlights}>
              {highlights.map((highlight) => (
                <HighlightRow key={highlight.fact} highlight={highlight} styles={styles} />
              ))}
            </View>
            <PosterChart values={chartValues} scale={scale} />
          </View>
        )}
      </LinearGradient>
    </View>
  );
}
