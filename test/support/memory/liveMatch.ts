import { randomUUID } from 'node:crypto';
import { commitOrThrow, restoreReplica, sendChanges } from '../../../dev/client/nodeReplica';
import type { ActionType } from '../../../domain/games/actionTypes';
import { createSubstitutionChanges } from '../../../domain/live/clockChanges';
import { createLogChanges } from '../../../domain/live/fixtureActions';
import { createFixtureFinishChanges, getFinishDefaults, type FixtureResult } from '../../../domain/live/fixtureFinish';
import { listResumableFixtures, readLiveFixture, type LiveFixture } from '../../../domain/live/liveFixture';
import { createNewGameChange } from '../../../domain/live/newGame';
import type { Change } from '../../../domain/sync/changes';
import { MINUTE_MS } from '../../../domain/utils/time';
import type { Replica } from '../../../src/stores/replica';
import { createMemoryServer } from './memoryServer';

export const MATCH_ID = 'match';

function createPhone(replica: Replica, getTime: () => number) {
  const { view, deviceId } = replica;
  const readFixture = () => readLiveFixture(MATCH_ID, view.getRecord)!;
  const commit = (changes: Change[]) => void commitOrThrow(replica, changes);
  const runCommand = (buildChanges: (fixture: LiveFixture, now: number) => Change[]) =>
    commit(buildChanges(readFixture(), getTime()));

  return {
    replica,
    readFixture,
    commit,
    runCommand,
    logAction: (playerId: string, type: ActionType) =>
      runCommand((fixture, now) => createLogChanges(fixture, playerId, { id: randomUUID(), type, deviceId }, now)),
    substitutePlayer: (playerId: string, destination: 'pitch' | 'bench') =>
      runCommand((fixture, now) => createSubstitutionChanges(fixture, playerId, destination, now)),
    finishMatch: (overrides: Partial<FixtureResult> = {}) =>
      runCommand((fixture, now) => {
        const result = { results: getFinishDefaults(fixture, now).results, editedScore: {}, ...overrides };
        return createFixtureFinishChanges(fixture, result, view.getRecord, now);
      }),
    getMinutesByPlayer: () =>
      Object.fromEntries(
        getFinishDefaults(readFixture(), getTime()).results.map((result) => [result.playerId, result.minutesPlayed]),
      ),
    getGamesByPlayer: () =>
      Object.fromEntries(
        [...view.liveGames.getAll(), ...view.finishedGames.getAll()].map((game) => [game.playerId, game]),
      ),
    getResumableIds: () =>
      listResumableFixtures(view.liveGames.getAll(), view.matches.getAll(), view.getRecord, getTime()).map(
        (fixture) => fixture.record.id,
      ),
  };
}

/** An unstarted match on the real sync code: `maya` and `theo` on the pitch, `ava` on the bench, `ben` absent. */
export async function setUpMatch() {
  let now = Date.UTC(2026, 11, 12, 10);
  const server = createMemoryServer({ getTime: () => now });
  const players = ['maya', 'theo', 'ava', 'ben'].map((id): Change => ({
    entity: 'player',
    op: 'create',
    payload: { id, firstName: id },
  }));
  const match = createNewGameChange(
    {
      playerIds: ['maya', 'theo', 'ava'],
      benchPlayerIds: ['ava'],
      date: '2026-12-12',
      opponent: 'Oakfield',
      competition: 'tournament',
      homeAway: 'away',
      scoreFor: null,
      scoreAgainst: null,
    },
    MATCH_ID,
  );
  const phone = createPhone(await sendChanges(server, [...players, match]), server.getTime);
  const otherPhone = createPhone(await restoreReplica(server), server.getTime);

  return {
    phone,
    otherPhone,
    advanceMinutes(minutes: number) {
      now += minutes * MINUTE_MS;
    },
    async syncPhones() {
      for (const { replica } of [phone, otherPhone, phone]) await replica.sync();
    },
  };
}
