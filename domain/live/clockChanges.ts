import { clampNumber } from '../utils/numbers';
import { correctClock, getElapsedMs, isClockRunning, MAX_CLOCK_MS, pauseClock, startClock, type Clock } from './clock';
import { findParticipant, getBenchPlayerIds, type LiveFixture, type Participant } from './liveFixture';
import { createMissingGameChanges } from './matchGames';
import type { Change } from '../sync/changes';

function createPlayerClockChanges(fixture: LiveFixture, participant: Participant, clock: Clock): Change[] {
  const { elapsedMs, runningSince } = participant.clock;
  if (clock.elapsedMs === elapsedMs && clock.runningSince === runningSince) return [];
  return [
    ...createMissingGameChanges(fixture, participant),
    { entity: 'game', op: 'update', payload: { id: participant.gameId, clock } },
  ];
}

/** Applies `transformClock` to the match clock, if there is one, and to the clock of each of `participants`. */
function createClockChanges(
  fixture: LiveFixture,
  participants: readonly Participant[],
  transformClock: (clock: Clock) => Clock,
): Change[] {
  const { entity, id, clock } = fixture.record;
  const playerChanges = participants.flatMap((participant) =>
    createPlayerClockChanges(fixture, participant, transformClock(participant.clock)),
  );
  if (entity === 'game') return playerChanges;
  const payload = { id, clock: transformClock(clock), benchPlayerIds: getBenchPlayerIds(fixture.participants) };
  return [{ entity, op: 'update', payload }, ...playerChanges];
}

function getPitchParticipants(fixture: LiveFixture): Participant[] {
  return fixture.participants.filter((participant) => !participant.isOnBench);
}

function shiftClock(clock: Clock, offsetMs: number, now: number): Clock {
  return correctClock(clock, clampNumber(getElapsedMs(clock, now) + offsetMs, 0, MAX_CLOCK_MS), now);
}

export function createStartChanges(fixture: LiveFixture, now: number): Change[] {
  return createClockChanges(fixture, getPitchParticipants(fixture), (clock) => startClock(clock, now));
}

export function createPauseChanges(fixture: LiveFixture, now: number): Change[] {
  return createClockChanges(fixture, fixture.participants, (clock) => pauseClock(clock, now));
}

/** A clock that ran to the limit is not paused there, because an auto-finish would then credit all of those minutes. */
export function createStopChanges(fixture: LiveFixture, now: number): Change[] {
  const participants = fixture.participants.filter(({ clock }) => getElapsedMs(clock, now) < MAX_CLOCK_MS);
  return createClockChanges(fixture, participants, (clock) => pauseClock(clock, now));
}

/** Moves the main clock by `offsetMs`, and with it the clocks of the players on the pitch. */
export function createCorrectionChanges(fixture: LiveFixture, offsetMs: number, now: number): Change[] {
  return createClockChanges(fixture, getPitchParticipants(fixture), (clock) => shiftClock(clock, offsetMs, now));
}

export function createPlayerCorrectionChanges(
  fixture: LiveFixture,
  playerId: string,
  offsetMs: number,
  now: number,
): Change[] {
  const participant = findParticipant(fixture, playerId);
  if (!participant) return [];
  return createPlayerClockChanges(fixture, participant, shiftClock(participant.clock, offsetMs, now));
}

/** Moves a player between the pitch and the bench. Their clock runs only on the pitch, while the match clock does. */
export function createSubstitutionChanges(
  fixture: LiveFixture,
  playerId: string,
  destination: 'pitch' | 'bench',
  now: number,
): Change[] {
  const { record } = fixture;
  const participant = findParticipant(fixture, playerId);
  if (!participant || record.entity === 'game') return [];

  const otherBenchIds = getBenchPlayerIds(fixture.participants).filter((id) => id !== playerId);
  const benchPlayerIds = destination === 'bench' ? [...otherBenchIds, playerId] : otherBenchIds;
  const isPlaying = destination === 'pitch' && isClockRunning(record.clock);
  const clock = isPlaying ? startClock(participant.clock, now) : pauseClock(participant.clock, now);
  return [
    { entity: 'match', op: 'update', payload: { id: record.id, benchPlayerIds } },
    ...createPlayerClockChanges(fixture, participant, clock),
  ];
}

/** Adds a late arrival to the line-up, on the bench. */
export function createLateArrivalChanges({ record }: LiveFixture, playerId: string): Change[] {
  if (record.entity === 'game' || record.playerIds.includes(playerId)) return [];
  const lineup = { playerIds: [...record.playerIds, playerId], benchPlayerIds: [...record.benchPlayerIds, playerId] };
  return [{ entity: 'match', op: 'update', payload: { id: record.id, ...lineup } }];
}
