import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseCalendarDate } from '../../domain/utils/calendarDate';
import { MINUTE_MS } from '../../domain/utils/time';
import { i18n, loadLocale } from '../i18n';
import type { Language } from '../i18n/languages';

/** Every `date` parameter is a `YYYY-MM-DD` calendar date. */
export interface DateFormatters {
  /** "12 Dec" */
  formatDayMonth: (date: string) => string;
  /** "Sat 12 Dec" */
  formatShortDate: (date: string) => string;
  /** "12 Dec 2026" */
  formatMediumDate: (date: string) => string;
  /** "12 December 2026" */
  formatLongDate: (date: string) => string;
  /** "December 2026" */
  formatMonthLabel: (date: string) => string;
  /** "12" */
  formatDay: (date: string) => string;
  /** "Sat" */
  formatWeekday: (date: string) => string;
  /** "August" for 8. It is a label, so it is capitalised in every language. */
  formatMonthName: (month: number) => string;
  /** "7 February 2027": the date of `timestampMs` in the device's time zone. */
  formatTimestampDate: (timestampMs: number) => string;
  /** "5 minutes ago", or "just now" within a minute. */
  formatRelativeTime: (timestampMs: number, nowMs: number) => string;
}

function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters(language: Language): DateFormatters {
  const { dateLocale: locale, datePatterns } = loadLocale(language);

  function createFormatter(pattern: string): (date: string) => string {
    return (date) => format(parseCalendarDate(date), pattern, { locale });
  }

  return {
    formatDayMonth: createFormatter(datePatterns.dayMonth),
    formatShortDate: createFormatter(datePatterns.short),
    formatMediumDate: createFormatter(datePatterns.medium),
    formatLongDate: createFormatter(datePatterns.long),
    formatMonthLabel: createFormatter(datePatterns.monthLabel),
    formatDay: createFormatter('d'),
    formatWeekday: createFormatter('EEE'),
    formatMonthName: (month) => capitaliseText(format(new Date(2000, month - 1, 1), 'LLLL', { locale })),
    formatTimestampDate: (timestampMs) => format(timestampMs, datePatterns.long, { locale }),
    formatRelativeTime: (timestampMs, nowMs) =>
      Math.abs(nowMs - timestampMs) < MINUTE_MS
        ? i18n.t('time.justNow', { lng: language })
        : formatDistanceStrict(timestampMs, nowMs, { locale, addSuffix: true, roundingMethod: 'floor' }),
  };
}
