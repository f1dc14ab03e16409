import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseCalendarDate } from '../../domain/utils/calendarDate';
import { i18n, loadLocale } from '../i18n';
import type { Language } from '../i18n/languages';

const MINUTE_MS = 60_000;

/** Every `date` parameter is a `YYYY-MM-DD` calendar date. */
export interface DateFormatters {
  /** "12 Dec" */
  dayMonth: (date: string) => string;
  /** "Sat 12 Dec" */
  shortDate: (date: string) => string;
  /** "12 Dec 2026" */
  mediumDate: (date: string) => string;
  /** "12 December 2026" */
  longDate: (date: string) => string;
  /** "December 2026" */
  monthLabel: (date: string) => string;
  /** "12" */
  day: (date: string) => string;
  /** "Sat" */
  weekday: (date: string) => string;
  /** "August" for 8. */
  monthName: (month: number) => string;
  /** "7 February 2027": the date of `timestampMs` in the device's time zone. */
  timestampDate: (timestampMs: number) => string;
  /** "5 minutes ago", or "just now" within a minute. */
  relativeTime: (timestampMs: number, nowMs: number) => string;
}

export function createDateFormatters(language: Language): DateFormatters {
  const { dateLocale: locale, datePatterns } = loadLocale(language);

  function createFormatter(pattern: string): (date: string) => string {
    return (date) => format(parseCalendarDate(date), pattern, { locale });
  }

  return {
    dayMonth: createFormatter(datePatterns.dayMonth),
    shortDate: createFormatter(datePatterns.short),
    mediumDate: createFormatter(datePatterns.medium),
    longDate: createFormatter(datePatterns.long),
    monthLabel: createFormatter(datePatterns.monthLabel),
    day: createFormatter('d'),
    weekday: createFormatter('EEE'),
    monthName: (month) => format(new Date(2000, month - 1, 1), 'LLLL', { locale }),
    timestampDate: (timestampMs) => format(timestampMs, datePatterns.long, { locale }),
    relativeTime: (timestampMs, nowMs) =>
      Math.abs(nowMs - timestampMs) < MINUTE_MS
        ? i18n.t('time.justNow', { lng: language })
        : formatDistanceStrict(timestampMs, nowMs, { locale, addSuffix: true, roundingMethod: 'floor' }),
  };
}
