import Papa from 'papaparse';
import { ACTION_HEADERS, GAME_ID_HEADER } from '../export/csvHeaders';
import { unescapeFormulas } from '../export/formulaEscape';
import { ImportFileError, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from './fileErrors';
import { countMappedColumns, findHeader, SEARCH_ROW_COUNT } from './header';
import { toLookupKey } from './text';
import type { Sheet, SheetRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
/** Longer than any valid value. It bounds the work that the cell parsers do on a long note. */
const MAX_CELL_LENGTH = 200;
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u2060\uFEFF]/g;

function decodeText(bytes: Uint8Array): string {
  // UTF-16 with no byte-order mark, and some binary files, are valid UTF-8.
  if (bytes.includes(0)) throw new ImportFileError('notUtf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

function cleanCell(text: string): string {
  if (/^\w{0,20}$/.test(text)) return text;
  const visibleText = unescapeFormulas(text.trim().slice(0, MAX_CELL_LENGTH)).replace(INVISIBLE_CHARACTER_PATTERN, '');
  return visibleText.replace(/\s+/g, ' ').trim().normalize('NFC');
}

function parseCsv(text: string, delimiter: string, maxRowCount = 0): Papa.ParseResult<string[]> {
  // Papa Parse takes a quote after a space as literal text.
  const spaceBeforeQuotePattern = new RegExp(`(^|[${delimiter}]) +"(?!")`, 'gm');
  return Papa.parse<string[]>(text.replace(spaceBeforeQuotePattern, '$1"'), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
}

function createRows(records: readonly string[][]): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [index, record] of records.entries()) {
    if (record.slice(MAX_IMPORT_COLUMNS).some(Boolean)) throw new ImportFileError('tooManyColumns');
    const cells = record.slice(0, MAX_IMPORT_COLUMNS).map(cleanCell);
    if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
    if (rows.length > MAX_IMPORT_ROWS + SEARCH_ROW_COUNT) throw new ImportFileError('tooManyRows');
  }
  return rows;
}

/** Chooses by recognised columns. Papa Parse's own guess counts cells, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parseCsv(text, delimiter, SEARCH_ROW_COUNT).data;
    const header = findHeader(createRows(records.map((record) => record.slice(0, MAX_IMPORT_COLUMNS))));
    return { delimiter, mappedCount: header ? countMappedColumns(header) : 0 };
  });
  return candidates.reduce((best, candidate) => (candidate.mappedCount > best.mappedCount ? candidate : best))
    .delimiter;
}

function getMedianWidth(rows: readonly SheetRow[]): number {
  const widths = rows.map((row) => row.cells.length).sort((left, right) => left - right);
  return widths[Math.floor((widths.length - 1) / 2)] ?? 0;
}

/** Splits a CSV file into columns and rows. Throws `ImportFileError` when it cannot be imported at all. */
export function readSheet(bytes: Uint8Array): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { data, errors } = parseCsv(text, detectDelimiter(text));
  const allRows = createRows(data);
  const header = findHeader(allRows);
  if (errors[0] && header) throw new ImportFileError('brokenQuotes', (errors[0].row ?? 0) + 1);

  const rows = allRows.slice(header?.firstDataIndex);
  if (!header || rows.length === 0) throw new ImportFileError('noGames');
  if (rows.length > MAX_IMPORT_ROWS) throw new ImportFileError('tooManyRows');

  const { columns, headerCells } = header;
  const hasHeader = (name: string): boolean => headerCells.map(toLookupKey).includes(toLookupKey(name));
  const isOwnExport = hasHeader(GAME_ID_HEADER);
  if (isOwnExport && ACTION_HEADERS.every(hasHeader)) throw new ImportFileError('actionsExport');
  return { columns, headerCells, rows, isOwnExport, rowWidth: Math.max(columns.length, getMedianWidth(rows)) };
}
