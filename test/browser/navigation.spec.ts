import { expect, test } from '../support/browser/fixtures';
import { signIn } from '../support/browser/signIn';

test('a tab chosen by keyboard is still selected after a reload', async ({ page, email }) => {
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Journal' }).press('Space');
  await expect(page).toHaveURL('/journal');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Journal', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Journal');
});
