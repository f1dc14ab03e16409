import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { calculateNameScale, POSTER_PIXEL_WIDTH } from '../../config/shareArtwork';
import { darkTheme } from '../../config/theme';

/** The width for which the sizes below are given. */
export const POSTER_DESIGN_WIDTH = 360;
const ASPECT = { width: 4, height: 5 };
export const POSTER_ASPECT_RATIO = ASPECT.width / ASPECT.height;

const FONT_SIZES = { label: 10, subtitle: 13, highlight: 14, figure: 40, name: 60 };
const LINE_HEIGHT_RATIO = 1.2;
/** At this height, the scrim of the body is opaque where the artwork ends. */
const MIN_BODY_HEIGHT = 204;

const { borders, colors, fonts, radii, spacing } = darkTheme;

type ViewName =
  | 'poster'
  | 'topScrim'
  | 'header'
  | 'brand'
  | 'body'
  | 'cornerBadges'
  | 'inlineBadges'
  | 'badge'
  | 'headline'
  | 'identity'
  | 'figures'
  | 'footer'
  | 'highlights'
  | 'highlight'
  | 'marker';

export type PosterStyles = Record<ViewName, ViewStyle> &
  Record<'label' | 'name' | 'subtitle' | 'figure' | 'fact', TextStyle>;

/** Returns the layout width nearest to `POSTER_PIXEL_WIDTH` at which the width and height are both integers. */
export function calculateCaptureWidth(pixelRatio: number): number {
  return Math.round(POSTER_PIXEL_WIDTH / pixelRatio / ASPECT.width) * ASPECT.width;
}

/** Every size is multiplied by `scale`, so that the preview and the exported image have the same layout. */
export function createPosterStyles(scale: number, playerName: string): PosterStyles {
  function createTextStyle(fontFamily: string, fontSize: number): TextStyle {
    return { fontFamily, fontSize: fontSize * scale, lineHeight: fontSize * scale * LINE_HEIGHT_RATIO };
  }

  function createRowStyle(gap: number): ViewStyle {
    return { flexDirection: 'row', alignItems: 'center', gap: gap * scale };
  }

  const width = POSTER_DESIGN_WIDTH * scale;
  const padding = spacing.lg * scale;
  return StyleSheet.create({
    poster: { width, height: width / POSTER_ASPECT_RATIO, overflow: 'hidden', backgroundColor: colors.page },
    // Only its lower half is inside the poster.
    topScrim: { position: 'absolute', top: -padding * 4, width, height: padding * 8 },
    header: {
      ...createRowStyle(spacing.sm),
      position: 'absolute',
      width,
      justifyContent: 'space-between',
      padding,
      paddingTop: spacing.md * scale,
    },
    brand: createRowStyle(spacing.xs),
    body: {
      position: 'absolute',
      bottom: 0,
      width,
      minHeight: MIN_BODY_HEIGHT * scale,
      justifyContent: 'flex-end',
      padding,
      paddingTop: padding * 2,
    },
    inlineBadges: { ...createRowStyle(spacing.xs), flexWrap: 'wrap' },
    cornerBadges: {
      position: 'absolute',
      top: padding * 2,
      left: padding,
      alignItems: 'flex-start',
      gap: spacing.xs * scale,
    },
    badge: {
      paddingHorizontal: spacing.sm * scale,
      paddingVertical: spacing.xs * scale,
      borderRadius: radii.picture * scale,
      backgroundColor: colors.rating,
    },
    // The figures go beside a short name, which leaves more of a photo uncovered.
    headline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      columnGap: padding,
    },
    identity: { maxWidth: '100%' },
    figures: { ...createRowStyle(spacing.lg), alignItems: 'flex-start', marginTop: spacing.xs * scale },
    footer: {
      ...createRowStyle(spacing.smd),
      marginTop: spacing.smd * scale,
      paddingTop: spacing.smd * scale,
      borderTopWidth: borders.thin * scale,
      borderTopColor: colors.lineStrong,
    },
    highlights: { flex: 1, gap: spacing.xs * scale },
    highlight: createRowStyle(spacing.sm),
    marker: { width: borders.accent * scale, height: FONT_SIZES.highlight * scale },
    label: { ...createTextStyle(fonts.semibold, FONT_SIZES.label), letterSpacing: scale, textTransform: 'uppercase' },
    name: createTextStyle(fonts.condensed, FONT_SIZES.name * calculateNameScale(playerName)),
    subtitle: createTextStyle(fonts.regular, FONT_SIZES.subtitle),
    figure: createTextStyle(fonts.condensed, FONT_SIZES.figure),
    fact: { ...createTextStyle(fonts.semibold, FONT_SIZES.highlight), flex: 1 },
  });
}
