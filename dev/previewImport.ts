import { createInstance } from 'i18next';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { toCalendarDate } from '../domain/utils/calendarDate';
import { assignField, findMissingFields, guessMapping } from '../domain/import/columnMapping';
import { assertImportSize, ImportFileError } from '../domain/import/fileErrors';
import { buildPreview } from '../domain/import/preview';
import { createOverlapAnswers, findOpenQuestions } from '../domain/import/questions';
import { readSheet } from '../domain/import/readSheet';
import {
  IMPORT_FIELDS,
  INITIAL_DEFAULTS,
  type ColumnMapping,
  type ImportedGame,
  type Sheet,
} from '../domain/import/types';
import { MAX_MINUTES_PLAYED } from '../domain/limits';
import { gameFieldsSchema } from '../domain/schemas';
import transfer from '../src/i18n/locales/en/transfer.json';
import {
  describeFileError,
  describeIgnoredColumns,
  describeQuestion,
  describeRowProblem,
} from '../src/utils/importText';

const USAGE =
  'Usage: npm run -s preview-import -- FILE [--answer ID=OPTION]... [--column NUMBER=FIELD]... [--overlap yes|no] [--minutes N]';

const OPTIONS = {
  answer: { type: 'string', multiple: true },
  column: { type: 'string', multiple: true },
  overlap: { type: 'string' },
  minutes: { type: 'string', default: '0' },
} as const;

const i18n = createInstance();
const t = i18n.getFixedT('en', 'transfer');

function splitAssignment(argument: string): [key: string, value: string] {
  const separatorIndex = argument.lastIndexOf('=');
  if (separatorIndex < 0) throw new Error(USAGE);
  return [argument.slice(0, separatorIndex), argument.slice(separatorIndex + 1)];
}

function createMapping({ columns }: Sheet, assignments: readonly string[]): ColumnMapping {
  let mapping = guessMapping(columns);
  for (const [columnNumber, fieldName] of assignments.map(splitAssignment)) {
    const columnIndex = Number(columnNumber) - 1;
    const field = fieldName === 'ignore' ? null : IMPORT_FIELDS.find((candidate) => candidate === fieldName);
    if (field === undefined || !columns[columnIndex]) {
      throw new Error(
        `--column takes a number from 1 to ${columns.length} and one of: ignore, ${IMPORT_FIELDS.join(', ')}`,
      );
    }
    mapping = assignField(mapping, columnIndex, field);
  }
  const [missingField] = findMissingFields(mapping);
  if (missingField)
    throw new Error(`No column was recognised as ${missingField}. Pass --column NUMBER=${missingField}.`);
  return mapping;
}

/** Prints null in place of a value that only an answer can give. */
function formatGame(game: ImportedGame): object {
  const isOpen = (kind: string): boolean => game.openQuestionIds.some((id) => id.startsWith(kind));
  return {
    ...game,
    ...(isOpen('dateOrder') && { date: null }),
    ...(isOpen('competition') && { competition: null }),
    ...(isOpen('venue') && { homeAway: null }),
    ...(isOpen('scoreOrder') && { scoreFor: null, scoreAgainst: null }),
    ...(isOpen('ratingStep') && { rating: null }),
  };
}

async function printPreview(): Promise<void> {
  await i18n.init({ lng: 'en', resources: { en: { transfer } }, interpolation: { escapeValue: false } });
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (!positionals[0] || positionals.length > 1) throw new Error(USAGE);
  const minutesPlayed = gameFieldsSchema.shape.minutesPlayed.safeParse(Number(values.minutes)).data;
  if (minutesPlayed === undefined) throw new Error(`--minutes takes an integer from 0 to ${MAX_MINUTES_PLAYED}.`);

  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  assertImportSize((await stat(filePath)).size);
  const sheet = readSheet(await readFile(filePath));
  const mapping = createMapping(sheet, values.column ?? []);
  const answers = {
    ...(values.overlap ? createOverlapAnswers(values.overlap) : {}),
    ...Object.fromEntries((values.answer ?? []).map(splitAssignment)),
  };
  const defaults = { ...INITIAL_DEFAULTS, minutesPlayed };
  const preview = await buildPreview(sheet, { mapping, answers, defaults, today: toCalendarDate(new Date()) });

  const output = {
    games: preview.games.map(formatGame),
    skipped: preview.skipped.map((row) => ({ ...row, message: describeRowProblem(t, row) })),
    questions: findOpenQuestions(preview.questions, answers).map((question) => ({
      ...question,
      message: describeQuestion(t, question),
    })),
    ignoredColumns: describeIgnoredColumns(t, sheet.columns, mapping),
  };
  console.log(JSON.stringify(output, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(
    error instanceof ImportFileError ? `${t('import.fileErrorTitle')}. ${describeFileError(t, error)}` : error.message,
  );
  process.exitCode = 1;
});
