import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { getSpaceKeyProps } from './spaceKey';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  /**
   * Replaces `aria-label` on a control with several texts. Phones read it, then the hint. A browser has no hints, and
   * its voice control matches the visible text, so there the control is named by its content.
   */
  summaryLabel?: string;
}

/** The base of every control: a role, the minimum target size, and pressed, disabled and keyboard-focus states. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  style,
  pressedStyle,
  summaryLabel,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={Platform.OS === 'web' ? undefined : summaryLabel}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && styles.disabled,
      ]}
      {...getSpaceKeyProps(role, disabled ? undefined : onPress)}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ borders, colors, opacity, sizes }) => ({
  base: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The platform draws the ring on keyboard focus. It is inset so that lists and cards do not clip it.
    outlineColor: colors.primary,
    outlineOffset: -borders.thick,
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
