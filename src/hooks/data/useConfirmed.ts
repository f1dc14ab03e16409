import { useQuery } from '@tanstack/react-query';
import type { Account } from '../../../domain/sync/protocol';
import { useReplicaSession } from '../../context/ReplicaContext';
import type { ConfirmedState } from '../../services/sync/confirmedState';
import { createSyncQueryOptions } from '../../stores/syncScheduler';

function useConfirmedValue<Value>(select: (state: ConfirmedState) => Value): Value | null {
  const { replica } = useReplicaSession();
  return useQuery({ ...createSyncQueryOptions<Value>(replica), select }).data ?? null;
}

/** The plan and usage as the server last reported them; null until it first has. */
export function useAccount(): Account | null {
  return useConfirmedValue((state) => state.account);
}

/** When this device last had everything that the server had; null until it first has. */
export function useSyncedAt(): number | null {
  return useConfirmedValue((state) => state.syncedAt);
}

/** How far the first pull has come, from 0 to 1; null once it is complete. */
export function useRestoreProgress(): number | null {
  return useConfirmedValue(({ syncedAt, cursor, account }) =>
    syncedAt === null ? cursor / Math.max(account?.version ?? 0, cursor, 1) : null,
  );
}

/** Syncs every `intervalMs` while the caller is mounted and the app is in the foreground. Null turns it off. */
export function useSyncPolling(intervalMs: number | null): void {
  const { replica } = useReplicaSession();
  useQuery({ ...createSyncQueryOptions(replica), refetchInterval: intervalMs ?? false, notifyOnChangeProps: [] });
}
