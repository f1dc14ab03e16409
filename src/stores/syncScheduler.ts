import {
  focusManager,
  onlineManager,
  QueryObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { getCallErrorReason, type CallErrorReason } from '../../domain/errorReasons';
import type { ConfirmedState } from '../services/sync/confirmedState';
import type { Replica } from './replica';

/** Taps within this delay share one call. */
const EDIT_SYNC_DELAY_MS = 400;
const FINAL_ERROR_REASONS: readonly CallErrorReason[] = ['accountDeleted', 'updateRequired'];

export interface SyncScheduler {
  /** Syncs now, ending any backoff. A failure is retried until it succeeds. */
  readonly requestSync: () => void;
  readonly stop: () => void;
}

/** The query of the confirmed state. Fetching it runs a sync; failures retry with backoff of up to 30 s. */
export function createSyncQueryOptions<Data = ConfirmedState>(
  replica: Replica,
): QueryObserverOptions<ConfirmedState, Error, Data> {
  return {
    queryKey: replica.queryKey,
    queryFn: () => replica.sync().then(() => replica.getConfirmed()),
    staleTime: Infinity,
    // The connectivity report can be wrong, so it never blocks an attempt.
    networkMode: 'always',
    retry: (_failureCount, error) => !FINAL_ERROR_REASONS.includes(getCallErrorReason(error)),
    retryOnMount: false,
    refetchOnMount: false,
    refetchOnWindowFocus: false,
  };
}

/** Syncs at once, shortly after each edit, on reconnect and on return to the foreground. */
export function startSyncScheduler(replica: Replica, queryClient: QueryClient): SyncScheduler {
  const observer = new QueryObserver(queryClient, createSyncQueryOptions(replica));
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    clearTimeout(editTimer);
    editTimer = undefined;
    void observer.refetch();
  }

  function handleConnectivity(isOnline: boolean): void {
    if (!isOnline) replica.store.setState({ isOffline: true });
    requestSync();
  }

  const subscriptions = [
    observer.subscribe(() => undefined),
    onlineManager.subscribe(handleConnectivity),
    focusManager.subscribe((isFocused) => {
      // Leaving the foreground suspends timers, so a waiting edit is sent first.
      if (isFocused || editTimer !== undefined) requestSync();
    }),
    replica.store.subscribe((state, previousState) => {
      if (state.waitingOperations.length > previousState.waitingOperations.length) {
        editTimer ??= setTimeout(requestSync, EDIT_SYNC_DELAY_MS);
      }
    }),
  ];
  handleConnectivity(onlineManager.isOnline());

  return {
    requestSync,
    stop() {
      clearTimeout(editTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
