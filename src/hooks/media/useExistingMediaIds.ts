import { isActiveRecord } from '../../../domain/records';
import { useDerivedSelector } from '../data/useDerivedSelector';

/** The ids among `mediaIds` whose item this device knows. It costs the same however many items the account has. */
export function useExistingMediaIds(mediaIds: readonly string[]): string[] {
  return useDerivedSelector((view) => mediaIds.filter((id) => isActiveRecord(view.getRecord(id), 'media')));
}
