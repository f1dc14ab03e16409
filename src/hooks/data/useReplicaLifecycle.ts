import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReplicaSession } from '../../context/ReplicaContext';
import { useServices } from '../../context/ServicesContext';
import { connectAppLifecycle } from '../../services/appLifecycle';
import type { CallFunction } from '../../services/callFunction';
import { deviceStorage } from '../../services/sync/deviceStorage';
import { acquireStorageLock } from '../../services/sync/storageLock';
import { createDeferredStore } from '../../stores/deferredStore';
import { Replica } from '../../stores/replica';
import { startSyncScheduler } from '../../stores/syncScheduler';
import { createId } from '../../utils/createId';

type LifecycleState =
  | { readonly status: 'opening' | 'failed' | 'lockLost' }
  | { readonly status: 'open'; readonly session: ReplicaSession; readonly queryClient: QueryClient };

/** Opens the account's replica and starts syncing it. Returns the function that stops both. */
function startReplica(uid: string, callFunction: CallFunction, setState: (state: LifecycleState) => void): () => void {
  const cleanups: (() => void)[] = [];
  let isStopped = false;

  function stopReplica(): void {
    isStopped = true;
    for (const cleanup of cleanups.splice(0).reverse()) cleanup();
  }

  async function openReplica(): Promise<void> {
    const releaseLock = await acquireStorageLock(() => {
      if (!isStopped) setState({ status: 'lockLost' });
      stopReplica();
    });
    cleanups.push(releaseLock);
    const queryClient = new QueryClient();
    const replica = await Replica.open({
      uid,
      storage: deviceStorage,
      queryClient,
      callFunction,
      getTime: () => Date.now(),
      createId,
    });
    cleanups.push(() => replica.close());
    if (isStopped) return stopReplica();

    const { requestSync, stop: stopScheduler } = startSyncScheduler(replica, queryClient);
    cleanups.push(stopScheduler);
    const session = { replica, deferredStore: createDeferredStore(replica.store), requestSync };
    setState({ status: 'open', session, queryClient });
  }

  openReplica().catch(() => setState({ status: 'failed' }));
  return stopReplica;
}

export function useReplicaLifecycle(uid: string): { state: LifecycleState; reopenReplica: () => void } {
  const { callFunction } = useServices();
  const [state, setState] = useState<LifecycleState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(connectAppLifecycle, []);
  useEffect(() => startReplica(uid, callFunction, setState), [uid, callFunction, attemptCount]);

  function reopenReplica(): void {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, reopenReplica };
}
