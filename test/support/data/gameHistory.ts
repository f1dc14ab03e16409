import { addWeeks } from 'date-fns';
import { parseCalendarDate, toCalendarDate } from '../../../domain/utils/calendarDate';
import { compareNewestFirst } from '../../../domain/ordering';
import type { CreateFields } from '../../../domain/sync/changes';
import { buildFinishedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { createRecords } from './applyChanges';

const FIRST_DATE = parseCalendarDate('2025-08-02');

export type GameFields = Partial<CreateFields<'game'>>;

/** Builds one player's finished games, weekly from 2 August 2025. Takes them oldest first, returns them newest first. */
export function buildGameHistory(fieldsByGame: readonly GameFields[]) {
  const player = buildPlayer();
  const games = fieldsByGame.map((fields, index) =>
    buildFinishedGame(player.payload.id, { date: toCalendarDate(addWeeks(FIRST_DATE, index)), ...fields }),
  );
  return createRecords([player, ...games], 'game').sort(compareNewestFirst);
}

export function repeatFields(gameCount: number, fields: GameFields = {}) {
  return Array.from({ length: gameCount }, () => fields);
}

/** The fields of a game with no minutes that scores exactly `points`. */
export function createPointsFields(points: number) {
  return { minutesPlayed: 0, totals: points < 0 ? { passLost: -points } : { passCompleted: points } };
}
