import { use } from 'react';
import { ReplicaContext } from '../../context/ReplicaContext';

/** A rendering error may come from a damaged cached record, so it makes the device pull every record again. */
export function useCacheRepair(): () => void {
  const session = use(ReplicaContext);
  return () => {
    session?.replica.requestFullPull();
    session?.requestSync();
  };
}
