/** A day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

/** `month` is 1 to 12. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Reads the local parts of `date`; `toISOString` would give the UTC day. */
export function toCalendarDate(date: Date): CalendarDate {
  return createCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns local noon, which exists on every day; a daylight-saving change can skip midnight. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function isSameMonth(left: CalendarDate, right: CalendarDate): boolean {
  return left.startsWith(right.slice(0, 'YYYY-MM'.length));
}
