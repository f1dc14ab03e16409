import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestoreProgress } from '../../hooks/data/useConfirmed';
import { useFormatters } from '../../hooks/useFormatters';
import { useReplicaSelector } from '../../hooks/data/useReplicaSelector';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import { ErrorState, LoadingState } from '../ui';

interface RestoreStateProps {
  progress: number;
}

function RestoreState({ progress }: RestoreStateProps): ReactNode {
  const { t } = useTranslation('sync');
  const { formatPercent } = useFormatters();
  const refresh = useRefresh();
  const errorReason = useReplicaSelector((_view, queue) => (queue.isSyncing ? null : queue.syncErrorReason));

  if (errorReason !== null) {
    const message = t(errorReason === 'updateRequired' ? 'explanation.updateRequired' : 'restore.failed');
    return <ErrorState message={message} onRetry={refresh} />;
  }
  return (
    <LoadingState message={progress > 0 ? t('restore.progress', { percent: formatPercent(progress) }) : undefined} />
  );
}

interface RestoreGateProps {
  children: ReactNode;
}

/** Shows loading or failure until the first pull is complete, so that an unrestored account never looks empty. */
export function RestoreGate({ children }: RestoreGateProps): ReactNode {
  const progress = useRestoreProgress();
  return progress === null ? children : <RestoreState progress={progress} />;
}
