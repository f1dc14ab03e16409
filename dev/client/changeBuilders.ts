import { randomUUID } from 'node:crypto';
import type { ActionType } from '../../domain/games/actionTypes';
import { toCalendarDate } from '../../domain/utils/calendarDate';
import type { RecordEntity } from '../../domain/records';
import type { ActionFields } from '../../domain/schemas';
import type { Change, ChangeOf, CreateFields } from '../../domain/sync/changes';

// Each builder fills in valid defaults and a fresh id, which the caller reads from `payload.id`.

type FieldOverrides<Entity extends RecordEntity> = Partial<CreateFields<Entity> & { id: string }>;

export function buildPlayer(fields: FieldOverrides<'player'> = {}): ChangeOf<'player'> {
  return { entity: 'player', op: 'create', payload: { id: randomUUID(), firstName: 'Maya', ...fields } };
}

export function buildLiveGame(playerId: string, fields: FieldOverrides<'game'> = {}): ChangeOf<'game'> {
  const fixture = {
    date: toCalendarDate(new Date()),
    opponent: 'Oakfield',
    competition: 'league',
    homeAway: 'home',
  } as const;
  return { entity: 'game', op: 'create', payload: { id: randomUUID(), playerId, ...fixture, ...fields } };
}

/** Pass `totals` to give the game actions with no minute. */
export function buildFinishedGame(playerId: string, fields: FieldOverrides<'game'> = {}): ChangeOf<'game'> {
  return buildLiveGame(playerId, { status: 'finished', minutesPlayed: 60, ...fields });
}

export function buildAction(gameId: string, type: ActionType, minute: number | null = 0): ChangeOf<'action'> {
  return { entity: 'action', op: 'create', payload: { id: randomUUID(), gameId, type, minute } };
}

/** The changes of a game as Live log makes them: the create, one for each action, then the finish. */
export function buildLoggedGame(
  playerId: string,
  { minutesPlayed = 60, rating = null, ...fields }: FieldOverrides<'game'>,
  actions: readonly ActionFields[],
): [ChangeOf<'game'>, ...Change[]] {
  const game = buildLiveGame(playerId, fields);
  const { id } = game.payload;
  return [
    game,
    ...actions.map((action) => buildAction(id, action.type, action.minute)),
    { entity: 'game', op: 'update', payload: { id, status: 'finished', autoFinished: false, minutesPlayed, rating } },
  ];
}

export function buildEntry(playerId: string, fields: FieldOverrides<'entry'> = {}): ChangeOf<'entry'> {
  const defaults = { date: toCalendarDate(new Date()), title: 'Player of the match', category: 'award' } as const;
  return { entity: 'entry', op: 'create', payload: { id: randomUUID(), playerId, ...defaults, ...fields } };
}

export function buildMediaItem(fields: FieldOverrides<'media'> = {}): ChangeOf<'media'> {
  const defaults = { date: toCalendarDate(new Date()), eventType: 'game', kind: 'photo', sizeBytes: 1000 } as const;
  return { entity: 'media', op: 'create', payload: { id: randomUUID(), ...defaults, ...fields } };
}
