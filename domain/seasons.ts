import type { CalendarDate } from './utils/calendarDate';

export const DEFAULT_SEASON_START_MONTH = 8;

/** A season is identified by the year in which it starts. `startMonth` is 1 to 12. */
export function getSeasonYear(date: CalendarDate, startMonth: number): number {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  return month >= startMonth ? year : year - 1;
}

/** Returns "2026/27", or "2026" when the season is the calendar year. */
export function formatSeasonYear(seasonYear: number, startMonth: number): string {
  return startMonth === 1 ? String(seasonYear) : `${seasonYear}/${String(seasonYear + 1).slice(2)}`;
}
