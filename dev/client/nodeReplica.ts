import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import type { Change } from '../../domain/sync/changes';
import { Replica, type ReplicaOptions } from '../../src/stores/replica';
import { createMemoryStorage } from './memoryStorage';

export type NodeReplicaOptions = Pick<ReplicaOptions, 'uid' | 'callFunction'> & Partial<ReplicaOptions>;

/** Opens the app's own queue and sync code in Node, as a new phone with empty storage. */
export function openNodeReplica(options: NodeReplicaOptions): Promise<Replica> {
  const storage = createMemoryStorage();
  return Replica.open({
    storage: { queue: storage, cache: storage },
    queryClient: new QueryClient(),
    getTime: () => Date.now(),
    createId: randomUUID,
    ...options,
  });
}

export function commitOrThrow(replica: Replica, changes: readonly Change[]): Promise<boolean> {
  const result = replica.commit(changes);
  if (result.outcome === 'refused') throw new Error(`The commit was refused with reason=${result.reason}`);
  return result.saved;
}

/** Restores the account to a new replica, whose view then equals the server's data. */
export async function restoreReplica(options: NodeReplicaOptions): Promise<Replica> {
  const replica = await openNodeReplica(options);
  await replica.sync();
  return replica;
}

/** Sends `changes` from a new replica, and rejects if the server refuses any. */
export async function sendChanges(options: NodeReplicaOptions, changes: readonly Change[]): Promise<Replica> {
  const replica = await restoreReplica(options);
  await commitOrThrow(replica, changes);
  await replica.sync();
  const [parkedGroup] = replica.store.getState().parkedGroups;
  if (parkedGroup) throw new Error(`The server refused an operation with reason=${parkedGroup.reason}`);
  return replica;
}
