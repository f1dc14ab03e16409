import { buildFinishedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { decodeActionLog, EMPTY_ACTION_LOG, encodeActionLog, removeAction } from '../../../domain/games/actionLog';
import type { Game } from '../../../domain/records';
import { applyChanges } from '../../support/data/applyChanges';

function createLog(actionCount: number) {
  const player = buildPlayer();
  const game = buildFinishedGame(player.payload.id, { totals: { goal: actionCount } });
  return (applyChanges([player, game]).get(game.payload.id) as Game).actions;
}

describe('removeAction', () => {
  test.each([0, 1, 2])('at index %i of three equals the encoding of the other two', (removedIndex) => {
    const log = createLog(3);
    const actions = decodeActionLog(log);
    const action = actions[removedIndex]!;
    const expectedLog = encodeActionLog(actions.filter((other) => other !== action));
    expect(removeAction(log, action.id)).toEqual({ action, log: expectedLog });
  });

  test('of the only action leaves an empty log', () => {
    const log = createLog(1);
    expect(removeAction(log, decodeActionLog(log)[0]!.id)?.log).toBe(EMPTY_ACTION_LOG);
  });

  test('returns undefined for an unknown id', () => {
    expect(removeAction(createLog(3), 'unknown')).toBeUndefined();
  });
});
