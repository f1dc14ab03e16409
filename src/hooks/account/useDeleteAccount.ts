import { useReplicaSession } from '../../context/ReplicaContext';
import { useServices } from '../../context/ServicesContext';
import { deleteAccount, type DeletionOutcome } from '../../stores/accountDeletion';

export type { DeletionOutcome };

export function useDeleteAccount(): () => Promise<DeletionOutcome> {
  const { replica, requestSync } = useReplicaSession();
  const { callFunction } = useServices();

  return async () => {
    const outcome = await deleteAccount(replica, callFunction);
    // If only the reply was lost, this sync meets the deletion marker.
    if (outcome !== 'deleted') requestSync();
    return outcome;
  };
}
