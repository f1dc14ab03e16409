import { createStartChanges } from '../../../domain/live/clockChanges';
import { createNewGameChange, getNewGameDefaults } from '../../../domain/live/newGame';
import { createOpponentIndex, suggestOpponents } from '../../../domain/games/opponents';
import { setUpMatch } from '../../support/memory/liveMatch';

const TODAY = '2026-12-19';

async function createHistory() {
  const { phone, advanceMinutes } = await setUpMatch();
  phone.runCommand(createStartChanges);
  advanceMinutes(20);
  phone.finishMatch();
  const { players, finishedGames, matches } = phone.replica.view;
  return { players: players.getAll(), games: finishedGames.getAll(), matches: matches.getAll() };
}

test('New game remembers the latest line-up and competition', async () => {
  expect(getNewGameDefaults({}, await createHistory(), TODAY)).toMatchObject({
    playerIds: ['ava', 'maya', 'theo'],
    competition: 'tournament',
    date: TODAY,
  });
});

test('a requested player is selected alone', async () => {
  expect(getNewGameDefaults({ playerId: 'theo' }, await createHistory(), TODAY).playerIds).toEqual(['theo']);
});

test('"Next game" keeps the date and venue but not the opponent', async () => {
  const history = await createHistory();
  expect(getNewGameDefaults({ afterGameId: history.games[0]!.id }, history, TODAY)).toMatchObject({
    date: '2026-12-12',
    homeAway: 'away',
    opponent: '',
  });
});

test('one player gets a game and no match', async () => {
  const values = getNewGameDefaults({ playerId: 'theo' }, await createHistory(), TODAY);
  expect(createNewGameChange(values, 'id')).toMatchObject({ entity: 'game', payload: { playerId: 'theo' } });
});

test.each([
  ['', ['Oakfield', 'Atlético', 'St Anne’s']],
  [' ATLE', ['Atlético']],
  ["anne's", ['St Anne’s']],
  ['Northgate', []],
])('typing %j suggests %j', (typedText, expectedNames) => {
  const games = ['Oakfield', 'Atlético', 'oakfield', 'St Anne’s', 'Mill Lane'].map((opponent) => ({ opponent }));
  expect(suggestOpponents(createOpponentIndex(games), typedText, 3)).toEqual(expectedNames);
});
