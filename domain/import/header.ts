import { guessMapping } from './columnMapping';
import { FIELDS_BY_EXACT_NAME } from './columnNames';
import { isDate } from './parseDate';
import { toLookupKey } from './text';
import type { SheetColumn, SheetRow } from './types';

/** How many rows are searched for the header, and sampled below it. */
export const SEARCH_ROW_COUNT = 50;
const MAX_SAMPLE_COUNT = 10;

interface Header {
  readonly columns: readonly SheetColumn[];
  readonly headerCells: readonly string[];
  readonly firstDataIndex: number;
}

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

/** True for a row that names the date or opponent column among others, and holds no date itself. */
export function isHeaderRow(row: SheetRow): boolean {
  const fields = row.cells.map((cell) => FIELDS_BY_EXACT_NAME.get(toLookupKey(cell)));
  return (
    (fields.includes('date') || fields.includes('opponent')) && countFilledCells(row) > 1 && !row.cells.some(isDate)
  );
}

function createColumns(
  groupCells: readonly string[],
  nameCells: readonly string[],
  dataRows: readonly SheetRow[],
): SheetColumn[] {
  let group = '';
  return Array.from({ length: Math.max(groupCells.length, nameCells.length) }, (_, index) => {
    const values = dataRows.map((row) => row.cells[index] ?? '').filter(Boolean);
    const samples = [...new Set(values)].slice(0, MAX_SAMPLE_COUNT);
    // A merged cell is saved in its first column and first row only.
    const name = nameCells[index];
    group = name ? groupCells[index] || group : '';
    return { group, name: name || groupCells[index] || '', samples };
  });
}

export function countMappedColumns({ columns }: Header): number {
  return guessMapping(columns).filter(Boolean).length;
}

/** Returns null when `rows` has neither a header nor a row with a date. */
export function findHeader(rows: readonly SheetRow[]): Header | null {
  const searchedRows = rows.slice(0, SEARCH_ROW_COUNT);
  let headerIndex = searchedRows.findIndex(isHeaderRow);
  if (headerIndex < 0) {
    const firstDatedIndex = searchedRows.findIndex((row) => countFilledCells(row) > 1 && row.cells.some(isDate));
    if (firstDatedIndex < 0) return null;
    headerIndex = firstDatedIndex - 1;
  }
  const getCells = (index: number): readonly string[] => rows[index]?.cells ?? [];
  const headerCells = getCells(headerIndex);
  const nextCells = getCells(headerIndex + 1);

  function createHeader(groupCells: readonly string[], nameCells: readonly string[], firstDataIndex: number): Header {
    const dataRows = rows.slice(firstDataIndex, firstDataIndex + SEARCH_ROW_COUNT);
    return { headerCells, firstDataIndex, columns: createColumns(groupCells, nameCells, dataRows) };
  }

  if (headerIndex < 0)
    return createHeader(
      [],
      nextCells.map(() => ''),
      0,
    );

  const groupedHeader = createHeader(getCells(headerIndex - 1), headerCells, headerIndex + 1);
  const names = headerCells.filter(Boolean);
  const hasRepeatedNames = new Set(names).size < names.length;
  if (
    hasRepeatedNames &&
    getCells(headerIndex - 1)
      .slice(1)
      .some(Boolean)
  )
    return groupedHeader;

  // Otherwise, a neighbouring row is part of the header only if it makes more columns recognisable.
  const candidates = [createHeader([], headerCells, headerIndex + 1), groupedHeader];
  if (!nextCells.some((cell) => /\d/.test(cell))) {
    const twoRowHeader = createHeader(headerCells, nextCells, headerIndex + 2);
    if (nextCells.filter((cell) => FIELDS_BY_EXACT_NAME.has(toLookupKey(cell))).length > 1) return twoRowHeader;
    candidates.push(twoRowHeader);
  }
  return candidates.reduce((best, header) => (countMappedColumns(header) > countMappedColumns(best) ? header : best));
}
