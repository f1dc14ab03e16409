import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText, SectionLabel } from '../ui';

interface TransferSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function TransferSection({ title, hint, children }: TransferSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel label={title} />
      {hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
}));
