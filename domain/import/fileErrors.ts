import { MEGABYTE } from '../limits';

export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 200;

type FileErrorReason =
  'actionsExport' | 'brokenQuotes' | 'noGames' | 'notUtf8' | 'tooLarge' | 'tooManyColumns' | 'tooManyRows';

/** The file as a whole cannot be imported. */
export class ImportFileError extends Error {
  constructor(
    readonly reason: FileErrorReason,
    readonly line?: number,
  ) {
    super(`The import file was refused with reason=${reason}`);
  }
}

/** Call it before reading a file, so that an oversized one is never loaded. */
export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) throw new ImportFileError('tooLarge');
}
