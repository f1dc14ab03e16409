import type { Locale } from 'date-fns';
import type { ResourceLanguage } from 'i18next';

export interface AppLocale {
  /** The BCP 47 tag for `Intl` and the native date picker. */
  localeTag: string;
  dateLocale: Locale;
  /** date-fns format strings. */
  datePatterns: Record<'dayMonth' | 'short' | 'medium' | 'long' | 'monthLabel', string>;
  /** Copy, keyed by namespace. */
  resources: ResourceLanguage;
}
