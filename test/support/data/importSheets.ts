import { generateCsv, type CsvTable } from '../../../domain/export/csvExport';
import { guessMapping } from '../../../domain/import/columnMapping';
import { buildPreview } from '../../../domain/import/preview';
import { readSheet } from '../../../domain/import/readSheet';
import { INITIAL_DEFAULTS, type ImportSettings } from '../../../domain/import/types';
import type { Change } from '../../../domain/sync/changes';
import { createRecords } from './applyChanges';

/** Reads `content` with the guessed columns, as the app does before the user changes anything. */
export function previewSheet(content: string | Buffer, settings: Partial<ImportSettings> = {}) {
  const sheet = readSheet(Buffer.from(content));
  const mapping = guessMapping(sheet.columns);
  return buildPreview(sheet, { mapping, answers: {}, defaults: INITIAL_DEFAULTS, today: '2026-01-01', ...settings });
}

export function exportCsvText(table: CsvTable, changes: readonly Change[], usesDecimalComma = false) {
  const source = {
    players: createRecords(changes, 'player'),
    finishedGames: createRecords(changes, 'game'),
    usesDecimalComma,
  };
  return [...generateCsv(table, source)].map((chunk) => chunk.text).join('');
}

/** One game a day, from 1 January 2010. */
export function createLargeSheet(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = new Date(Date.UTC(2010, 0, 1 + index)).toISOString().slice(0, 10);
    return `${date},Team ${index % 40},60,${index % 3},${index % 25}`;
  });
  return ['Date,Opponent,Minutes,Goals,Passes completed', ...rows].join('\n');
}
