import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Without it the chip is a static badge. */
  onPress?: () => void;
  /** When defined, the chip is a checkbox and not a button. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, color = 'text', onPress, selected, disabled }: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = selected ? 'onPrimary' : color;
  const iconName = selected ? 'checkmark' : icon;
  const pill = (
    <View style={[styles.pill, onPress && styles.pressablePill, selected && styles.selectedPill]}>
      {iconName && <Icon name={iconName} size={onPress ? 'sm' : 'xs'} color={contentColor} />}
      <AppText variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return pill;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radii.full },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  pressablePill: { paddingHorizontal: spacing.smd, paddingVertical: spacing.sm },
  selectedPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
