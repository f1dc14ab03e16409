import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useServices } from '../../context/ServicesContext';
import { deviceStorage } from '../../services/sync/deviceStorage';
import { isWipeInterrupted, wipeAccount, wipeSignedOutAccounts } from '../../stores/accountDeletion';
import type { QueueState } from '../../stores/queueStore';
import type { Replica } from '../../stores/replica';
import { hasSucceeded } from '../../utils/hasSucceeded';

interface AccountWipe {
  readonly status: 'idle' | 'wiping' | 'failed';
  readonly retryWipe: () => void;
}

/** Stays true, although the reply to an earlier sync can still clear `syncErrorReason`. */
function useIsAccountDeleted(replica: Replica): boolean {
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    function checkQueue({ syncErrorReason }: QueueState): void {
      if (syncErrorReason === 'accountDeleted') setIsDeleted(true);
    }
    void isWipeInterrupted(deviceStorage, replica.uid).then((isInterrupted) => {
      if (isInterrupted) setIsDeleted(true);
    });
    checkQueue(replica.store.getState());
    return replica.store.subscribe(checkQueue);
  }, [replica]);

  return isDeleted;
}

/** Wipes this device and signs out once the account is known to be deleted, by this device or another. */
export function useAccountWipe(): AccountWipe {
  const { replica } = useReplicaSession();
  const { auth, callFunction } = useServices();
  const isDeleted = useIsAccountDeleted(replica);
  const { mutate: startWipe, isError } = useMutation({
    mutationFn: () => wipeAccount(replica, deviceStorage, auth.signOut),
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (isDeleted) startWipe();
  }, [isDeleted, startWipe]);

  useEffect(() => {
    // After a failure, the next start tries again.
    void hasSucceeded(wipeSignedOutAccounts(deviceStorage, callFunction, replica.uid));
  }, [callFunction, replica]);

  const activeStatus = isError ? 'failed' : 'wiping';
  return { status: isDeleted ? activeStatus : 'idle', retryWipe: () => startWipe() };
}
