import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import type { FieldProps } from './types';

interface FieldFrameProps extends FieldProps {
  /** Shown at the right of the label, such as a character counter. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and the hint or error below it. */
export function FieldFrame({ label, hint, error, accessory, style, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      <Row>
        <AppText variant="caption" color="muted" style={styles.text}>
          {label}
        </AppText>
        {accessory}
      </Row>
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size="sm" color="error" />
          <AppText variant="caption" color="error" style={styles.text}>
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { gap: spacing.xs },
  text: { flex: 1 },
}));
