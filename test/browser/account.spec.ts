import { buildFinishedGame, buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { createUniqueEmail } from '../support/emulator/accounts';
import { openAccountTab } from '../support/browser/accountScreen';
import { dumpBrowserStorage, listBrowserFiles } from '../support/browser/browserStorage';
import { chooseOption, getButton, getField, openTab, startDownload } from '../support/browser/controls';
import { expect, REFUSED_CALL_ERROR, test } from '../support/browser/fixtures';
import { createPhotoFile, pickFiles } from '../support/browser/mediaFiles';
import { readServerRecords, setServerPlan } from '../support/emulator/serverData';
import { getEmailField, signIn } from '../support/browser/signIn';

const DELETED_MESSAGE = 'Your account has been deleted.';

async function addPlayerWithPhoto(page, firstName) {
  await openTab(page, 'Players');
  await getButton(page, 'Add player').first().click();
  await getField(page, 'First name').fill(firstName);
  await pickFiles(page, 'Add photo', [await createPhotoFile(page, 'portrait.jpg')]);
  await getButton(page, 'Save').click();
  await expect(getButton(page, new RegExp(`^${firstName}`))).toBeVisible();
}

async function signOut(page, expectedMessage) {
  await openAccountTab(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(expectedMessage);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getEmailField(page)).toBeVisible();
}

async function submitDeletion(page, typedEmail) {
  await getField(page, 'Type your e-mail address to confirm').fill(typedEmail);
  await getButton(page, 'Delete my account').click();
}

test('unsent work survives signing out, is hidden from the next account, and is sent at the next sign-in', async ({
  page,
  context,
  email,
  client,
}) => {
  await setServerPlan(client, 'silver');
  await sendChanges(client, [buildPlayer({ firstName: 'Confirmed Maya' })]);
  await signIn(page, email);
  await expect(getButton(page, /^Confirmed Maya/)).toBeVisible();
  await context.setOffline(true);
  await addPlayerWithPhoto(page, 'Theo');

  await test.step('signing out warns, and removes the cache', async () => {
    await signOut(page, '2 changes haven’t reached your account yet. 1 photo or video is waiting to upload.');
    expect(await dumpBrowserStorage(page)).not.toContain('Confirmed Maya');
  });

  await test.step('the next account sees and sends none of the work', async () => {
    await context.setOffline(false);
    await signIn(page, createUniqueEmail());
    await expect(page.getByRole('heading', { name: 'Add your first player' })).toBeVisible();
    await signOut(page, 'Everything is saved to your account.');
    expect(await readServerRecords(client.uid, 'player')).toHaveLength(1);
  });

  await test.step('the next sign-in sends it', async () => {
    await signIn(page, email);
    await expect(getButton(page, /^Theo/)).toBeVisible();
    await expect.poll(() => readServerRecords(client.uid, 'media')).toMatchObject([{ status: 'ready' }]);
    expect(await readServerRecords(client.uid, 'player')).toHaveLength(2);
  });
});

test('deleting the account wipes both phones, and the address can start afresh with its purchase', async ({
  page,
  secondPage,
  email,
  client,
  consoleGuard,
}) => {
  await test.step('both phones store records and files', async () => {
    consoleGuard.allow(REFUSED_CALL_ERROR);
    const player = buildPlayer({ firstName: 'Confirmed Maya' });
    await sendChanges(client, [player, buildFinishedGame(player.payload.id)]);
    await signIn(page, email);
    await openAccountTab(page);
    await getButton(page, 'Upgrade').click();
    await getButton(page, 'Buy Silver').click();
    await expect(page.getByRole('heading', { name: 'Silver' })).toBeVisible();
    await addPlayerWithPhoto(page, 'Theo');
    await expect.poll(() => readServerRecords(client.uid, 'media')).toMatchObject([{ status: 'ready' }]);
    await signIn(secondPage, email);
    await expect(getButton(secondPage, /^Theo/)).toBeVisible();
    await secondPage.context().setOffline(true);
    await addPlayerWithPhoto(secondPage, 'Unsent Ines');
    for (const phone of [page, secondPage]) {
      expect(await dumpBrowserStorage(phone)).toContain('Confirmed Maya');
      expect(await listBrowserFiles(phone)).not.toEqual([]);
    }
  });

  await test.step('export a copy and delete the account', async () => {
    await openAccountTab(page);
    await getButton(page, 'Delete account').click();
    await expect(page.getByText('Store billing doesn’t stop')).toBeVisible();
    await getButton(page, 'Export').click();
    const download = await startDownload(page, 'Export full copy');
    expect(await download.failure()).toBeNull();
    await getButton(page, 'Back').click();
    await submitDeletion(page, ` ${email.toUpperCase()} `);
    await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
    await secondPage.context().setOffline(false);
    await expect(secondPage.getByText(DELETED_MESSAGE)).toBeVisible();
  });

  await test.step('no data remains on either phone or the server', async () => {
    const accountData = new RegExp([client.uid, email, 'Confirmed Maya', 'Unsent Ines'].join('|'));
    for (const phone of [page, secondPage]) {
      await expect.poll(() => dumpBrowserStorage(phone)).not.toMatch(accountData);
      await expect.poll(() => listBrowserFiles(phone)).toEqual([]);
    }
    expect(await readServerRecords(client.uid, 'player')).toEqual([]);
  });

  await test.step('a new account at the address restores the purchase', async () => {
    await signIn(page, email);
    await expect(page.getByRole('heading', { name: 'Add your first player' })).toBeVisible();
    await openAccountTab(page);
    await expect(page.getByRole('heading', { name: 'Bronze' })).toBeVisible();
    await page.reload();
    await getButton(page, 'Restore purchases').click();
    await expect(page.getByRole('heading', { name: 'Silver' })).toBeVisible();
  });
});

test('the phone is wiped only once the server has deleted the account, even if its reply is lost', async ({
  page,
  context,
  email,
  client,
  consoleGuard,
}) => {
  consoleGuard.allow(REFUSED_CALL_ERROR);
  consoleGuard.allow(/ERR_FAILED/);
  await sendChanges(client, [buildPlayer()]);
  await signIn(page, email);
  await openAccountTab(page);
  await getButton(page, 'Delete account').click();

  await test.step('a wrong address, no connection or a lost request deletes nothing', async () => {
    await submitDeletion(page, 'delete');
    await expect(page.getByText(`To delete this account, type ${email}`)).toBeVisible();
    await context.setOffline(true);
    await submitDeletion(page, email);
    await expect(page.getByText(/needs a connection to Bootnotes. Nothing was deleted./)).toBeVisible();
    await context.setOffline(false);
    await page.route('**/deleteAccount', (route) => route.abort());
    await submitDeletion(page, email);
    await expect(page.getByText(/^No answer came back/)).toBeVisible();
    expect(await readServerRecords(client.uid, 'player')).toHaveLength(1);
  });

  await test.step('a lost reply still leads to the wipe', async () => {
    await page.route('**/deleteAccount', (route) => route.fetch().then(() => route.abort()));
    await submitDeletion(page, email);
    await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  });
});

test('an interrupted wipe resumes at the next start, with no server', async ({ page, email, client, consoleGuard }) => {
  consoleGuard.allow(/ERR_FAILED/);
  consoleGuard.allow(/status of 400 .*identitytoolkit/);
  await sendChanges(client, [buildPlayer()]);
  await signIn(page, email);
  await page.goto('/account/delete-account');
  // Stalls the wipe at its removal of files.
  await page.evaluate(() => {
    navigator.storage.getDirectory = () => new Promise(() => undefined);
  });
  await submitDeletion(page, email);
  await expect(page.getByText('Removing your data from this phone…')).toBeVisible();

  await page.route('**/demo-bootnotes/**', (route) => route.abort());
  await page.reload();

  await expect(getEmailField(page)).toBeVisible();
  await expect.poll(() => dumpBrowserStorage(page)).not.toContain(client.uid);
});

test('preferences are remembered', async ({ page, email, client }) => {
  await signIn(page, email);
  await openAccountTab(page);
  await chooseOption(page, /^Appearance/, 'Light');
  await chooseOption(page, /^Season starts: August/, 'March');
  await expect.poll(() => readServerRecords(client.uid, 'settings')).toMatchObject([{ seasonStartMonth: 3 }]);

  await page.reload();

  await expect(getButton(page, 'Appearance: Light')).toBeVisible();
  await expect(getButton(page, 'Season starts: March')).toBeVisible();
});
