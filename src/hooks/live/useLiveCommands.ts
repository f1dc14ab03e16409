import type { ActionType } from '../../../domain/games/actionTypes';
import {
  createCorrectionChanges,
  createLateArrivalChanges,
  createPauseChanges,
  createPlayerCorrectionChanges,
  createStartChanges,
  createStopChanges,
  createSubstitutionChanges,
} from '../../../domain/live/clockChanges';
import {
  createActionDeleteChange,
  createLogChanges,
  createReassignChanges,
  findUndoTarget,
  type FixtureAction,
} from '../../../domain/live/fixtureActions';
import {
  createFixtureDiscardChanges,
  createFixtureFinishChanges,
  type FixtureResult,
} from '../../../domain/live/fixtureFinish';
import { readLiveFixture, type LiveFixture } from '../../../domain/live/liveFixture';
import type { Change } from '../../../domain/sync/changes';
import { useReplicaSession } from '../../context/ReplicaContext';
import { createId } from '../../utils/createId';
import { useCommit } from '../data/useCommit';

/** A boolean result says whether the command changed anything. */
interface LiveCommands {
  /** The current state, for event handlers. It does not subscribe. */
  readFixture: () => LiveFixture | undefined;
  logAction: (playerId: string, type: ActionType) => boolean;
  /** Returns the action that it removed. */
  undoAction: () => FixtureAction | undefined;
  deleteAction: (action: FixtureAction) => boolean;
  reassignAction: (action: FixtureAction, playerId: string) => boolean;
  startClock: () => boolean;
  pauseClock: () => boolean;
  stopClock: () => boolean;
  correctClock: (offsetMs: number) => boolean;
  correctPlayerClock: (playerId: string, offsetMs: number) => boolean;
  substitutePlayer: (playerId: string, destination: 'pitch' | 'bench') => boolean;
  addPlayer: (playerId: string) => boolean;
  finishFixture: (result: FixtureResult) => boolean;
  discardFixture: () => boolean;
}

/** Commands read the fixture when they run, so a component that issues them subscribes to nothing. */
export function useLiveCommands(fixtureId: string): LiveCommands {
  const { view, deviceId } = useReplicaSession().replica;
  const commit = useCommit();

  function readFixture(): LiveFixture | undefined {
    return readLiveFixture(fixtureId, view.getRecord);
  }

  function runCommand(buildChanges: (fixture: LiveFixture, now: number) => Change[]): boolean {
    const fixture = readFixture();
    const changes = fixture ? buildChanges(fixture, Date.now()) : [];
    return changes.length > 0 && commit(changes);
  }

  function deleteAction(action: FixtureAction): boolean {
    return commit([createActionDeleteChange(action)]);
  }

  function undoAction(): FixtureAction | undefined {
    const fixture = readFixture();
    const action = fixture && findUndoTarget(fixture, deviceId);
    return action && deleteAction(action) ? action : undefined;
  }

  return {
    readFixture,
    logAction: (playerId, type) =>
      runCommand((fixture, now) => createLogChanges(fixture, playerId, { id: createId(), type, deviceId }, now)),
    undoAction,
    deleteAction,
    reassignAction: (action, playerId) =>
      runCommand((fixture) => createReassignChanges(fixture, action, playerId, createId())),
    startClock: () => runCommand(createStartChanges),
    pauseClock: () => runCommand(createPauseChanges),
    stopClock: () => runCommand(createStopChanges),
    correctClock: (offsetMs) => runCommand((fixture, now) => createCorrectionChanges(fixture, offsetMs, now)),
    correctPlayerClock: (playerId, offsetMs) =>
      runCommand((fixture, now) => createPlayerCorrectionChanges(fixture, playerId, offsetMs, now)),
    substitutePlayer: (playerId, destination) =>
      runCommand((fixture, now) => createSubstitutionChanges(fixture, playerId, destination, now)),
    addPlayer: (playerId) => runCommand((fixture) => createLateArrivalChanges(fixture, playerId)),
    finishFixture: (result) =>
      runCommand((fixture, now) => createFixtureFinishChanges(fixture, result, view.getRecord, now)),
    discardFixture: () => runCommand(createFixtureDiscardChanges),
  };
}
