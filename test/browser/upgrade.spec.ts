import { buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { openAccountTab, pressInDevPanel } from '../support/browser/accountScreen';
import { getButton, getField, openTab } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { setExpiredPurchase } from '../support/emulator/purchases';
import { readServerAccount, readServerRecords, setServerPlan } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance 9: after buying Silver, players 2 to 5 can be added and player 6 is blocked', async ({
  page,
  email,
  client,
}) => {
  const addButton = getButton(page, 'Add player').first();
  const upgradePrompt = page.getByRole('dialog', { name: 'Upgrade to add a player' });
  await sendChanges(client, [buildPlayer()]);
  await signIn(page, email);
  await addButton.click();
  await upgradePrompt.getByRole('button', { name: 'Upgrade' }).click();
  await expect(page.getByRole('radio', { name: /^Bronze · Current plan/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Silver · £2.99 a month · 5 players · 5 GB of storage' })).toBeChecked();

  await getButton(page, 'Buy Silver').click();

  // The purchase leads straight to the form for player 2.
  for (const firstName of ['Theo', 'Ines', 'Noor', 'Kofi']) {
    await getField(page, 'First name').fill(firstName);
    await getButton(page, 'Save').click();
    await expect(getButton(page, new RegExp(`^${firstName}`))).toBeVisible();
    await addButton.click();
  }
  await expect(upgradePrompt).toContainText('Silver has room for 5 players.');
  await upgradePrompt.getByRole('button', { name: 'Not now' }).click();
  await openAccountTab(page);
  await expect(getHeading(page, 'Silver')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Players' })).toHaveAttribute('aria-valuetext', '5 of 5');
  await expect.poll(() => readServerAccount(client.uid)).toMatchObject({ plan: 'silver', playerCount: 5 });
});

test('the plan changes only once the store completes a purchase', async ({ page, context, email, client }) => {
  await signIn(page, email);
  await openAccountTab(page);
  await getButton(page, 'Upgrade').click();
  await page.getByRole('radio', { name: /^Gold/ }).click();

  await test.step('no purchase starts offline', async () => {
    await context.setOffline(true);
    await getButton(page, 'Buy Gold').click();
    await expect(page.getByText('Purchases need a connection to Bootnotes. Nothing was charged.')).toBeVisible();
    await context.setOffline(false);
  });

  await test.step('a failed, cancelled or pending purchase leaves Bronze', async () => {
    for (const [mode, message] of [
      ['Fail', 'The store couldn’t complete the purchase. Your plan hasn’t changed.'],
      ['Cancel', 'Purchase cancelled. Your plan hasn’t changed.'],
      ['Pending', 'Gold is waiting for approval'],
    ] as const) {
      await pressInDevPanel(page, 'radio', mode);
      await getButton(page, 'Buy Gold').click();
      await expect(page.getByRole('alert')).toContainText(message);
    }
    expect((await readServerAccount(client.uid)).plan).toBe('bronze');
  });

  await test.step('the approval gives Gold', async () => {
    await pressInDevPanel(page, 'button', 'Approve the pending purchase');
    await expect(getHeading(page, 'Gold')).toBeVisible();
  });
});

test('a purchase that was paid for but not redeemed is redeemed at the next start', async ({
  page,
  email,
  consoleGuard,
}) => {
  consoleGuard.allow(/ERR_FAILED/);
  await signIn(page, email);
  await openAccountTab(page);
  await getButton(page, 'Upgrade').click();
  await page.route('**/redeemReceipt', (route) => route.abort());
  await getButton(page, 'Buy Silver').click();
  await expect(page.getByRole('alert')).toContainText('Silver is paid for, but not confirmed yet');
  await expect(getButton(page, 'Buy Silver')).toBeDisabled();

  await page.unroute('**/redeemReceipt');
  await page.goto('/account');

  await expect(getHeading(page, 'Silver')).toBeVisible();
});

test('after a plan lapses, Account gives the reason and an existing player can still be logged', async ({
  page,
  email,
  client,
}) => {
  await setServerPlan(client, 'silver');
  await sendChanges(client, [buildPlayer(), buildPlayer({ firstName: 'Theo' })]);
  await setExpiredPurchase(client, 'lapse');
  await signIn(page, email);

  await openAccountTab(page);
  await expect(page.getByRole('alert')).toContainText('You have more than Bronze holds');

  await openTab(page, 'Players');
  await getButton(page, /^Theo/).click();
  await getButton(page, 'New game').first().click();
  await getField(page, 'Opponent').fill('Mill Lane');
  await getButton(page, 'Start game').click();
  await getButton(page, /^Goal\b/).click();
  await expect.poll(() => readServerRecords(client.uid, 'game')).toMatchObject([{ points: 10 }]);
});
