import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ACTION_DEFINITIONS, type ActionType } from '../../../domain/games/actionTypes';
import type { TextVariant } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useActionCount } from '../../hooks/live/useGameFigures';
import { playHaptic } from '../../services/haptics';
import { addAlpha } from '../../utils/color';
import { AppText, Touchable } from '../ui';
import type { TouchableProps } from '../ui/Touchable';
import { usePressOnRelease } from '../ui/usePressOnRelease';
import { getActionColor } from './actionColors';
import { ActionWeight } from './ActionWeight';

const BORDER_ALPHA = 0.5;
const FLASH_OPACITY = 0.45;
const MIN_LABEL_SCALE = 0.8;

export type ButtonDensity = 'compact' | 'regular' | 'spacious';

const TEXT_SIZES: Record<ButtonDensity, { countVariant: TextVariant; maxFontScale: number; lineCount: number }> = {
  compact: { countVariant: 'figureMd', maxFontScale: 1, lineCount: 2 },
  regular: { countVariant: 'figureLg', maxFontScale: 1, lineCount: 3 },
  spacious: { countVariant: 'figureXl', maxFontScale: 1.25, lineCount: 3 },
};

interface CountButtonProps extends TouchableProps {
  gameId: string;
  type: ActionType;
  countVariant: TextVariant;
  background: ReactNode;
  children: ReactNode;
}

/** Subscribes to the count, so that a tap renders neither the button's label nor its animation hooks. */
function CountButton({
  gameId,
  type,
  countVariant,
  background,
  children,
  ...touchableProps
}: CountButtonProps): ReactElement {
  const { formatInteger } = useFormatters();
  const count = useActionCount(gameId, type);
  const countId = useId();
  return (
    // Phones read `accessibilityValue`, and browsers `aria-describedby`.
    <Touchable accessibilityValue={{ text: String(count) }} aria-describedby={countId} {...touchableProps}>
      {background}
      <AppText
        aria-hidden
        id={countId}
        variant={countVariant}
        color={count === 0 ? 'muted' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {formatInteger(count)}
      </AppText>
      {children}
    </Touchable>
  );
}

interface ActionButtonProps {
  gameId: string;
  type: ActionType;
  density: ButtonDensity;
  /** Returns whether the action was logged. */
  onLog: (type: ActionType) => boolean;
}

export function ActionButton({ gameId, type, density, onLog }: ActionButtonProps): ReactElement {
  const { t } = useTranslation('games');
  const { colors, durations } = useTheme();
  const styles = useStyles();
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  const label = t(`action.${type}`);
  const color = colors[getActionColor(type)];
  const isMistake = ACTION_DEFINITIONS[type].weight < 0;
  const { countVariant, maxFontScale, lineCount } = TEXT_SIZES[density];

  function logAction(): void {
    if (!onLog(type)) return;
    playHaptic('action');
    flashOpacity.set(FLASH_OPACITY);
    flashOpacity.set(withTiming(0, { duration: durations.flash }));
  }

  const releaseProps = usePressOnRelease(logAction);

  return (
    <CountButton
      gameId={gameId}
      type={type}
      countVariant={countVariant}
      summaryLabel={label}
      onPress={logAction}
      {...releaseProps}
      style={[styles.button, isMistake ? styles.mistake : { borderColor: addAlpha(color, BORDER_ALPHA) }]}
      pressedStyle={styles.pressed}
      background={<Animated.View style={[styles.flash, { backgroundColor: color }, flashStyle]} />}
    >
      <View aria-hidden style={styles.weight}>
        <ActionWeight type={type} variant="figureXs" />
      </View>
      <AppText
        variant="condensed"
        numberOfLines={lineCount}
        adjustsFontSizeToFit
        minimumFontScale={MIN_LABEL_SCALE}
        maxFontSizeMultiplier={maxFontScale}
        android_hyphenationFrequency="normal"
        style={density === 'compact' && styles.compactLabel}
      >
        {label}
      </AppText>
    </CountButton>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing, typography }) => ({
  button: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs + spacing.xxs,
    paddingLeft: spacing.xs + spacing.xxs,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: borders.thin,
    backgroundColor: colors.card,
    overflow: 'hidden',
    userSelect: 'none',
    touchAction: 'pinch-zoom',
  },
  mistake: { borderColor: colors.lineStrong, backgroundColor: colors.page },
  pressed: { backgroundColor: colors.fill },
  flash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  weight: { position: 'absolute', top: spacing.sm, right: spacing.xs + spacing.xxs },
  compactLabel: {
    fontSize: typography.caption.fontSize,
    lineHeight: typography.small.lineHeight,
    // Room for descenders, which this line height would clip, with no change to the layout.
    paddingBottom: spacing.xxs,
    marginBottom: -spacing.xxs,
  },
}));
