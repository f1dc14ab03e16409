import { sendChanges } from '../../dev/client/nodeReplica';
import { expectFigure, expectRowTexts, getButton, getField } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { maya, openGames, readServerGame, theo } from '../support/browser/gameScreens';
import { readServerRecords, setServerPlan } from '../support/emulator/serverData';

test('a past game is entered as totals in one operation, and corrected afterwards', async ({
  page,
  context,
  email,
  client,
}) => {
  await sendChanges(client, [maya]);
  await openGames(page, email);
  await getButton(page, 'Log the first game').click();
  await context.setOffline(true);
  await getField(page, 'Opponent').fill('Oakfield');
  await getButton(page, /^Already played/).click();

  await test.step('the totals are saved as one change', async () => {
    await getButton(page, 'Increase Goals').click();
    await getButton(page, 'Increase Goals').click();
    await getField(page, 'Passes completed').fill('12');
    await getField(page, 'Minutes played').fill('45');
    await expect(page.getByRole('status', { name: '35 Points' })).toBeVisible();
    await getButton(page, 'Save').click();
    await expectFigure(page, 'Points: 35');
    await expect(page.getByText('Offline – 1 change waiting')).toBeVisible();
    await context.setOffline(false);
    await expect
      .poll(() => readServerGame(client.uid))
      .toMatchObject({ opponent: 'Oakfield', status: 'finished', points: 35 });
  });

  await test.step('give one goal a minute', async () => {
    await getButton(page, /^Goal, 2 with no minute/).click();
    await getField(page, 'Minute').fill('20');
    await getButton(page, 'Save action').click();
    await expectRowTexts(getButton(page, /minute.* · .* Points?$/), [/20′Goal/, /×1Goal/, /×12Pass completed/]);
  });

  await test.step('lower a total', async () => {
    await getButton(page, 'Edit game').click();
    await getField(page, 'Passes completed').fill('1');
    await getButton(page, 'Save').click();
    await expect
      .poll(() => readServerGame(client.uid))
      .toMatchObject({
        points: 24,
        actions: [
          { type: 'goal', minute: 20 },
          { type: 'goal', minute: null },
          { type: 'passCompleted', minute: null },
        ],
      });
  });
});

test('a past match takes its fixture once, then each player’s totals', async ({ page, email, client }) => {
  await setServerPlan(client, 'silver');
  await sendChanges(client, [maya, theo]);
  await openGames(page, email);
  await getButton(page, 'New game').click();
  await page.getByRole('checkbox', { name: 'Theo' }).click();
  await getField(page, 'Opponent').fill('Oakfield');
  await getButton(page, 'Already played').click();

  await getField(page, 'Our score').fill('1');
  await getField(page, 'Minutes played').fill('60');
  await getButton(page, 'Increase Goals').click();
  await getButton(page, 'Next').click();
  await expect(getField(page, 'Their score')).toBeFocused();
  await getField(page, 'Their score').fill('0');
  await getButton(page, 'Next').click();

  await expect(page.getByRole('heading', { name: 'Theo · 2 of 2' })).toBeVisible();
  await getField(page, 'Minutes played').fill('30');
  await getField(page, 'Saves').fill('4');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Maya · 14 Points')).toBeVisible();

  await expect
    .poll(() => readServerGame(client.uid, theo.payload.id))
    .toMatchObject({ opponent: 'Oakfield', scoreFor: 1, points: 2, tally: { save: 4 } });
  const [match] = await readServerRecords(client.uid, 'match');
  expect(await readServerGame(client.uid)).toMatchObject({ matchId: match!.id, points: 14 });
});
