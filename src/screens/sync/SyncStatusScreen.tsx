import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParkedGroupCard } from '../../components/sync/ParkedGroupCard';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import { WaitingDocumentRow } from '../../components/sync/WaitingDocumentRow';
import { AppText, BackHeader, Notice, Screen, SectionLabel } from '../../components/ui';
import { useSyncQueue } from '../../hooks/data/useSyncQueue';
import { useRefresh } from '../../hooks/data/useSyncStatus';

/** An import can queue thousands of games; the rest are given as a count. */
const MAX_LISTED_COUNT = 30;

interface UnlistedCountProps {
  totalCount: number;
}

function UnlistedCount({ totalCount }: UnlistedCountProps): ReactElement | null {
  const { t } = useTranslation('sync');
  if (totalCount <= MAX_LISTED_COUNT) return null;
  return <AppText color="muted">{t('waiting.more', { count: totalCount - MAX_LISTED_COUNT })}</AppText>;
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const refresh = useRefresh();
  const { waitingChangeCount, waitingDocuments, parkedGroups, damagedOperationCount, dismissDamagedOperations } =
    useSyncQueue();

  return (
    <Screen header={<BackHeader title={t('screen.title')} />} onRefresh={refresh}>
      <SyncSummaryCard waitingChangeCount={waitingChangeCount} />
      {parkedGroups.length + damagedOperationCount > 0 && <SectionLabel label={t('attention.title')} color="warning" />}
      {damagedOperationCount > 0 && (
        <Notice
          tone="warning"
          title={t('damaged.title', { count: damagedOperationCount })}
          message={t('damaged.message')}
          action={{ label: t('damaged.dismiss'), onPress: dismissDamagedOperations }}
        />
      )}
      {parkedGroups.slice(0, MAX_LISTED_COUNT).map((group) => (
        <ParkedGroupCard key={group.refusedOperation.id} group={group} />
      ))}
      <UnlistedCount totalCount={parkedGroups.length} />
      {waitingDocuments.length > 0 && (
        <View>
          <SectionLabel label={t('waiting.title')} />
          <View role="list" aria-label={t('waiting.title')}>
            {waitingDocuments.slice(0, MAX_LISTED_COUNT).map((document) => (
              <WaitingDocumentRow key={document.id} document={document} />
            ))}
          </View>
        </View>
      )}
      <UnlistedCount totalCount={waitingDocuments.length} />
    </Screen>
  );
}
