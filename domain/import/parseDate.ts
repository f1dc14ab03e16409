import { addDays } from 'date-fns/addDays';
import { createCalendarDate, parseCalendarDate, toCalendarDate, type CalendarDate } from '../utils/calendarDate';
import { calendarDateSchema } from '../fieldSchemas';
import type { QuestionOption } from './questions';
import { parseTerms, splitWords } from './text';

export type DateOrder = QuestionOption<'dateOrder'>;

export type ParsedDate =
  | { readonly kind: 'certain'; readonly date: CalendarDate }
  /** All in digits, with no leading four-digit year. Holds the date under each order that gives a valid one. */
  | { readonly kind: 'numeric'; readonly datesByOrder: Partial<Record<DateOrder, CalendarDate>> }
  | { readonly kind: 'missingYear' }
  | { readonly kind: 'invalidDate' };

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
const INVALID_DATE: ParsedDate = { kind: 'invalidDate' };

const MONTH_NAMES = [
  'january, enero, januar, jänner, janvier, gennaio, janeiro',
  'february, febrero, februar, février, febbraio, fevereiro',
  'march, marzo, märz, maerz, mrz, mars, março',
  'april, abril, avril, aprile',
  'may, mayo, mai, maggio, maio',
  'june, junio, juni, juin, giugno, junho',
  'july, julio, juli, juillet, luglio, julho',
  'august, agosto, août',
  'september, septiembre, setiembre, septembre, settembre, setembro',
  'october, octubre, oktober, octobre, ottobre, outubro',
  'november, noviembre, novembre, novembro',
  'december, diciembre, dezember, décembre, dicembre, dezembro',
].map(parseTerms);

const MIN_ABBREVIATION_LENGTH = 3;
const TIME_PATTERN = /[T ]\d{1,2}[:h]\d{2}.*$/i;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
/** The only form in which a two-digit year is also written first. */
const SHORT_ISO_PATTERN = /^\d{2}-\d{2}-\d{2}$/;
/** A spreadsheet's day number, from 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^([345]\d{4})(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
/** As in POSIX `strptime`, two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 69;

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function createValidDate(yearText: string, month: string | number, dayText: string): CalendarDate | undefined {
  return calendarDateSchema.safeParse(createCalendarDate(expandYear(yearText), Number(month), Number(dayText))).data;
}

function toCertainDate(date: CalendarDate | undefined): ParsedDate {
  return date ? { kind: 'certain', date } : INVALID_DATE;
}

/** Returns the month from 1 to 12 that `word` names or abbreviates, or null. */
function parseMonth(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const [names, ...otherMatches] = MONTH_NAMES.filter((candidates) => candidates.some((name) => name.startsWith(word)));
  return names && otherMatches.length === 0 ? MONTH_NAMES.indexOf(names) + 1 : null;
}

function parseNamedMonthDate(month: number, [first, second, ...otherNumbers]: readonly string[]): ParsedDate {
  if (!first || otherNumbers.length > 0) return INVALID_DATE;
  if (!second) return first.length <= 2 ? { kind: 'missingYear' } : INVALID_DATE;
  return toCertainDate(
    first.length === 4 ? createValidDate(first, month, second) : createValidDate(second, month, first),
  );
}

function parseNumericDate(text: string, [first, second, third, ...otherNumbers]: readonly string[]): ParsedDate {
  if (!first || !second || otherNumbers.length > 0) return INVALID_DATE;
  if (!third) return first.length <= 2 && second.length <= 2 ? { kind: 'missingYear' } : INVALID_DATE;
  if (first.length === 4) return toCertainDate(createValidDate(first, second, third));
  const datesByOrder = {
    dayFirst: createValidDate(third, second, first),
    monthFirst: createValidDate(third, first, second),
    yearFirst: SHORT_ISO_PATTERN.test(text) ? createValidDate(first, second, third) : undefined,
  };
  return DATE_ORDERS.some((order) => datesByOrder[order]) ? { kind: 'numeric', datesByOrder } : INVALID_DATE;
}

/** Ignores a weekday, an ordinal suffix and a time of day. */
export function parseDate(cellText: string): ParsedDate {
  const serialDate = SERIAL_DATE_PATTERN.exec(cellText);
  if (serialDate)
    return toCertainDate(toCalendarDate(addDays(parseCalendarDate(SERIAL_DATE_EPOCH), Number(serialDate[1]))));

  const text = cellText.replace(TIME_PATTERN, '').replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length > 2) return parseNumericDate(text, numbers);
  // The last match is the month, because a leading "mar" is Tuesday in Spanish, French and Italian.
  const month = splitWords(text)
    .map(parseMonth)
    .filter((candidate) => candidate !== null)
    .at(-1);
  return month ? parseNamedMonthDate(month, numbers) : parseNumericDate(text, numbers);
}

export function isDate(text: string): boolean {
  const { kind } = parseDate(text);
  return kind === 'certain' || kind === 'numeric';
}

/** Returns the orders that fit all of `dates` or, if they contradict each other, those that fit any. */
export function findPossibleDateOrders(dates: readonly ParsedDate[]): DateOrder[] {
  const numericDates = dates.filter((date) => date.kind === 'numeric');
  const commonOrders = DATE_ORDERS.filter((order) => numericDates.every((date) => date.datesByOrder[order]));
  if (commonOrders.length > 0) return commonOrders;
  return DATE_ORDERS.filter((order) => numericDates.some((date) => date.datesByOrder[order]));
}
