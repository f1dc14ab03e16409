import type { ReactElement } from 'react';
import type { ColorName, IconSize } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: IconSize;
  /** Draws a disc behind the icon. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  size = 'lg',
  filled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.base, filled && styles.filled, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  filled: { backgroundColor: colors.fill },
}));
