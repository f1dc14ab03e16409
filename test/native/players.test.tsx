import { fireEvent, screen } from '@testing-library/react-native';
import { buildFinishedGame, buildPlayer } from '../../dev/client/changeBuilders';
import type { GameFields } from '../support/data/gameHistory';
import { pressButton, typeText } from '../support/native/controls';
import { renderApp } from '../support/native/renderApp';

async function renderGoalkeeperDetail(games: GameFields[]) {
  const player = buildPlayer({ position: 'GK' });
  const changes = [player, ...games.map((fields) => buildFinishedGame(player.payload.id, fields))];
  await renderApp({ changes, path: `players/player/${player.payload.id}` });
}

test('a double tap on Save adds one player', async () => {
  await renderApp({ plan: 'silver' });
  await screen.findByText('Add your first player');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add player' })[0]!);
  await typeText('First name', 'Maya');

  await pressButton('Save', 2);

  expect(await screen.findByText('Add player · 1 of 5 on Silver')).toBeOnTheScreen();
});

test('a card totals the Points of the current season only', async () => {
  const player = buildPlayer();
  const currentGame = buildFinishedGame(player.payload.id, { totals: { goal: 1 } });
  await renderApp({ changes: [player, currentGame, buildFinishedGame(player.payload.id, { date: '2020-01-04' })] });

  expect(await screen.findByRole('button', { name: /^Maya, MID, 14 Points in / })).toBeOnTheScreen();
});

test('a goalkeeper’s saves have their own line and earn no Points', async () => {
  await renderGoalkeeperDetail([{ totals: { save: 6 } }]);

  expect(await screen.findByLabelText('Saves: 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average Points: 4')).toBeOnTheScreen();
});

test('form says how many more games it needs', async () => {
  await renderGoalkeeperDetail([{}, {}]);

  expect(await screen.findByText(/^Too few games for a trend yet\. After 8 more/)).toBeOnTheScreen();
});

test('a screen reader steps through the chart', async () => {
  await renderGoalkeeperDetail([{ date: '2025-09-06', opponent: 'Northgate' }, { date: '2025-09-13' }]);
  const chart = await screen.findByRole('adjustable', { name: 'Points per game' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300, height: 120 } } });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Northgate, 6 Sep 2025: 4' });
});
