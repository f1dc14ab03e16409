import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { InlineAction } from './InlineAction';
import type { LabelledAction } from './types';

interface SectionLabelProps {
  label: string;
  color?: ColorName;
  action?: LabelledAction;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, color = 'muted', action, right, style }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, action && styles.rowWithAction, style]}>
      <AppText role="heading" aria-level={2} variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {right}
      {action && <InlineAction {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  // Offsets the height of the action's touch target.
  rowWithAction: { marginVertical: -spacing.sm },
}));
