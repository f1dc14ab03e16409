import { isAbsenceMarker, isBlank, parseVenue } from './cellWords';
import { AMBIGUOUS_NAMES, FIELDS_BY_EXACT_NAME } from './columnNames';
import { isDate } from './parseDate';
import { parseCount, parseRating } from './parseNumbers';
import { parseOutcome, parseScore } from './parseScore';
import { toLookupKey } from './text';
import type { ColumnMapping, ImportField, SheetColumn } from './types';

/** A unit or a remark, as in "Rating (1-10)" and "Rating /10". */
const ANNOTATION_PATTERN = /\(.*\)|\[.*\]|(?:\/|out of) ?10$/gi;

export function getColumnLabel({ group, name }: SheetColumn): string {
  return `${group} ${name}`.trim();
}

/** From the most specific form of the name to the least. */
const NAME_FORMS: readonly ((column: SheetColumn) => string)[] = [
  getColumnLabel,
  (column) => column.name,
  (column) => (column.name.includes('%') ? '' : column.name.replace(ANNOTATION_PATTERN, '')),
];

function isPlausibleValue(field: ImportField, text: string): boolean {
  switch (field) {
    case 'date':
      return isDate(text);
    case 'score':
      return parseScore(text) !== null;
    case 'outcome':
      return parseOutcome(text) !== null;
    case 'homeAway':
      return parseVenue(text) !== null;
    case 'rating':
      return parseRating(text) !== null;
    case 'opponent':
    case 'competition':
    case 'player':
      return parseCount(text) === null;
    default:
      return parseCount(text) !== null;
  }
}

function hasPlausibleValues(field: ImportField, { samples }: SheetColumn): boolean {
  const values = samples.filter((text) => !isBlank(text) && !isAbsenceMarker(text));
  const plausibleCount = values.filter((text) => isPlausibleValue(field, text)).length;
  return plausibleCount > 0 && plausibleCount >= values.length / 2;
}

/** Returns the fields without which `mapping` cannot be read. */
export function findMissingFields(mapping: ColumnMapping): ImportField[] {
  const requiredFields: ImportField[] = ['date', 'opponent'];
  if (mapping.includes('scoreFor') || mapping.includes('scoreAgainst')) requiredFields.push('scoreFor', 'scoreAgainst');
  return requiredFields.filter((field) => !mapping.includes(field));
}

export function guessMapping(columns: readonly SheetColumn[]): ColumnMapping {
  const mapping: (ImportField | null)[] = columns.map(() => null);

  function assignIfFree(index: number, field: ImportField | undefined): void {
    if (field && mapping[index] === null && !mapping.includes(field)) mapping[index] = field;
  }

  for (const getName of NAME_FORMS) {
    columns.forEach((column, index) => assignIfFree(index, FIELDS_BY_EXACT_NAME.get(toLookupKey(getName(column)))));
  }
  const keyedColumns = columns.map((column) => ({
    column,
    keys: NAME_FORMS.map((getName) => toLookupKey(getName(column))),
  }));
  for (const [field, names] of AMBIGUOUS_NAMES) {
    keyedColumns.forEach(({ column, keys }, index) => {
      // "A" means "against" only directly after "for". Elsewhere it means assists.
      if (field === 'scoreAgainst' && keys.includes('a') && mapping[index - 1] !== 'scoreFor') return;
      if (keys.some((key) => names.includes(key)) && hasPlausibleValues(field, column)) assignIfFree(index, field);
    });
  }
  columns.forEach((column, index) => assignIfFree(index, hasPlausibleValues('date', column) ? 'date' : undefined));

  const hasBothScores = mapping.includes('scoreFor') && mapping.includes('scoreAgainst');
  return mapping.map((field) => (!hasBothScores && (field === 'scoreFor' || field === 'scoreAgainst') ? null : field));
}

/** Gives `field` to the column at `columnIndex`, and takes it from any other column. */
export function assignField(mapping: ColumnMapping, columnIndex: number, field: ImportField | null): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
