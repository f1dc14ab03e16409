import { correctClock, getElapsedMinutes, pauseClock, startClock, UNSTARTED_CLOCK } from '../../../domain/live/clock';
import { MINUTE_MS } from '../../../domain/utils/time';

const runningClock = startClock(UNSTARTED_CLOCK, 100 * MINUTE_MS);

test('time passes with no tick', () => {
  expect(getElapsedMinutes(runningClock, 125 * MINUTE_MS)).toBe(25);
});

test('a pause is not counted', () => {
  const resumedClock = startClock(pauseClock(runningClock, 130 * MINUTE_MS), 140 * MINUTE_MS);
  expect(getElapsedMinutes(resumedClock, 145 * MINUTE_MS)).toBe(35);
});

test('starting a running clock loses no time', () => {
  expect(getElapsedMinutes(startClock(runningClock, 110 * MINUTE_MS), 120 * MINUTE_MS)).toBe(20);
});

test('the clock stops at 150 minutes', () => {
  expect(getElapsedMinutes(runningClock, 900 * MINUTE_MS)).toBe(150);
});

test('a device whose time is behind never reads a negative time', () => {
  expect(getElapsedMinutes(runningClock, 0)).toBe(0);
});

test('a corrected clock keeps running', () => {
  expect(getElapsedMinutes(correctClock(runningClock, 5 * MINUTE_MS, 120 * MINUTE_MS), 122 * MINUTE_MS)).toBe(7);
});
