import type { TFunction } from 'i18next';
import { getColumnLabel } from '../../domain/import/columnMapping';
import { ImportFileError, MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../domain/import/fileErrors';
import type { Question } from '../../domain/import/questions';
import type { ColumnMapping, RowProblem, SheetColumn } from '../../domain/import/types';
import { MAX_ACTIONS_PER_GAME, MAX_MINUTES_PLAYED, MAX_NAME_LENGTH, MEGABYTE } from '../../domain/limits';

type Translate = TFunction<'transfer'>;

const FILE_LIMITS = {
  maxMegabytes: MAX_IMPORT_BYTES / MEGABYTE,
  maxColumns: MAX_IMPORT_COLUMNS,
  maxRows: MAX_IMPORT_ROWS,
};
const ROW_LIMITS = { maxActions: MAX_ACTIONS_PER_GAME, maxMinutes: MAX_MINUTES_PLAYED, maxNameLength: MAX_NAME_LENGTH };

export function describeFileError(t: Translate, error: unknown): string {
  if (!(error instanceof ImportFileError)) return t('fileError.unreadable');
  return t(`fileError.${error.reason}`, { ...FILE_LIMITS, line: error.line });
}

export function describeRowProblem(t: Translate, { reason, column, value }: RowProblem): string {
  return t(`skipReason.${reason}`, { ...ROW_LIMITS, column, value });
}

export function describeQuestion(t: Translate, { kind, example, line }: Question): string {
  return t(`questions.${kind}`, { example, line });
}

export function describeColumn(t: Translate, column: SheetColumn, index: number): string {
  return getColumnLabel(column) || t('columns.unnamed', { number: index + 1 });
}

/** False for the padding that a spreadsheet saves beside its table. */
export function hasContent({ name, samples }: SheetColumn): boolean {
  return name !== '' || samples.length > 0;
}

export function describeIgnoredColumns(
  t: Translate,
  columns: readonly SheetColumn[],
  mapping: ColumnMapping,
): string[] {
  return columns.flatMap((column, index) =>
    !mapping[index] && hasContent(column) ? describeColumn(t, column, index) : [],
  );
}
