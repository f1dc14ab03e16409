import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { Touchable, type TouchableProps } from './Touchable';

/** A full-width pressable row in a card or sheet. */
export function MenuRow(props: Omit<TouchableProps, 'style' | 'pressedStyle'>): ReactElement {
  const styles = useStyles();
  return <Touchable style={styles.row} pressedStyle={styles.pressed} {...props} />;
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
}));
