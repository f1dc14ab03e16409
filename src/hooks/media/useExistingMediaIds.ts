import { isActiveRecord } from '../../../domain/records';
import { useReplicaSelector } from '../data/useReplicaSelector';

/** The ids among `mediaIds` whose item this device knows. It costs the same however many items the account has. */
export function useExistingMediaIds(mediaIds: readonly string[]): string[] {
  // A selector must return a stable value, which a string is and a new array is not.
  const joinedIds = useReplicaSelector((view) =>
    mediaIds.filter((id) => isActiveRecord(view.getRecord(id), 'media')).join(','),
  );
  return joinedIds === '' ? [] : joinedIds.split(',');
}
