import { isClockRunning, UNSTARTED_CLOCK, type Clock } from './clock';
import { isAwaitingFinish, LIVE_GAME_TIMEOUT_MS } from '../games/gameStatus';
import { compareNewestFirst } from '../ordering';
import { isActiveRecord, type Game, type Match, type RecordLookup } from '../records';

/** Two parts, a prefix and a separator fit the 64 characters of `idSchema`. */
const ID_PART_LENGTH = 31;

export interface Participant {
  readonly playerId: string;
  readonly gameId: string;
  /** Undefined in a match until the player's first minute or action. */
  readonly game: Game | undefined;
  /** The player's own time on the pitch. */
  readonly clock: Clock;
  readonly isOnBench: boolean;
}

/** What Live log works on: one player's game, or a match with a game for each player. */
export interface LiveFixture {
  /** Holds the fixture's id, details and main clock. */
  readonly record: Game | Match;
  readonly participants: readonly Participant[];
}

/** The id is derived, so two devices that bring on the same player create the same game. */
export function getMatchGameId(matchId: string, playerId: string): string {
  return `g${playerId.slice(-ID_PART_LENGTH)}_${matchId.slice(-ID_PART_LENGTH)}`;
}

export function getMatchGames(match: Match, getRecord: RecordLookup): Game[] {
  return match.playerIds
    .map((playerId) => getRecord(getMatchGameId(match.id, playerId)))
    .filter((record) => isActiveRecord(record, 'game'));
}

export function getFixtureGames(fixture: LiveFixture): Game[] {
  return fixture.participants.map(({ game }) => game).filter((game) => game !== undefined);
}

export function findParticipant(fixture: LiveFixture, playerId: string): Participant | undefined {
  return fixture.participants.find((participant) => participant.playerId === playerId);
}

type Lineup = readonly Pick<Participant, 'playerId' | 'isOnBench'>[];

export function getBenchPlayerIds(lineup: Lineup): string[] {
  return lineup.filter(({ isOnBench }) => isOnBench).map(({ playerId }) => playerId);
}

/** If `playerId` was taken off between the two line-ups, returns the first player who came on. */
export function findReplacementId(playerId: string, previousLineup: Lineup, lineup: Lineup): string | undefined {
  const previousBenchIds = getBenchPlayerIds(previousLineup);
  const benchIds = getBenchPlayerIds(lineup);
  const wasTakenOff = benchIds.includes(playerId) && !previousBenchIds.includes(playerId);
  return wasTakenOff ? previousBenchIds.find((id) => !benchIds.includes(id)) : undefined;
}

/** Returns undefined for a player whose game a person has finished or deleted. */
function readParticipant(match: Match, playerId: string, getRecord: RecordLookup): Participant | undefined {
  const gameId = getMatchGameId(match.id, playerId);
  const game = getRecord(gameId);
  if (game !== undefined && !(isActiveRecord(game, 'game') && isAwaitingFinish(game))) return undefined;
  const clock = game?.clock ?? UNSTARTED_CLOCK;
  // Each clock syncs on its own, but the bench list is one field, which keeps only one of two concurrent substitutions.
  const isOnBench = isClockRunning(match.clock) ? !isClockRunning(clock) : match.benchPlayerIds.includes(playerId);
  return { playerId, gameId, game, clock, isOnBench };
}

function readMatchFixture(match: Match, getRecord: RecordLookup): LiveFixture | undefined {
  if (match.isFinished) return undefined;
  const participants = match.playerIds
    .map((playerId) => readParticipant(match, playerId, getRecord))
    .filter((participant) => participant !== undefined);
  const hasClosedGame = participants.length < match.playerIds.length;
  const hasOpenGame = participants.some(({ game }) => game !== undefined);
  // Unused substitutes do not keep a match open after its games were finished or deleted one by one.
  return hasClosedGame && !hasOpenGame ? undefined : { record: match, participants };
}

function readGameFixture(game: Game, getRecord: RecordLookup): LiveFixture | undefined {
  if (!isAwaitingFinish(game)) return undefined;
  const match = game.matchId === null ? undefined : getRecord(game.matchId);
  const matchFixture = isActiveRecord(match, 'match') ? readMatchFixture(match, getRecord) : undefined;
  if (matchFixture?.participants.some(({ gameId }) => gameId === game.id)) return matchFixture;
  const participant = { playerId: game.playerId, gameId: game.id, game, clock: game.clock, isOnBench: false };
  return { record: game, participants: [participant] };
}

/**
 * `id` is that of a game or a match; a game of an open match resolves to the match. Returns undefined once a person has
 * finished or deleted the fixture. An auto-finished one can still be logged.
 */
export function readLiveFixture(id: string, getRecord: RecordLookup): LiveFixture | undefined {
  const record = getRecord(id);
  if (isActiveRecord(record, 'match')) return readMatchFixture(record, getRecord);
  return isActiveRecord(record, 'game') ? readGameFixture(record, getRecord) : undefined;
}

/** Returns the fixtures that the app offers to resume, newest first. */
export function listResumableFixtures(
  liveGames: readonly Game[],
  matches: readonly Match[],
  getRecord: RecordLookup,
  now: number,
): LiveFixture[] {
  const recentMatches = matches.filter((match) => now < match.createdAt + LIVE_GAME_TIMEOUT_MS);
  const fixturesById = new Map<string, LiveFixture>();
  for (const { id } of [...recentMatches, ...liveGames]) {
    const fixture = readLiveFixture(id, getRecord);
    if (fixture) fixturesById.set(fixture.record.id, fixture);
  }
  return [...fixturesById.values()].sort((left, right) => compareNewestFirst(left.record, right.record));
}
