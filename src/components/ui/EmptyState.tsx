import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './types';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: LabelledAction;
  role?: 'alert';
  /** Further actions, below the main one. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, role, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} style={styles.container}>
      <Icon name={icon} size="xxl" color="muted" />
      <AppText role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  message: { maxWidth: sizes.dialog },
  action: { marginTop: spacing.smd, paddingHorizontal: spacing.lg },
}));
