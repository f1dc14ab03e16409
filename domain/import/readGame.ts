import type { CalendarDate } from '../utils/calendarDate';
import { MAX_MINUTES_PLAYED, MAX_RATING, MIN_RATING, RATING_STEP } from '../limits';
import { calculatePoints } from '../games/points';
import type { Competition, Venue } from '../schemas';
import { countActions } from '../games/tally';
import {
  isAbsenceMarker,
  isBlank,
  isMissingValueMarker,
  isSummaryLabel,
  parseCompetition,
  parseVenue,
} from './cellWords';
import type { DateOrder } from './parseDate';
import { parseMinutes, parseRating } from './parseNumbers';
import { ALL_ROWS } from './questions';
import { readOpponent } from './readOpponent';
import { readScore } from './readScore';
import { readTotals } from './readTotals';
import { RowError, type RowReader } from './rowReader';
import type { SheetFacts } from './sheetFacts';
import { COUNT_FIELDS, type ImportedGame, type ImportField } from './types';

const NUMERIC_FIELDS: readonly ImportField[] = ['minutesPlayed', 'rating', 'score', 'scoreFor', ...COUNT_FIELDS];

/** An unquoted separator inside a value shifts every later cell into the wrong column. */
function assertRowWidth({ row: { cells }, sheet }: RowReader): void {
  if (cells.length > sheet.rowWidth || cells.slice(sheet.columns.length).some(Boolean)) {
    throw new RowError({ reason: 'extraCells' });
  }
}

function assertChosenPlayer(reader: RowReader, playerNames: readonly string[]): void {
  if (playerNames.length < 2) return;
  const chosenName = reader.askQuestion({
    kind: 'player',
    options: [...playerNames, ALL_ROWS],
    provisionalAnswer: ALL_ROWS,
  });
  const isChosen = chosenName === ALL_ROWS || chosenName.toLowerCase() === reader.getText('player').toLowerCase();
  if (!isChosen) throw reader.createError('otherPlayer', 'player');
}

function readDate(reader: RowReader, dateOrders: readonly DateOrder[]): CalendarDate {
  const text = reader.getText('date');
  const parsed = reader.date;
  if (parsed.kind === 'certain') return parsed.date;
  if (parsed.kind !== 'numeric') {
    if (parsed.kind === 'invalidDate' && reader.row.cells.some(isSummaryLabel))
      throw new RowError({ reason: 'totalRow' });
    throw reader.createError(isBlank(text) ? 'missingDate' : parsed.kind, 'date');
  }

  let [order = 'dayFirst'] = dateOrders;
  if (new Set(dateOrders.map((candidate) => parsed.datesByOrder[candidate])).size > 1) {
    order = reader.askQuestion({ kind: 'dateOrder', example: text, options: dateOrders, provisionalAnswer: order });
  }
  const date = parsed.datesByOrder[order];
  if (!date) throw reader.createError('invalidDate', 'date');
  return date;
}

function readMinutes(reader: RowReader): number | null {
  const minutes = reader.readValue('minutesPlayed', parseMinutes, 'invalidMinutes');
  if (minutes !== null && minutes > MAX_MINUTES_PLAYED) throw reader.createError('invalidMinutes', 'minutesPlayed');
  return minutes;
}

function readRating(reader: RowReader): number | null {
  const rating = reader.readValue('rating', parseRating, 'invalidRating');
  if (rating === null) return null;
  if (rating < MIN_RATING || rating > MAX_RATING) throw reader.createError('invalidRating', 'rating');
  const roundedRating = Math.round(rating / RATING_STEP) * RATING_STEP;
  if (roundedRating === rating) return rating;
  const answer = reader.askQuestion({
    kind: 'ratingStep',
    example: reader.getText('rating'),
    provisionalAnswer: 'round',
  });
  return answer === 'round' ? roundedRating : null;
}

function readCompetition(reader: RowReader): Competition {
  const subject = reader.getText('competition');
  if (isBlank(subject)) return reader.getDefault('competition');
  return parseCompetition(subject) ?? reader.askQuestion({ kind: 'competition', subject, provisionalAnswer: 'league' });
}

function readVenue(reader: RowReader, impliedVenue: Venue | null): Venue {
  const subject = reader.getText('homeAway');
  if (isBlank(subject)) return impliedVenue ?? reader.getDefault('homeAway');
  return (
    parseVenue(subject) ?? impliedVenue ?? reader.askQuestion({ kind: 'venue', subject, provisionalAnswer: 'home' })
  );
}

/** Decides whether a row with no minutes, actions or rating is a missed game or a played one. */
function isMissedGame(reader: RowReader, minutes: number | null, hasMinutes: boolean): boolean {
  if (minutes === 0 || reader.row.cells.some(isAbsenceMarker)) return true;
  const countTexts = COUNT_FIELDS.filter((field) => reader.hasColumn(field)).map((field) => reader.getText(field));
  return hasMinutes ? countTexts.every(isBlank) : countTexts.length > 0 && countTexts.every(isMissingValueMarker);
}

/** Throws `RowError` when the row is not a game that was played, or cannot be read with certainty. */
export function readGame(reader: RowReader, facts: SheetFacts): ImportedGame {
  assertRowWidth(reader);
  const date = readDate(reader, facts.dateOrders);
  assertChosenPlayer(reader, facts.playerNames);
  const nonNumericTexts = NUMERIC_FIELDS.map((field) => reader.getText(field)).filter((text) => /^\D/.test(text));
  if (nonNumericTexts.some(isAbsenceMarker)) throw new RowError({ reason: 'didNotPlay' });

  const opponent = readOpponent(reader, facts);
  const minutes = readMinutes(reader);
  const totals = readTotals(reader);
  const hasFigures = Boolean(minutes) || countActions(totals) > 0 || Boolean(parseRating(reader.getText('rating')));
  if (!hasFigures && !reader.sheet.isOwnExport) {
    if (date > reader.settings.today) throw reader.createError('futureDate', 'date');
    if (isMissedGame(reader, minutes, facts.hasMinutes)) throw new RowError({ reason: 'didNotPlay' });
  }

  const homeAway = readVenue(reader, opponent.venue);
  const minutesPlayed = minutes ?? reader.getDefault('minutesPlayed') ?? 0;
  return {
    line: reader.row.line,
    date,
    opponent: opponent.name,
    competition: readCompetition(reader),
    homeAway,
    ...readScore(reader, homeAway),
    minutesPlayed,
    rating: readRating(reader),
    totals,
    points: calculatePoints(totals, minutesPlayed),
    openQuestionIds: reader.openQuestionIds,
  };
}
