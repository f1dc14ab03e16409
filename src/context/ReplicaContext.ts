import { createContext, use } from 'react';
import type { QueueStore } from '../stores/queueStore';
import type { Replica } from '../stores/replica';

export interface ReplicaSession {
  readonly replica: Replica;
  /** Notifies one task after `replica.store`. */
  readonly deferredStore: QueueStore;
  /** Syncs now, and retries with backoff until it succeeds. */
  readonly requestSync: () => void;
}

export const ReplicaContext = createContext<ReplicaSession | null>(null);

export function useReplicaSession(): ReplicaSession {
  const session = use(ReplicaContext);
  if (!session) throw new Error('useReplicaSession must be called inside ReplicaProvider');
  return session;
}
