import { findPossibleDateOrders, type DateOrder } from './parseDate';
import type { RowReader } from './rowReader';
import { toLookupKey } from './text';

/** The properties that depend on all rows of the sheet. */
export interface SheetFacts {
  readonly dateOrders: readonly DateOrder[];
  readonly playerNames: readonly string[];
  /** The teams that could be the player's, in a sheet with a column each for the home and the away team. */
  readonly ownTeamCandidates: readonly string[];
  /** Without an "(H)" somewhere, an opponent's "(A)" may name their A team. */
  readonly hasVenueSuffixes: boolean;
  readonly hasMinutes: boolean;
}

const MAX_OWN_TEAM_CANDIDATES = 50;

/** Keeps the first spelling of names that differ only in letter case. */
function findDistinctNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    if (name !== '' && !namesByKey.has(name.toLowerCase())) namesByKey.set(name.toLowerCase(), name);
  }
  return [...namesByKey.values()];
}

function findOwnTeamCandidates(readers: readonly RowReader[]): string[] {
  const pairings = readers
    .map((reader) => [reader.getText('homeTeam'), reader.getText('awayTeam')])
    .filter((teams) => teams.every(Boolean));
  const pairingKeys = pairings.map((teams) => teams.map(toLookupKey));
  const names = findDistinctNames(pairings.flat()).slice(0, MAX_OWN_TEAM_CANDIDATES);
  const namesInEveryRow = names.filter((name) => {
    const key = toLookupKey(name);
    return pairingKeys.every((keys) => keys.includes(key));
  });
  return namesInEveryRow.length > 0 ? namesInEveryRow : names;
}

export function collectSheetFacts(readers: readonly RowReader[]): SheetFacts {
  const datedReaders = readers.filter(({ date }) => date.kind === 'certain' || date.kind === 'numeric');
  return {
    dateOrders: findPossibleDateOrders(datedReaders.map((reader) => reader.date)),
    playerNames: findDistinctNames(datedReaders.map((reader) => reader.getText('player'))),
    ownTeamCandidates: findOwnTeamCandidates(datedReaders),
    hasVenueSuffixes: datedReaders.some((reader) => /\((h|home)\)$/i.test(reader.getText('opponent'))),
    hasMinutes: datedReaders.some((reader) => /\d/.test(reader.getText('minutesPlayed'))),
  };
}
