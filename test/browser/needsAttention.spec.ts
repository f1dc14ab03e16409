import type { BrowserContext, Page } from '@playwright/test';
import { buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import type { SignedInClient } from '../../dev/client/signIn';
import { getButton, getField } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { readServerRecords } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

/** Another phone takes the only Bronze slot before this one reconnects. */
async function refuseWaitingPlayer(page: Page, context: BrowserContext, client: SignedInClient) {
  const acceptedPlayer = buildPlayer({ firstName: 'Maya' });
  await sendChanges(client, [acceptedPlayer]);
  await context.setOffline(false);
  await getButton(page, '1 change needs attention').click();
  await expect(page.getByRole('group', { name: 'Theo' })).toContainText('Your plan has no room for this player');
  return acceptedPlayer.payload.id;
}

test.beforeEach('add a player and log a goal offline', async ({ page, context, email }) => {
  await signIn(page, email);
  await expect(page.getByText('Add your first player')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Add player').first().click();
  await getField(page, 'First name').fill('Theo');
  await getButton(page, 'Save').click();
  await getButton(page, /^New game/).click();
  await getField(page, 'Opponent').fill('Mill Lane');
  await getButton(page, 'Start game').click();
  await getButton(page, 'Goal').click();
  await page.goBack();
});

test('the banner opens what is waiting and when the phone last synced', async ({ page, context }) => {
  await getButton(page, 'Offline – 3 changes waiting').click();
  await expect(page.getByText('Last synced just now')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Theo v Mill Lane.*2 changes/, /Theo.*1 change/]);

  await context.setOffline(false);
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('a refused player’s game can be moved to another player', async ({ page, context, client }) => {
  const playerId = await refuseWaitingPlayer(page, context, client);
  await getButton(page, 'Move games to another player').click();
  await page.getByRole('radio', { name: 'Maya' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await readServerRecords(client.uid, 'game')).toMatchObject([{ playerId, opponent: 'Mill Lane', points: 10 }]);
});

test('a refused player is sent after an upgrade', async ({ page, context, client }) => {
  await refuseWaitingPlayer(page, context, client);
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Buy Silver').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await readServerRecords(client.uid, 'player')).toHaveLength(2);
  expect(await readServerRecords(client.uid, 'game')).toMatchObject([{ points: 10 }]);
});

test('a refused player is discarded only after a confirmation that lists its records', async ({
  page,
  context,
  client,
}) => {
  await refuseWaitingPlayer(page, context, client);
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('Discarded with it: 1 game.');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Maya')).toBeVisible();
  await expect(page.getByText('Theo')).toBeHidden();
});
