import { openAccountTab } from '../support/browser/accountScreen';
import { getButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { getEmailField, requestCode, signIn } from '../support/browser/signIn';

test('a tab chosen by keyboard is still selected after a reload', async ({ page, email }) => {
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Journal' }).press('Space');
  await expect(page).toHaveURL('/journal');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Journal', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Journal');
});

test('a link opened while signed out leads to sign-in, and then to Players', async ({ page, email }) => {
  await page.goto('/journal');
  await signIn(page, email);
  await expect(page.getByRole('tab', { name: 'Players', selected: true })).toBeVisible();
});

test('after signing out, the browser’s Back shows no screen of the account', async ({ page, email }) => {
  await signIn(page, email);
  await openAccountTab(page);
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getEmailField(page)).toBeVisible();
  await expect(page).toHaveURL('/');

  await page.goBack();

  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the address stays out of the URL during a sign-in that began from a link', async ({ page, email }) => {
  await page.goto('/journal');
  await requestCode(page, email);
  await expect(page).toHaveURL('/');
});
