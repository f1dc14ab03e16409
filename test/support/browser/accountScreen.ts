import { expect, type Page } from '@playwright/test';
import { getButton, openTab } from './controls';

export async function openAccountTab(page: Page) {
  await openTab(page, 'Account');
  await expect(getButton(page, /^Storage: /)).toBeVisible();
}

/** Opens the dev panel from the title of the screen, presses one of its controls, and closes it. */
export async function pressInDevPanel(page: Page, role: 'radio' | 'button', name: string) {
  await page.getByRole('heading', { level: 1 }).click({ clickCount: 3 });
  const panel = page.getByRole('dialog', { name: 'Development' });
  await panel.getByRole(role, { name, exact: true }).click();
  await panel.getByRole('button', { name: 'Close' }).click();
}
