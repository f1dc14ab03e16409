import { buildAction, buildLiveGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { autoFinishGames } from '../../../domain/games/gameStatus';
import type { Game } from '../../../domain/records';
import type { CreateFields } from '../../../domain/sync/changes';
import { DAY_MS, MINUTE_MS } from '../../../domain/utils/time';
import { findActionsPastLimit, getTimeline } from '../../../domain/games/timeline';
import { applyChanges } from '../../support/data/applyChanges';

const player = buildPlayer();

function createGame(fields: Partial<CreateFields<'game'>>, actionMinutes: (number | null)[] = []) {
  const game = buildLiveGame(player.payload.id, fields);
  const actions = actionMinutes.map((minute) => buildAction(game.payload.id, 'goal', minute));
  return applyChanges([player, game, ...actions]).get(game.payload.id) as Game;
}

describe('auto-finish', () => {
  test('leaves a game alone until 24 hours after its creation', () => {
    expect(autoFinishGames([createGame({})], DAY_MS - 1)).toEqual([]);
  });

  test('credits the last action’s minute when the clock was left running', () => {
    const game = createGame({ clock: { elapsedMs: 0, runningSince: 0 } }, [12, 41]);
    expect(autoFinishGames([game], DAY_MS)).toMatchObject([
      { status: 'finished', autoFinished: true, rating: null, minutesPlayed: 41, points: 22 },
    ]);
  });

  test('credits the clock when it was paused after the last action', () => {
    const game = createGame({ clock: { elapsedMs: 50 * MINUTE_MS, runningSince: null } }, [41]);
    expect(autoFinishGames([game], DAY_MS)).toMatchObject([{ minutesPlayed: 50 }]);
  });

  test('finishes the earlier of a player’s two live games', () => {
    const earlierGame = createGame({ startedAt: 1 });
    expect(autoFinishGames([createGame({ startedAt: 2 }), earlierGame], 3)).toMatchObject([{ id: earlierGame.id }]);
  });
});

describe('timeline', () => {
  const getMinutes = (game: Game) => getTimeline(game).map((action) => action.minute);

  test('is ordered by minute, with actions that have none last', () => {
    expect(getMinutes(createGame({}, [30, null, 5]))).toEqual([5, 30, null]);
  });

  test('shows a late action of a finished game at the limit', () => {
    expect(getMinutes(createGame({ status: 'finished', minutesPlayed: 30 }, [40, 55]))).toEqual([40, 40]);
  });

  test('an action exactly at the limit is not past it', () => {
    expect(findActionsPastLimit(createGame({}, [40, 41]), 30)).toMatchObject([{ minute: 41 }]);
  });
});
