import { splitIntoChunks } from '../utils/splitIntoChunks';
import { isHeaderRow } from './header';
import { createOverlapAnswers, type Question } from './questions';
import { readGame } from './readGame';
import { RowError, RowReader } from './rowReader';
import { collectSheetFacts, type SheetFacts } from './sheetFacts';
import { toLookupKey } from './text';
import type { ImportDefaults, ImportedGame, ImportSettings, Sheet, SkippedRow } from './types';

const ROWS_PER_CHUNK = 200;

export interface ImportPreview {
  /** The games that an import would add, in the order of the sheet. */
  readonly games: readonly ImportedGame[];
  readonly skipped: readonly SkippedRow[];
  /** Every question that the sheet raises, answered or not. */
  readonly questions: readonly Question[];
  readonly defaultedFields: readonly (keyof ImportDefaults)[];
}

/** Awaited between chunks of rows, so that the caller can yield to the UI, or cancel by rejecting. */
type OnChunk = () => Promise<void>;

async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transformItem: (item: Item) => Result,
  onChunk?: OnChunk,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, ROWS_PER_CHUNK)) {
    if (results.length > 0) await onChunk?.();
    results.push(...chunk.map(transformItem));
  }
  return results;
}

/** Separates repeated headers, and the rows under a different header, to which the mapping does not apply. */
function selectTableRows(readers: readonly RowReader[]): { tableReaders: RowReader[]; otherRows: SkippedRow[] } {
  const tableReaders: RowReader[] = [];
  const otherRows: SkippedRow[] = [];
  let isOtherTable = false;
  for (const reader of readers) {
    const { row, sheet, date } = reader;
    const isHeader = date.kind === 'invalidDate' && isHeaderRow(row);
    if (isHeader) isOtherTable = toLookupKey(row.cells.join()) !== toLookupKey(sheet.headerCells.join());
    if (isOtherTable) otherRows.push({ line: row.line, reason: 'otherTable' });
    else if (isHeader) otherRows.push({ line: row.line, reason: 'repeatedHeader' });
    else tableReaders.push(reader);
  }
  return { tableReaders, otherRows };
}

function readGameOrSkip(reader: RowReader, facts: SheetFacts): ImportedGame | SkippedRow {
  try {
    return readGame(reader, facts);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return { line: reader.row.line, ...error.problem };
  }
}

function collectQuestions(readers: readonly RowReader[]): Question[] {
  const questionsById = new Map<string, Question>();
  for (const question of readers.flatMap((reader) => reader.questions)) {
    if (!questionsById.has(question.id)) questionsById.set(question.id, question);
  }
  return [...questionsById.values()];
}

/** Accounts for every row of `sheet`, as either a game or a skipped row. */
export async function buildPreview(sheet: Sheet, settings: ImportSettings, onChunk?: OnChunk): Promise<ImportPreview> {
  const knownAnswers = sheet.isOwnExport ? createOverlapAnswers('no') : {};
  const rowSettings = { ...settings, answers: { ...settings.answers, ...knownAnswers } };
  const readers = await mapInChunks(sheet.rows, (row) => new RowReader(sheet, row, rowSettings), onChunk);
  const { tableReaders, otherRows } = selectTableRows(readers);
  const facts = collectSheetFacts(tableReaders);
  const results = await mapInChunks(tableReaders, (reader) => readGameOrSkip(reader, facts), onChunk);
  const skippedRows = [...otherRows, ...results.filter((result) => 'reason' in result)];

  return {
    games: results.filter((result) => 'points' in result),
    skipped: skippedRows.sort((left, right) => left.line - right.line),
    questions: collectQuestions(tableReaders).filter(({ id }) => !(id in knownAnswers)),
    defaultedFields: [...new Set(tableReaders.flatMap((reader) => reader.defaultedFields))],
  };
}
