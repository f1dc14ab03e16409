import { SETTINGS_ID } from '../../../domain/records';
import { useCommit } from '../data/useCommit';
import { useSettings } from '../data/useRecords';

interface SeasonStart {
  /** From 1 to 12. */
  readonly seasonStartMonth: number;
  readonly setSeasonStartMonth: (month: number) => void;
}

export function useSeasonStart(): SeasonStart {
  const { seasonStartMonth } = useSettings();
  const commit = useCommit();

  function setSeasonStartMonth(month: number): void {
    if (month === seasonStartMonth) return;
    commit([{ entity: 'settings', op: 'update', payload: { id: SETTINGS_ID, seasonStartMonth: month } }]);
  }

  return { seasonStartMonth, setSeasonStartMonth };
}
