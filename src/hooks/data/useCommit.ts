import { useTranslation } from 'react-i18next';
import { MAX_ACTIONS_PER_GAME } from '../../../domain/limits';
import type { Change } from '../../../domain/sync/changes';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useToast } from '../useToast';

/** Shows and queues all of `changes`, or explains why none was made and returns false. */
export type Commit = (changes: readonly Change[]) => boolean;

export function useCommit(): Commit {
  const { replica } = useReplicaSession();
  const { t } = useTranslation('sync');
  const showToast = useToast();

  return (changes) => {
    const result = replica.commit(changes);
    if (result.outcome === 'refused') {
      showToast(t(`commitRefused.${result.reason}`, { actionLimit: MAX_ACTIONS_PER_GAME }), { tone: 'error' });
    }
    return result.outcome === 'queued';
  };
}
