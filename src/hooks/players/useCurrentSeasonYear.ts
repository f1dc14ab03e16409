import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import { getSeasonYear } from '../../../domain/seasons';
import { useSettings } from '../data/useRecords';

function subscribeToForeground(notify: () => void): () => void {
  return focusManager.subscribe(notify);
}

/** Re-reads the date whenever the app returns to the foreground, since a season can start while it is suspended. */
export function useCurrentSeasonYear(): number {
  const { seasonStartMonth } = useSettings();
  return useSyncExternalStore(subscribeToForeground, () => getSeasonYear(toCalendarDate(new Date()), seasonStartMonth));
}
