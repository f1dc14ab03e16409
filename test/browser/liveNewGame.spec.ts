import { buildFinishedGame } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { getButton, getField, pressButtons } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  advanceMinutes,
  expectServerGames,
  openLiveGame,
  seedPlayers,
  submitNewGame,
} from '../support/browser/liveLog';
import { signIn } from '../support/browser/signIn';

test('New game offers to finish the live game first, and keeps what was typed', async ({ page, client }) => {
  await openLiveGame(page, client);
  await page.goto('/new-game');
  await getField(page, 'Opponent').fill('Mill Lane');
  await expect(page.getByText('Maya v Oakfield is still live')).toBeVisible();

  await pressButtons(page, 'Finish it', 'Finish game', 'Start game');

  await expectServerGames(client.uid, {
    'Maya v Oakfield': { status: 'finished', autoFinished: false },
    'Maya v Mill Lane': { status: 'live' },
  });
});

test('three taps and the opponent lead from Players to logging', async ({ page, client }) => {
  const [playerId] = await seedPlayers(client, ['Maya']);
  await sendChanges(client, [buildFinishedGame(playerId!, { competition: 'cup', opponent: 'Mill Lane' })]);
  await signIn(page, client.email);

  await getButton(page, /^Maya/).click();
  await pressButtons(page, 'New game');
  await expect(getField(page, 'Opponent')).toBeFocused();
  await page.keyboard.type('Oakfield');
  await pressButtons(page, 'Start game');

  await expect(getButton(page, 'Goal')).toBeVisible();
  await expectServerGames(client.uid, { 'Maya v Mill Lane': {}, 'Maya v Oakfield': { competition: 'cup' } });
});

test('"Already played" keeps the suggested opponent and the score', async ({ page, client }) => {
  const [playerId] = await seedPlayers(client, ['Maya']);
  await sendChanges(client, [buildFinishedGame(playerId!, { opponent: 'St Anne’s' })]);
  await signIn(page, client.email);
  await page.goto('/new-game');
  await getField(page, 'Opponent').fill('annes');
  await getField(page, 'Our score').fill('0');

  await pressButtons(page, 'St Anne’s', 'Already played');

  await expect(getField(page, 'Minutes played')).toBeVisible();
  await expect(getField(page, 'Opponent')).toHaveValue('St Anne’s');
  await expect(getField(page, 'Our score')).toHaveValue('0');
});

const TIME_ZONE_CASES = [
  { label: 'UTC−11', timezoneId: 'Pacific/Pago_Pago', kickOff: '2030-03-09T23:30-11:00', shownDate: '9 Mar 2030' },
  { label: 'UTC+14', timezoneId: 'Pacific/Kiritimati', kickOff: '2030-03-09T00:30+14:00', shownDate: '9 Mar 2030' },
  // Santiago's clocks go from 23:59 on the 7th to 01:00 on the 8th.
  {
    label: 'a daylight-saving change',
    timezoneId: 'America/Santiago',
    kickOff: '2030-09-07T23:30-04:00',
    shownDate: '7 Sep 2030',
  },
];

for (const { label, timezoneId, kickOff, shownDate } of TIME_ZONE_CASES) {
  test.describe(label, () => {
    test.use({ timezoneId });

    test('a game keeps its local day and its length', async ({ page, client }) => {
      await seedPlayers(client, ['Maya']);
      await page.clock.setFixedTime(new Date(kickOff));
      await signIn(page, client.email);
      await page.goto('/new-game');
      await submitNewGame(page, 'Oakfield');

      await pressButtons(page, 'Start');
      await advanceMinutes(page, 60);
      await pressButtons(page, 'Stop', 'Finish game');

      await expect(page.getByText(shownDate).filter({ visible: true })).toBeVisible();
      await expectServerGames(client.uid, { 'Maya v Oakfield': { date: kickOff.slice(0, 10), minutesPlayed: 60 } });
    });
  });
}
