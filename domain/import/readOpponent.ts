import { fixtureFieldsSchema, type Venue } from '../schemas';
import { isSummaryWord, parseVenue } from './cellWords';
import { RowError, type RowReader } from './rowReader';
import type { SheetFacts } from './sheetFacts';
import { toLookupKey } from './text';

const VERSUS_PREFIX_PATTERN = /^(?:v|vs|Vs|VS)\.? /;
/** Lower case only: "At Madrid" abbreviates Atlético. */
const AWAY_PREFIX_PATTERN = /^(?:at|@) /;
const VENUE_SUFFIX_PATTERN = / ?\((h|a|n|home|away)\)$/i;

interface WrittenOpponent {
  readonly name: string;
  /** Set when the way in which the opponent is written also states the venue. */
  readonly venue: Venue | null;
}

function readFromTeamColumns(reader: RowReader, options: readonly string[]): WrittenOpponent {
  const homeTeam = reader.getText('homeTeam');
  const awayTeam = reader.getText('awayTeam');
  if (homeTeam === '' || awayTeam === '') return { name: '', venue: null };

  let [ownTeam = ''] = options;
  if (options.length > 1) ownTeam = reader.askQuestion({ kind: 'ownTeam', options, provisionalAnswer: ownTeam });
  if (toLookupKey(homeTeam) === toLookupKey(ownTeam)) return { name: awayTeam, venue: 'home' };
  if (toLookupKey(awayTeam) === toLookupKey(ownTeam)) return { name: homeTeam, venue: 'away' };
  throw new RowError({ reason: 'otherTeams', value: ownTeam });
}

function readFromOpponentColumn(reader: RowReader, hasVenueSuffixes: boolean): WrittenOpponent {
  const text = reader.getText('opponent');
  if (reader.sheet.isOwnExport) return { name: text, venue: null };
  if (isSummaryWord(text)) throw new RowError({ reason: 'totalRow' });
  if (AWAY_PREFIX_PATTERN.test(text)) return { name: text.replace(AWAY_PREFIX_PATTERN, ''), venue: 'away' };

  const name = text.replace(VERSUS_PREFIX_PATTERN, '');
  const suffix = hasVenueSuffixes ? VENUE_SUFFIX_PATTERN.exec(name) : null;
  return suffix ? { name: name.slice(0, suffix.index), venue: parseVenue(suffix[0]) } : { name, venue: null };
}

export function readOpponent(reader: RowReader, facts: SheetFacts): WrittenOpponent {
  const opponent = reader.hasColumn('opponent')
    ? readFromOpponentColumn(reader, facts.hasVenueSuffixes)
    : readFromTeamColumns(reader, facts.ownTeamCandidates);
  if (!fixtureFieldsSchema.shape.opponent.safeParse(opponent.name).success) {
    throw new RowError({ reason: opponent.name === '' ? 'missingOpponent' : 'opponentTooLong' });
  }
  return opponent;
}
