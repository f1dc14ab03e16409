import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { buildEntry, buildFinishedGame, buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { pressInDevPanel } from '../support/browser/accountScreen';
import { adminFirestore } from '../support/emulator/admin';
import { listBrowserFiles } from '../support/browser/browserStorage';
import { getButton, openTab, startDownload } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { chooseFiles, createPhotoFile, pickFiles, writeLargeVideo } from '../support/browser/mediaFiles';
import { readServerAccount, readServerRecords } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';
import { buildVideo, LOCATION_TEXT } from '../support/data/videoFiles';

async function openUploadForm(page: Page) {
  await openTab(page, 'Media');
  await getButton(page, 'Add photo or video').click();
}

function answerDialog(page: Page, title: RegExp, answer: string | RegExp) {
  return page.getByRole('dialog', { name: title }).getByRole('button', { name: answer, exact: true }).click();
}

test('acceptance 7: a 250 MB video is rejected with the size message, and nothing is uploaded', async ({
  page,
  email,
  client,
}) => {
  await signIn(page, email);
  await openUploadForm(page);
  await chooseFiles(page, 'Choose from gallery', writeLargeVideo('final.mp4', 250e6));
  await expect(page.getByRole('alert')).toContainText('final.mp4');
  await expect(page.getByRole('alert')).toContainText('Videos can be up to 200 MB');

  await getButton(page, 'Upload').click();
  await expect(page.getByText('Add at least one photo or video.')).toBeVisible();
  expect(await listBrowserFiles(page)).toEqual([]);
  expect(await readServerRecords(client.uid, 'media')).toEqual([]);
});

test('acceptance 8: with 1.95 GB used on Bronze, a 100 MB video is refused', async ({ page, email, client }) => {
  await sendChanges(client, []);
  await adminFirestore.doc(`users/${client.uid}`).update({ storageUsedBytes: 1.95e9 });
  await signIn(page, email);
  await openUploadForm(page);
  await chooseFiles(page, 'Choose from gallery', writeLargeVideo('final.mp4', 100e6));

  await expect(page.getByText('Storage full for your plan', { exact: true })).toBeVisible();
  await expect(page.getByText('final.mp4 needs 100 MB, and 50 MB is free.')).toBeVisible();
  expect(await listBrowserFiles(page)).toEqual([]);
  expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(1.95e9);
});

test('acceptance 11: deleting a player removes their games, entries and media, and frees the storage', async ({
  page,
  email,
  client,
}) => {
  const player = buildPlayer();
  const game = buildFinishedGame(player.payload.id);
  await sendChanges(client, [player, game, buildEntry(player.payload.id)]);
  await signIn(page, email);

  await test.step('upload a photo to the game', async () => {
    await page.goto(`/games/game/${game.payload.id}`);
    await pickFiles(page, 'Add media', await createPhotoFile(page, 'goal.jpg'));
    await getButton(page, 'Upload').click();
    await expect(page.getByText('1 of 1 uploaded')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(getButton(page, /^Photo, /)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('upload a portrait', async () => {
    await openTab(page, 'Players');
    await getButton(page, /^Maya /).click();
    await getButton(page, /^Edit/).click();
    await pickFiles(page, 'Add photo', await createPhotoFile(page, 'portrait.jpg'));
    await getButton(page, 'Save').click();
    await expect
      .poll(() => readServerRecords(client.uid, 'media'))
      .toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
    expect((await readServerAccount(client.uid)).storageUsedBytes).toBeGreaterThan(0);
  });

  await test.step('delete the player', async () => {
    await getButton(page, /^Edit/).click();
    await getButton(page, 'Delete player').click();
    await answerDialog(page, /^Delete Maya/, /^Delete/);
  });

  await test.step('no record, file or used storage remains', async () => {
    for (const [tab, emptyTitle] of Object.entries({
      Games: 'No games yet',
      Journal: 'No entries yet',
      Media: 'No photos or clips yet',
    })) {
      await openTab(page, tab);
      await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    }
    await expect.poll(() => readServerAccount(client.uid)).toMatchObject({ storageUsedBytes: 0 });
    for (const entity of ['game', 'entry', 'media'] as const)
      expect(await readServerRecords(client.uid, entity)).toEqual([]);
    await expect.poll(() => listBrowserFiles(page)).toEqual([]);
  });
});

test('each file shows its failure and progress, and can be retried or cancelled', async ({ page, email, client }) => {
  await test.step('both photos fail and use no storage', async () => {
    await signIn(page, email);
    await pressInDevPanel(page, 'radio', 'Failing');
    await openUploadForm(page);
    const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('bring the oranges') };
    const misnamedPhoto = { ...(await createPhotoFile(page, 'b.mp4')), mimeType: 'video/mp4' };
    await chooseFiles(page, 'Choose from gallery', [await createPhotoFile(page, 'a.jpg'), notes, misnamedPhoto]);
    await expect(page.getByRole('alert')).toContainText('notes.txt');
    await getButton(page, 'Upload').click();
    await expect(page.getByText('Upload failed', { exact: true })).toHaveCount(2);
    expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(0);
  });

  await test.step('a retried upload shows progress and is cancelled', async () => {
    await pressInDevPanel(page, 'radio', 'Slow');
    await getButton(page, 'Retry a.jpg').click();
    await expect(page.getByRole('progressbar', { name: 'Uploading a.jpg' })).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]0$/,
    );
    await getButton(page, 'Cancel a.jpg').click();
    await answerDialog(page, /^Cancel this upload/, 'Cancel upload');
  });

  await test.step('the other photo is retried from the grid', async () => {
    await pressInDevPanel(page, 'radio', 'Normal');
    await getButton(page, 'Done').click();
    await getButton(page, /^Retry Photo, /).click();
    await expect.poll(() => readServerRecords(client.uid, 'media')).toMatchObject([{ kind: 'photo', status: 'ready' }]);
    const [item] = await readServerRecords(client.uid, 'media');
    expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(item!.sizeBytes);
    await expect
      .poll(async () => (await listBrowserFiles(page)).sort())
      .toEqual([`/${item!.url}`, `/${item!.thumbUrl}`]);
  });
});

test('a photo added with no signal shows at once, survives a reload and then uploads', async ({
  page,
  email,
  client,
  consoleGuard,
}) => {
  consoleGuard.allow(/ERR_FAILED/);
  await signIn(page, email);
  await openUploadForm(page);
  await page.route('**/demo-bootnotes/**', (route) => route.abort());
  await chooseFiles(page, 'Choose from gallery', await createPhotoFile(page, 'a.jpg'));
  await getButton(page, 'Upload').click();
  await getButton(page, 'Done').click();
  await expect(page).toHaveURL(/\/media$/);

  await page.reload();
  await expect(getButton(page, /Waiting for a connection/).locator('img')).toHaveJSProperty('naturalWidth', 640);
  await page.unrouteAll();
  await expect
    .poll(() => readServerRecords(client.uid, 'media'), { timeout: 45_000 })
    .toMatchObject([{ status: 'ready' }]);
});

test('the camera’s only copy is never lost without a question', async ({ page, email }) => {
  await signIn(page, email);
  await openUploadForm(page);

  await test.step('a refused recording can be saved elsewhere, with no location', async () => {
    const buffer = buildVideo({ durationSec: 240 });
    await chooseFiles(page, 'Record video', { name: 'long.mp4', mimeType: 'video/mp4', buffer });
    await expect(page.getByRole('dialog')).toContainText('Videos can be up to 3 minutes');
    const download = await startDownload(page, 'Save a copy');
    const savedCopy = readFileSync(await download.path());
    expect([savedCopy.length, savedCopy.includes(LOCATION_TEXT)]).toEqual([buffer.length, false]);
    await getButton(page, 'Delete').click();
    await answerDialog(page, /^Delete what you took/, 'Delete');
  });

  await test.step('a shot in a discarded form can be kept', async () => {
    await chooseFiles(page, 'Take photo', await createPhotoFile(page, 'shot.jpg'));
    await getButton(page, 'Close').click();
    await answerDialog(page, /^Discard/, 'Discard');
    await answerDialog(page, /^Delete what you took/, 'Keep in Media');
    await expect(getButton(page, /^Photo, /)).toBeVisible();
  });
});
