import { useCallback, useSyncExternalStore } from 'react';
import { getElapsedMs, isClockRunning, type Clock } from '../../../domain/live/clock';
import { SECOND_MS } from '../../../domain/utils/time';

/**
 * Returns the whole `unitMs` intervals on `clock`, and renders only when that number changes. The timer only prompts a
 * reading of the time, so a suspended timer loses nothing.
 */
export function useClockReading(clock: Clock, unitMs: number): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        const delayMs = SECOND_MS - (getElapsedMs(clock, Date.now()) % SECOND_MS);
        timeout = setTimeout(() => {
          scheduleTick();
          notify();
        }, delayMs);
      }
      if (isClockRunning(clock)) scheduleTick();
      return () => clearTimeout(timeout);
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(getElapsedMs(clock, Date.now()) / unitMs));
}
