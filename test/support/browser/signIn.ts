import { expect, type Page } from '@playwright/test';
import { readSignInCode } from '../../../dev/client/inbox';
import { ports } from '../environment';

export function getEmailField(page: Page) {
  return page.getByRole('textbox', { name: 'E-mail address' });
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Code', exact: true });
}

export async function expectSignedIn(page: Page) {
  await expect(page.getByRole('heading', { name: 'Players', exact: true })).toBeVisible();
}

/** Submits the Welcome form, opening the app first if `page` is blank, and returns the code that was mailed. */
export async function requestCode(page: Page, email: string) {
  if (page.url() === 'about:blank') await page.goto('/');
  await getEmailField(page).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(getCodeField(page)).toBeVisible();
  return readSignInCode(ports, email);
}

/** Signs in through the screens with a really mailed code, and resolves on the Players tab. */
export async function signIn(page: Page, email: string) {
  await getCodeField(page).fill(await requestCode(page, email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expectSignedIn(page);
}
