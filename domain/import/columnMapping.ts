import { isAbsenceMarker, isBlank, parseVenue } from './cellWords';
import { AMBIGUOUS_NAMES, FIELDS_BY_EXACT_NAME } from './columnNames';
import { isDate, parseDate } from './parseDate';
import { parseCount, parseRating } from './parseNumbers';
import { parseOutcome, parseScore } from './parseScore';
import { parseTerms, splitWords, toLookupKey } from './text';
import { COUNT_FIELDS, type ColumnMapping, type ImportField, type SheetColumn } from './types';

/** A unit or a ten-point scale. Any other number changes the meaning, as in "Rating (1-5)" and "Goals (per 90)". */
const ANNOTATION_PATTERN = /[([](?:\D*|.*\b10)[)\]]|(?:\/|out of|1-) ?10$/gi;
const FILLER_WORDS = new Set(
  parseTerms(
    'number, no, num, of, the, how, many, made, played, match, game, número, n, de, del, jugados, anzahl, nombre, nb, jouées, di, giocati, jogados',
  ),
);
const TEAM_GROUPS = new Set(
  parseTerms(
    'team, opponent, opposition, against, equipo, rival, mannschaft, gegner, équipe, adversaire, squadra, avversario, equipa, adversário',
  ),
);
const PERSONAL_FIELDS: readonly ImportField[] = ['minutesPlayed', 'rating', ...COUNT_FIELDS];
const SCORE_PAIRS: readonly (readonly ImportField[])[] = [
  ['scoreFor', 'scoreAgainst'],
  ['homeScore', 'awayScore'],
];
const TEAM_PAIR: readonly ImportField[] = ['homeTeam', 'awayTeam'];

export function getColumnLabel({ group, name }: SheetColumn): string {
  return `${group} ${name}`.trim();
}

function getUnannotatedName({ name }: SheetColumn): string {
  return name.includes('%') ? name : name.replace(ANNOTATION_PATTERN, '');
}

/** From the most specific form of the name to the least. */
const NAME_FORMS: readonly ((column: SheetColumn) => string)[] = [
  getColumnLabel,
  (column) => column.name,
  getUnannotatedName,
  (column) =>
    splitWords(getUnannotatedName(column))
      .filter((word) => !FILLER_WORDS.has(word))
      .join(' '),
];

function isPlausibleValue(field: ImportField, text: string): boolean {
  switch (field) {
    case 'date':
      return isDate(text);
    case 'score':
      // A spreadsheet turns "3-1" into a date. Reading the column lets each such row say so.
      return parseScore(text) !== null || (parseRating(text) === null && parseDate(text).kind !== 'invalidDate');
    case 'outcome':
      return parseOutcome(text) !== null;
    case 'homeAway':
      return parseVenue(text) !== null;
    case 'rating':
      return parseRating(text) !== null;
    case 'homeTeam':
    case 'awayTeam':
      return parseCount(text) === null && parseVenue(text) === null;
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

function isHalfMapped(pair: readonly ImportField[], mapping: ColumnMapping): boolean {
  return pair.filter((field) => mapping.includes(field)).length === 1;
}

/** Returns the fields without which `mapping` cannot be read. */
export function findMissingFields(mapping: ColumnMapping): ImportField[] {
  const usesTeamColumns = !mapping.includes('opponent') && TEAM_PAIR.some((field) => mapping.includes(field));
  const opponentFields: readonly ImportField[] = usesTeamColumns ? TEAM_PAIR : ['opponent'];
  const scoreFields = SCORE_PAIRS.filter((pair) => isHalfMapped(pair, mapping)).flat();
  return ['date' as const, ...opponentFields, ...scoreFields].filter((field) => !mapping.includes(field));
}

/** Rules out meanings of the ambiguous name `key` at `index` that the other columns contradict. */
function fitsOtherColumns(
  field: ImportField,
  key: string,
  index: number,
  columns: readonly SheetColumn[],
  mapping: ColumnMapping,
): boolean {
  // "A" means "against" only directly after "for". Elsewhere it means assists.
  if (field === 'scoreAgainst' && key === 'a') return mapping[index - 1] === 'scoreFor';
  // A German "Note" is a school grade, on which 1 is the best.
  if (key === 'note') return !columns.some(({ name }) => /datum|gegner/i.test(name));
  return field !== 'opponent' || !TEAM_PAIR.every((teamField) => mapping.includes(teamField));
}

/** True for a column under a team's heading, or one whose name recurs under another heading, such as a sibling's. */
function mayBelongToOthers(index: number, columns: readonly SheetColumn[], mapping: ColumnMapping): boolean {
  const column = columns[index];
  if (!column?.group) return false;
  const isTeamColumn = ({ group }: SheetColumn): boolean => TEAM_GROUPS.has(toLookupKey(group));
  if (isTeamColumn(column)) return true;
  if (FIELDS_BY_EXACT_NAME.has(toLookupKey(getColumnLabel(column)))) return false;
  return columns.some(
    (other, otherIndex) =>
      mapping[otherIndex] === null &&
      other.name === column.name &&
      other.group !== column.group &&
      !isTeamColumn(other),
  );
}

export function guessMapping(columns: readonly SheetColumn[]): ColumnMapping {
  const mapping: (ImportField | null)[] = columns.map(() => null);
  const keysByForm = NAME_FORMS.map((getName) => columns.map((column) => toLookupKey(getName(column))));

  function assignIfFree(index: number, field: ImportField | undefined): void {
    if (!field || mapping[index] !== null || mapping.includes(field)) return;
    if (PERSONAL_FIELDS.includes(field) && mayBelongToOthers(index, columns, mapping)) return;
    mapping[index] = field;
  }

  for (const keys of keysByForm) keys.forEach((key, index) => assignIfFree(index, FIELDS_BY_EXACT_NAME.get(key)));
  for (const [field, names] of AMBIGUOUS_NAMES) {
    columns.forEach((column, index) => {
      const key = names.find((name) => keysByForm.some((keys) => keys[index] === name));
      if (key && fitsOtherColumns(field, key, index, columns, mapping) && hasPlausibleValues(field, column)) {
        assignIfFree(index, field);
      }
    });
  }
  const firstDateIndex = columns.findIndex((column) => hasPlausibleValues('date', column));
  if (firstDateIndex >= 0) assignIfFree(firstDateIndex, 'date');

  const unpairedFields = [...SCORE_PAIRS, TEAM_PAIR].filter((pair) => isHalfMapped(pair, mapping)).flat();
  return mapping.map((field) => (field && unpairedFields.includes(field) ? null : field));
}

/** Gives `field` to the column at `columnIndex`, and takes it from any other column. */
export function assignField(mapping: ColumnMapping, columnIndex: number, field: ImportField | null): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
