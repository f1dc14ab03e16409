import type { Page } from '@playwright/test';
import axeCore from 'axe-core';
import { buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { readSignInLink } from '../../dev/client/signInLinks';
import { FEATURE_ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/routes/tabs';
import { getButton, getField } from '../support/browser/controls';
import { ports } from '../support/environment';
import { expect, test } from '../support/browser/fixtures';
import { createPhotoFile, pickFiles } from '../support/browser/mediaFiles';
import { openPath, seedRoutePaths } from '../support/browser/routePaths';
import { setColorScheme } from '../support/browser/screenshots';
import { getCodeField, getEmailField, requestCode, signIn } from '../support/browser/signIn';

/** The global that `axeCore.source` defines in the page. */
declare const axe: typeof axeCore;

/** The buttons that open a sheet or a dialog, by route. */
const SHEET_BUTTONS = new Map([
  ['Games', [/^Player: /]],
  ['Account', [/^Sign out/]],
  ['PlayerDetail', [/^Games: /]],
  ['LiveLog', [/^Latest actions/, /^Clock: /]],
  ['LiveMatch', [/^Substitutions/]],
  ['GameSummary', [/^Add action/]],
  ['EntryForm', [/^Add photo or video/]],
]);

/** Runs every rule in the dark theme, and the contrast rule again in the light theme, where only colours differ. */
async function expectNoViolations(page: Page, label: string, selector = 'html') {
  // Evaluating axe costs more than running it, so each page does it once.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axeCore.source);
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    const options = colorScheme === 'light' ? { runOnly: ['color-contrast'] } : {};
    const violations = await page.evaluate(
      async ([context, runOptions]) =>
        (await axe.run(context, { ...runOptions, resultTypes: ['violations'] })).violations,
      [selector, options] as const,
    );
    const descriptions = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
    expect.soft(descriptions, `violations on ${label} in the ${colorScheme} theme`).toEqual([]);
  }
}

test('every signed-in route and the main sheets pass axe', async ({ page, client }) => {
  test.slow();
  const pathsByRoute = await seedRoutePaths(client);
  const routeNames = [...Object.values(TABS).map((tab) => tab.rootName), ...FEATURE_ROUTES.map(([name]) => name)];
  expect(Object.keys(pathsByRoute).sort()).toEqual(routeNames.sort());
  await signIn(page, client.email);
  await expect(getButton(page, /^Maya /)).toBeVisible();

  for (const [routeName, path] of Object.entries(pathsByRoute)) {
    if (!page.url().endsWith(path)) await openPath(page, path);
    await expectNoViolations(page, routeName);
    for (const buttonName of SHEET_BUTTONS.get(routeName) ?? []) {
      await getButton(page, buttonName).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectNoViolations(page, `${routeName}, sheet ${buttonName}`, '[role=dialog]');
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  }
});

test('the sign-in screens and their errors pass axe', async ({ page, secondPage, email }) => {
  await page.goto('/');
  await getEmailField(page).press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectNoViolations(page, 'Welcome');

  await requestCode(page, email);
  await getCodeField(page).press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectNoViolations(page, 'Code');

  await getButton(page, 'Change address').click();
  await getButton(page, 'Send me a link instead').click();
  await expect(page.getByText('We sent a sign-in link')).toBeVisible();
  await expectNoViolations(page, 'LinkSent');

  await secondPage.goto(await readSignInLink(ports, email));
  await expect(getEmailField(secondPage)).toBeVisible();
  await expectNoViolations(secondPage, 'CompleteLink');
});

test('the empty, offline and refused states pass axe', async ({ page, context, client }) => {
  await signIn(page, client.email);
  await expect(page.getByText('Add your first player')).toBeVisible();
  await expectNoViolations(page, 'Players when empty');

  await context.setOffline(true);
  await getButton(page, 'Add player').first().click();
  await getField(page, 'First name').fill('Theo');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await expectNoViolations(page, 'Players when offline');

  await getButton(page, /^Offline/).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expectNoViolations(page, 'SyncStatus with a waiting change');

  await sendChanges(client, [buildPlayer()]);
  await context.setOffline(false);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await expectNoViolations(page, 'SyncStatus with a refused change');

  await openPath(page, '/media');
  await pickFiles(page, 'Add media', [await createPhotoFile(page, 'goal.jpg')]);
  await expect(getButton(page, /^Remove /)).toBeVisible();
  await expectNoViolations(page, 'MediaUpload with a file');
});
