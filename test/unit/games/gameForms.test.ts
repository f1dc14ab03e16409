import { randomUUID } from 'node:crypto';
import { buildAction, buildFinishedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { createActionFormSchema, createSubstituteTarget } from '../../../domain/games/actionForm';
import {
  createGameDeleteChanges,
  createGameEditChanges,
  createPastGameChanges,
  editGameSchema,
  getEditGameValues,
  type EditGameValues,
} from '../../../domain/games/gameForms';
import type { Game, Match } from '../../../domain/records';
import type { CreateFields } from '../../../domain/sync/changes';
import { applyChanges } from '../../support/data/applyChanges';

const [maya, theo] = [buildPlayer(), buildPlayer({ firstName: 'Theo' })];

function createGame(fields: Partial<CreateFields<'game'>> = {}) {
  const change = buildFinishedGame(maya.payload.id, fields);
  return applyChanges([maya, change]).get(change.payload.id) as Game;
}

function getEditPayloads(openedGame: Game, edits: Partial<EditGameValues>, currentGame = openedGame) {
  const records = { game: currentGame, match: undefined, teammateGames: [] };
  const values = { ...getEditGameValues(openedGame), ...edits };
  return createGameEditChanges(records, openedGame, values, { now: 0, createId: randomUUID }).map(
    ({ payload }) => payload,
  );
}

describe('editing a game', () => {
  test('a field changed on another device while the form was open is not sent', () => {
    const game = createGame({ rating: 6 });
    expect(getEditPayloads(game, { opponent: 'Northgate' }, { ...game, rating: 9 })).toEqual([
      { id: game.id, opponent: 'Northgate' },
    ]);
  });

  test('an unedited auto-finished game is confirmed with a whole finish', () => {
    expect(getEditPayloads(createGame({ autoFinished: true }), {})).toMatchObject([
      { status: 'finished', autoFinished: false, minutesPlayed: 0, rating: null },
    ]);
  });

  test('confirming does not replace a finish made meanwhile on another device', () => {
    const game = createGame({ autoFinished: true });
    expect(getEditPayloads(game, {}, { ...game, autoFinished: false, rating: 8 })).toEqual([{ id: game.id }]);
  });

  test('half a score is refused on its missing field', () => {
    const { error } = editGameSchema.safeParse({ ...getEditGameValues(createGame()), scoreFor: 0 });
    expect(error?.issues).toMatchObject([{ path: ['scoreAgainst'], message: 'required' }]);
  });
});

describe('a past match with only its first player entered', () => {
  const values = { ...getEditGameValues(createGame()), playerId: maya.payload.id };
  const lineup = { id: 'match', playerIds: [maya.payload.id, theo.payload.id] };
  const history = [maya, theo, ...createPastGameChanges(values, 'game', lineup)];
  const game = applyChanges(history).get('game') as Game;
  const match = applyChanges(history).get('match') as Match;

  test('an action for the other player creates a game that awaits a check', () => {
    const { gameId, setupChanges } = createSubstituteTarget(match, theo.payload.id);
    const records = applyChanges([...history, ...setupChanges, buildAction(gameId, 'goal', 20)]);
    expect(records.get(gameId)).toMatchObject({ matchId: 'match', autoFinished: true, minutesPlayed: 20, points: 11 });
  });

  test('deleting its last game deletes the match', () => {
    expect(createGameDeleteChanges({ game, match, teammateGames: [] })).toMatchObject([
      { entity: 'game' },
      { entity: 'match' },
    ]);
  });

  test('deleting one of several games keeps the match', () => {
    expect(createGameDeleteChanges({ game, match, teammateGames: [createGame()] })).toMatchObject([{ entity: 'game' }]);
  });
});

test.each([
  [70, false, true],
  [71, false, false],
  [1.5, false, false],
  [null, false, false],
  [null, true, true],
])('with a limit of 70, minute=%s and isMinuteOptional=%s gives valid=%s', (minute, isMinuteOptional, expected) => {
  const result = createActionFormSchema(70, isMinuteOptional).safeParse({ playerId: 'maya', type: 'goal', minute });
  expect(result.success).toBe(expected);
});
