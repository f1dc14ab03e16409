import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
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
    <View style={[styles.row, style]}>
      <AppText role="heading" aria-level={2} variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {right}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color="primary" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  action: { justifyContent: 'center' },
}));
