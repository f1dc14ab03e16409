import { ACTION_TYPES } from '../games/actionTypes';
import type { CalendarDate } from '../utils/calendarDate';
import type { Competition, FixtureFields, GameFields, Venue } from '../schemas';
import type { Tally } from '../games/tally';
import type { Answers } from './questions';

const ATTEMPT_FIELDS = ['shotAttempts', 'passAttempts', 'dribbleAttempts'] as const;
export const COUNT_FIELDS = [...ACTION_TYPES, ...ATTEMPT_FIELDS] as const;
export const IMPORT_FIELDS = [
  'date',
  'opponent',
  'homeTeam',
  'awayTeam',
  'competition',
  'homeAway',
  'score',
  'scoreFor',
  'scoreAgainst',
  'homeScore',
  'awayScore',
  'outcome',
  'minutesPlayed',
  'rating',
  'player',
  ...COUNT_FIELDS,
] as const;

export type AttemptField = (typeof ATTEMPT_FIELDS)[number];
export type CountField = (typeof COUNT_FIELDS)[number];
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column, by column index; null for an ignored column. No field occurs twice. */
export type ColumnMapping = readonly (ImportField | null)[];

export interface SheetRow {
  /** Counts from 1, as a spreadsheet numbers its rows. */
  readonly line: number;
  readonly cells: readonly string[];
}

export interface SheetColumn {
  readonly name: string;
  /** The heading above `name` in a sheet with two header rows; otherwise empty. */
  readonly group: string;
  /** The first distinct values. */
  readonly samples: readonly string[];
}

export interface Sheet {
  readonly columns: readonly SheetColumn[];
  /** The cells of the main header row; empty when the sheet has none. */
  readonly headerCells: readonly string[];
  /** The non-empty rows below the header. */
  readonly rows: readonly SheetRow[];
  /** The number of cells in a well-formed row, trailing empty ones included. */
  readonly rowWidth: number;
  readonly isOwnExport: boolean;
}

/** Used where the sheet has no value. */
export interface ImportDefaults {
  readonly competition: Competition;
  readonly homeAway: Venue;
  /** Null counts as 0. */
  readonly minutesPlayed: number | null;
}

export const INITIAL_DEFAULTS: ImportDefaults = { competition: 'league', homeAway: 'home', minutesPlayed: null };

export interface ImportSettings {
  readonly mapping: ColumnMapping;
  readonly answers: Answers;
  readonly defaults: ImportDefaults;
  readonly today: CalendarDate;
}

export interface ImportedGame
  extends FixtureFields, Pick<GameFields, 'scoreFor' | 'scoreAgainst' | 'minutesPlayed' | 'rating'> {
  readonly line: number;
  readonly totals: Tally;
  readonly points: number;
  /** The unanswered questions on which this game depends. Its values are provisional until there are none. */
  readonly openQuestionIds: readonly string[];
}

export type SkipReason =
  | 'alreadyPresent'
  | 'didNotPlay'
  | 'extraCells'
  | 'futureDate'
  | 'incompleteScore'
  | 'inconsistentTotals'
  | 'invalidCount'
  | 'invalidDate'
  | 'invalidMinutes'
  | 'invalidRating'
  | 'invalidScore'
  | 'missingDate'
  | 'missingOpponent'
  | 'missingYear'
  | 'opponentTooLong'
  | 'otherPlayer'
  | 'otherTable'
  | 'otherTeams'
  | 'repeatedHeader'
  | 'tooManyActions'
  | 'totalRow';

export interface RowProblem {
  readonly reason: SkipReason;
  /** The label and content of the cell that caused it, if one did. */
  readonly column?: string;
  readonly value?: string;
}

export interface SkippedRow extends RowProblem {
  readonly line: number;
}
