import { MAX_MINUTES_PLAYED } from '../limits';
import { MINUTE_MS } from '../utils/time';

/** Timestamps rather than ticks, so that no time is lost while the app is suspended or killed. */
export interface Clock {
  /** Time accumulated before `runningSince`. */
  readonly elapsedMs: number;
  /** Null while paused. */
  readonly runningSince: number | null;
}

export const MAX_CLOCK_MS = MAX_MINUTES_PLAYED * MINUTE_MS;
export const UNSTARTED_CLOCK: Clock = { elapsedMs: 0, runningSince: null };

export function getElapsedMs(clock: Clock, now: number): number {
  // `runningSince` may come from a device whose time is ahead of `now`.
  const runningMs = clock.runningSince === null ? 0 : Math.max(0, now - clock.runningSince);
  return Math.min(clock.elapsedMs + runningMs, MAX_CLOCK_MS);
}

export function getElapsedMinutes(clock: Clock, now: number): number {
  return Math.floor(getElapsedMs(clock, now) / MINUTE_MS);
}

export function isClockRunning(clock: Clock): boolean {
  return clock.runningSince !== null;
}

export function hasClockStarted(clock: Clock): boolean {
  return isClockRunning(clock) || clock.elapsedMs > 0;
}

export function startClock(clock: Clock, now: number): Clock {
  return isClockRunning(clock) ? clock : { elapsedMs: clock.elapsedMs, runningSince: now };
}

export function pauseClock(clock: Clock, now: number): Clock {
  return { elapsedMs: getElapsedMs(clock, now), runningSince: null };
}

/** Sets the reading to `elapsedMs`. A running clock keeps running. */
export function correctClock(clock: Clock, elapsedMs: number, now: number): Clock {
  return { elapsedMs, runningSince: isClockRunning(clock) ? now : null };
}
