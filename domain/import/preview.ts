import { isHeaderRow } from './header';
import { findPossibleDateOrders, isDate } from './parseDate';
import { createOverlapAnswers, type Question } from './questions';
import { readGame, type SheetFacts } from './readGame';
import { RowError, RowReader } from './rowReader';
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

function findPlayerNames(readers: readonly RowReader[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const reader of readers) {
    const name = reader.getText('player');
    const key = name.toLowerCase();
    if (name !== '' && !namesByKey.has(key) && isDate(reader.getText('date'))) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

function collectSheetFacts(readers: readonly RowReader[]): SheetFacts {
  return {
    dateOrders: findPossibleDateOrders(readers.map((reader) => reader.getText('date'))),
    playerNames: findPlayerNames(readers),
    hasMinutes: readers.some((reader) => /\d/.test(reader.getText('minutesPlayed'))),
  };
}

/** Separates repeated headers, and the rows under a different header, to which the mapping does not apply. */
function selectTableRows(readers: readonly RowReader[]): { tableReaders: RowReader[]; skipped: SkippedRow[] } {
  const tableReaders: RowReader[] = [];
  const skipped: SkippedRow[] = [];
  let isOtherTable = false;
  for (const reader of readers) {
    const { row, sheet } = reader;
    const isHeader = !/\d/.test(reader.getText('date')) && isHeaderRow(row);
    if (isHeader) isOtherTable = toLookupKey(row.cells.join()) !== toLookupKey(sheet.headerCells.join());
    if (isOtherTable || isHeader)
      skipped.push({ line: row.line, reason: isOtherTable ? 'otherTable' : 'repeatedHeader' });
    else tableReaders.push(reader);
  }
  return { tableReaders, skipped };
}

/**
 * Accounts for every row of `sheet`, as either a game or a skipped row. `onChunk` is awaited between chunks of rows,
 * so that the caller can yield to the UI, or cancel by rejecting.
 */
export async function buildPreview(
  sheet: Sheet,
  settings: ImportSettings,
  onChunk?: () => Promise<void>,
): Promise<ImportPreview> {
  const knownAnswers = sheet.isOwnExport ? createOverlapAnswers('no') : {};
  const rowSettings = { ...settings, answers: { ...settings.answers, ...knownAnswers } };
  const { tableReaders, skipped } = selectTableRows(sheet.rows.map((row) => new RowReader(sheet, row, rowSettings)));
  const facts = collectSheetFacts(tableReaders);

  const games: ImportedGame[] = [];
  const questionsById = new Map<string, Question>();
  for (const [index, reader] of tableReaders.entries()) {
    if (index % ROWS_PER_CHUNK === ROWS_PER_CHUNK - 1) await onChunk?.();
    try {
      games.push(readGame(reader, facts));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skipped.push({ line: reader.row.line, ...error.problem });
    }
    for (const question of reader.questions) {
      if (!questionsById.has(question.id) && !(question.id in knownAnswers)) questionsById.set(question.id, question);
    }
  }

  return {
    games,
    skipped: skipped.sort((left, right) => left.line - right.line),
    questions: [...questionsById.values()],
    defaultedFields: [...new Set(tableReaders.flatMap((reader) => reader.defaultedFields))],
  };
}
