import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../domain/utils/time';
import { createStyles } from '../../hooks/createStyles';
import { useSyncedAt } from '../../hooks/data/useConfirmed';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRefresh, useSyncStatus } from '../../hooks/data/useSyncStatus';
import { AppText, Button, Card, Icon, Row } from '../ui';
import { SYNC_STATUS_APPEARANCES } from './statusAppearance';

interface SyncSummaryCardProps {
  waitingChangeCount: number;
}

export function SyncSummaryCard({ waitingChangeCount }: SyncSummaryCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const syncedAt = useSyncedAt();
  const refresh = useRefresh();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { kind, label } = useSyncStatus();
  const { icon, color } = SYNC_STATUS_APPEARANCES[kind];
  const onlineLabel =
    waitingChangeCount === 0 ? t('screen.upToDate') : t('screen.sending', { count: waitingChangeCount });

  async function syncNow(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <Card style={styles.card}>
      <Row gap="smd">
        <Icon name={icon} size="xl" color={kind === 'saved' ? 'primary' : color} />
        <View role="status" style={styles.heading}>
          <AppText variant="heading">{kind === 'saved' ? onlineLabel : label}</AppText>
          <AppText variant="caption" color="muted">
            {syncedAt === null
              ? t('screen.neverSynced')
              : t('screen.lastSynced', { time: formatRelativeTime(syncedAt, Math.max(now, syncedAt)) })}
          </AppText>
        </View>
      </Row>
      <AppText color="muted">{t(`explanation.${kind}`)}</AppText>
      <Button
        variant="secondary"
        icon="sync-outline"
        label={t('screen.syncNow')}
        loading={isRefreshing}
        onPress={syncNow}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.smd }, heading: { flex: 1 } }));
