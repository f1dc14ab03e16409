import { i18n } from '../i18n';
import { resolveLanguage, type Language } from '../i18n/languages';
import { createDateFormatters, type DateFormatters } from './formatDates';
import { createNumberFormatters, type NumberFormatters } from './formatNumbers';

export type Formatters = DateFormatters & NumberFormatters;

const formattersByLanguage = new Map<Language, Formatters>();

/** Returns the formatters for `languageCode`. Components call `useFormatters`, which follows language changes. */
export function getFormatters(languageCode: string = i18n.language): Formatters {
  const language = resolveLanguage(languageCode);
  let formatters = formattersByLanguage.get(language);
  if (!formatters) {
    formatters = { ...createDateFormatters(language), ...createNumberFormatters(language) };
    formattersByLanguage.set(language, formatters);
  }
  return formatters;
}

/** Joins the non-empty `facts` with dots: "Maya · League". */
export function joinFacts(facts: readonly (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
