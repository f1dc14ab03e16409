import { findLastDeviceAction } from '../games/actionLog';
import { getElapsedMinutes } from './clock';
import { createActionMoveChanges } from '../games/gameChanges';
import { findParticipant, getFixtureGames, type LiveFixture } from './liveFixture';
import { createMissingGameChanges } from './matchGames';
import type { Game, GameAction } from '../records';
import type { Change } from '../sync/changes';
import { getTimeline } from '../games/timeline';

export interface FixtureAction extends GameAction {
  readonly gameId: string;
  readonly playerId: string;
}

/** Which devices have logged the fixture's actions, from the point of view of one of them. */
export type LoggingDevices = 'none' | 'thisDevice' | 'otherDevices' | 'both';

function toFixtureAction(action: GameAction, game: Game): FixtureAction {
  return { ...action, gameId: game.id, playerId: game.playerId };
}

/** Logs `action` at the minute on the player's own clock, whether or not that clock is running. */
export function createLogChanges(
  fixture: LiveFixture,
  playerId: string,
  action: Pick<GameAction, 'id' | 'type' | 'deviceId'>,
  now: number,
): Change[] {
  const participant = findParticipant(fixture, playerId);
  if (!participant) return [];
  const minute = getElapsedMinutes(participant.clock, now);
  return [
    ...createMissingGameChanges(fixture, participant),
    { entity: 'action', op: 'create', payload: { ...action, gameId: participant.gameId, minute } },
  ];
}

export function createActionDeleteChange({ id, gameId }: FixtureAction): Change {
  return { entity: 'action', op: 'delete', payload: { id, gameId } };
}

/**
 * Gives `action` to another player, at that player's minute when it was logged. If their clock has been started or
 * paused since then, the minute is its reading at that change.
 */
export function createReassignChanges(
  fixture: LiveFixture,
  action: FixtureAction,
  targetPlayerId: string,
  newActionId: string,
): Change[] {
  const target = findParticipant(fixture, targetPlayerId);
  if (!target || target.gameId === action.gameId) return [];
  const minute = getElapsedMinutes(target.clock, action.createdAt);
  return [
    ...createMissingGameChanges(fixture, target),
    ...createActionMoveChanges({ ...action, minute }, action.gameId, target.gameId, newActionId),
  ];
}

/** Returns the action that Undo removes: the last that `deviceId` logged for any player of `fixture`. */
export function findUndoTarget(fixture: LiveFixture, deviceId: string): FixtureAction | undefined {
  let target: FixtureAction | undefined;
  for (const game of getFixtureGames(fixture)) {
    const action = findLastDeviceAction(game.actions, deviceId);
    if (action && (!target || action.clientSeq > target.clientSeq)) target = toFixtureAction(action, game);
  }
  return target;
}

/** Returns the actions of all players, newest first. */
export function listFixtureActions(fixture: LiveFixture): FixtureAction[] {
  return getFixtureGames(fixture)
    .flatMap((game) => getTimeline(game).map((action) => toFixtureAction(action, game)))
    .sort((left, right) => right.createdAt - left.createdAt || right.clientSeq - left.clientSeq);
}

/** An action that was added through a form has no device, and counts for neither side. */
export function getLoggingDevices(fixture: LiveFixture, deviceId: string): LoggingDevices {
  const deviceIds = new Set(listFixtureActions(fixture).map((action) => action.deviceId));
  deviceIds.delete(null);
  if (deviceIds.size === 0) return 'none';
  if (!deviceIds.has(deviceId)) return 'otherDevices';
  return deviceIds.size === 1 ? 'thisDevice' : 'both';
}
