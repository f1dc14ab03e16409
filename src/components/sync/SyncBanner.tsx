import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { Icon, Touchable } from '../ui';
import { SyncStatusLine } from './SyncStatusLine';

export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { kind, label } = useSyncStatus();
  if (kind === 'saved') return null;

  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('SyncStatus')} style={styles.banner}>
      <SyncStatusLine />
      <Icon name="chevron-forward" size="sm" color="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: borders.thin,
    borderTopColor: colors.line,
    backgroundColor: colors.fill,
  },
}));
