import { useTranslation } from 'react-i18next';
import { useReplicaSession } from '../../context/ReplicaContext';
import type { QueueState } from '../../stores/queueStore';
import { useReplicaSelector } from './useReplicaSelector';

/** In order of precedence. */
export type SyncStatusKind = 'saveFailed' | 'updateRequired' | 'offline' | 'failed' | 'needsAttention' | 'saved';

export interface SyncStatus {
  readonly kind: SyncStatusKind;
  readonly label: string;
}

function countAttentionItems({ parkedGroups, damagedOperationCount }: QueueState): number {
  return parkedGroups.length + damagedOperationCount;
}

function getStatusKind(queue: QueueState): SyncStatusKind {
  if (queue.hasSaveFailed && queue.operations.length > 0) return 'saveFailed';
  if (queue.syncErrorReason === 'updateRequired') return 'updateRequired';
  if (queue.isOffline) return 'offline';
  if (queue.syncErrorReason !== null) return 'failed';
  return countAttentionItems(queue) > 0 ? 'needsAttention' : 'saved';
}

function getStatusCount(queue: QueueState): number {
  const kind = getStatusKind(queue);
  if (kind === 'saved') return 0;
  return kind === 'needsAttention' ? countAttentionItems(queue) : queue.waitingRecordCount;
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation('sync');
  const kind = useReplicaSelector((_view, queue) => getStatusKind(queue), 'deferred');
  const count = useReplicaSelector((_view, queue) => getStatusCount(queue), 'deferred');
  return { kind, label: t(`status.${kind}`, { count }) };
}

/** For pull-to-refresh: resolves when the attempt ends, and leaves a failed one to be retried. */
export function useRefresh(): () => Promise<void> {
  const { replica, requestSync } = useReplicaSession();
  return () => replica.sync().catch(requestSync);
}
