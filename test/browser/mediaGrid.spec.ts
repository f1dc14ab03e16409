import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { buildMediaItem, buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { toCalendarDate } from '../../domain/utils/calendarDate';
import { chooseOption, getButton, getField, openTab, startDownload } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createPhotoFile, pickFiles } from '../support/browser/mediaFiles';
import { createMemoryServer } from '../support/memory/memoryServer';
import { signIn } from '../support/browser/signIn';

function getTiles(page: Page) {
  return getButton(page, /^Photo, /);
}

async function expectPosition(page: Page, position: string) {
  await expect(page.getByRole('heading', { name: position, exact: true })).toBeVisible();
}

/** Moves one finger for each `[fromX, toX]` across the middle of the screen. */
async function moveFingers(page: Page, ...paths: [fromX: number, toX: number][]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([fromX, toX], id) => ({
      id,
      x: fromX + ((toX - fromX) * step) / stepCount,
      y: 380,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the viewer swipes, zooms, edits, shares and deletes within the filtered list', async ({
  page,
  email,
  client,
}) => {
  await sendChanges(client, [buildPlayer(), buildMediaItem({ eventType: 'training' })]);
  await signIn(page, email);
  await openTab(page, 'Media');
  await expect(getTiles(page)).toHaveAccessibleName(/Waiting on another phone/);
  await pickFiles(
    page,
    'Add media',
    await Promise.all(['a', 'b', 'c'].map((name) => createPhotoFile(page, `${name}.jpg`))),
  );
  await getButton(page, 'Upload').click();
  await expect(page.getByText('3 of 3 uploaded')).toBeVisible({ timeout: 45_000 });
  await getButton(page, 'Done').click();

  await test.step('filters', async () => {
    await chooseOption(page, /^Event type/, 'Tournament');
    await getButton(page, 'Clear filters').click();
    await expect(getTiles(page)).toHaveCount(4);
    await chooseOption(page, /^Player/, 'Maya');
    await expect(getTiles(page)).toHaveCount(3);
  });

  await test.step('swipe and zoom', async () => {
    const photo = page.getByRole('img', { name: /^Photo, / });
    await getTiles(page).nth(1).click();
    await expectPosition(page, '2 of 3');
    await moveFingers(page, [340, 40]);
    await expectPosition(page, '3 of 3');
    await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });
    await moveFingers(page, [170, 40], [220, 350]);
    await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(600);
    await moveFingers(page, [40, 340]);
    await expectPosition(page, '3 of 3');
    await getButton(page, 'Previous').click();
    await expectPosition(page, '2 of 3');
    await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });
  });

  await test.step('edit, share and delete', async () => {
    await getButton(page, 'Edit').click();
    await getField(page, 'Caption').fill('<b>Top corner</b>');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('img', { name: '<b>Top corner</b>' })).toBeInViewport({ ratio: 0.9 });
    const download = await startDownload(page, 'Share');
    expect(download.suggestedFilename()).toMatch(/^Bootnotes.\d{4}-\d\d-\d\d\.jpg$/);
    await getButton(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expectPosition(page, '2 of 2');
    await getButton(page, 'Close').click();
    await expect(getTiles(page)).toHaveCount(2);
  });

  await test.step('an upload can be attached to an entry', async () => {
    await openTab(page, 'Journal');
    await getButton(page, 'New entry').click();
    await getButton(page, 'Add photo or video').click();
    await getButton(page, 'Choose from uploads').click();
    await page.getByRole('checkbox').first().click();
    await getButton(page, 'Done').click();
    await expect(page.getByRole('img', { name: 'Attachment 1' }).locator('img')).toHaveJSProperty('naturalWidth', 640);
  });
});

test('a grid of 5,000 items mounts only what is on screen', async ({ page, email }) => {
  // The real sync handler answers from memory, since writing 5,000 documents to the emulator is slow.
  const server = createMemoryServer();
  const buildItem = (_: unknown, index: number) =>
    buildMediaItem({ date: toCalendarDate(subDays(Date.now(), index / 5)), sizeBytes: 1000 * (index + 1) });
  const oldestItem = buildMediaItem({ date: '2019-09-07', caption: 'First training' });
  await sendChanges(server, [oldestItem, ...Array.from({ length: 4999 }, buildItem)]);
  await page.route('**/demo-bootnotes/*/sync', async (route) => {
    const result = await server.callFunction('sync', route.request().postDataJSON().data);
    await route.fulfill({ json: { result }, headers: { 'access-control-allow-origin': '*' } });
  });
  await signIn(page, email);
  await openTab(page, 'Media');
  await expect(page.getByText('5,000 items')).toBeVisible();
  await expect(getTiles(page).nth(11)).toBeVisible();
  expect(await getTiles(page).count()).toBeLessThan(60);

  await getTiles(page).first().hover();
  const oldestTile = getButton(page, /First training/);
  await expect(async () => {
    await page.mouse.wheel(0, 1e6);
    await expect(oldestTile).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await getTiles(page).count()).toBeLessThan(90);

  await oldestTile.click();
  await expectPosition(page, '5,000 of 5,000');
  await expect(page.getByRole('heading', { name: 'Not on this phone' })).toBeInViewport();

  await page.goto('/account/largest-files');
  const rows = getButton(page, / MB · Photo$/);
  await expect(rows.first()).toHaveAccessibleName(/ 5 MB /);
  expect(await rows.count()).toBeLessThan(60);
});
