import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { buildFinishedGame, buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { chooseOption, getButton, getField, openTab, startDownload } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createLargeSheet } from '../support/data/importSheets';
import { chooseFiles, createPhotoFile, pickFiles } from '../support/browser/mediaFiles';
import { readServerRecords, setServerPlan } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

const SHEET = [
  'Date,Who we played,Competition,Goals,Weather',
  '03/04/2025,Oakfield,Metro D3,1,Rain',
  '03/04/2025,Oakfield,Cup,2,Rain',
  '10/05/2025,Northgate,Cup,DNP,Sun',
].join('\n');

function chooseSheet(page: Page, text: string, encoding: BufferEncoding = 'utf8') {
  return chooseFiles(page, 'Choose file', {
    name: 'season.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text, encoding),
  });
}

async function openSheetPreview(page: Page) {
  await chooseSheet(page, SHEET);
  await expect(getButton(page, 'Preview games')).toBeDisabled();
  await getButton(page, 'Who we played Ignored').click();
  await page.getByRole('radio', { name: 'Opponent', exact: true }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await page
    .getByRole('radiogroup', { name: /Metro D3/ })
    .getByRole('radio', { name: 'Tournament' })
    .click();
  await getField(page, 'Usual minutes played').fill('60');
  await getButton(page, 'Preview games').click();
}

async function downloadFile(page: Page, buttonName: string) {
  const download = await startDownload(page, buttonName);
  return readFile(await download.path());
}

test('a sheet is imported once, undone except for an edited game, and imported again', async ({
  page,
  email,
  client,
}) => {
  const readGames = () => readServerRecords(client.uid, 'game');
  await sendChanges(client, [buildPlayer()]);
  await signIn(page, email);
  await openTab(page, 'Account');
  await getButton(page, 'Import games').click();

  await test.step('a file that is not UTF-8 says how to save it', async () => {
    await chooseSheet(page, SHEET, 'utf16le');
    await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  });

  await test.step('the preview accounts for every row and column', async () => {
    await openSheetPreview(page);
    await expect(page.getByRole('group', { name: 'Oakfield · 14 Points · 4 Mar 2025 · Tournament' })).toBeVisible();
    await expect(page.getByText('Weather')).toBeVisible();
    await page.getByRole('radio', { name: '1 skipped row' }).click();
    await expect(page.getByRole('group', { name: 'Line 4 · Didn’t play' })).toBeVisible();
  });

  await test.step('the games reach the server', async () => {
    await getButton(page, 'Import 2 games for Maya').click();
    await expect.poll(readGames).toHaveLength(2);
  });

  await test.step('the same file adds nothing', async () => {
    await openSheetPreview(page);
    await expect(page.getByText('Nothing new to import')).toBeVisible();
  });

  await test.step('undo keeps a game that was edited on another device', async () => {
    const { id } = (await readGames()).find((game) => game.points === 24)!;
    await sendChanges(client, [{ entity: 'game', op: 'update', payload: { id, rating: 8 } }]);
    await page.reload();
    await getButton(page, /^Undo import: Maya · 2 games/).click();
    await getButton(page, 'Keep the edited game, delete the rest').click();
    await expect.poll(readGames).toMatchObject([{ id }]);
  });

  await test.step('importing again restores the deleted game', async () => {
    await openSheetPreview(page);
    await getButton(page, 'Import 1 game for Maya').click();
    await getButton(page, 'View games').click();
    await expect(getButton(page, /Oakfield .*Maya .* 14 Points$/)).toBeVisible();
  });
});

test('a 5,000-row import shows progress and can be stopped part of the way', async ({
  page,
  context,
  email,
  client,
}) => {
  await sendChanges(client, [buildPlayer()]);
  await page.clock.install();
  await signIn(page, email);
  await page.goto('/import-games');
  await chooseSheet(page, createLargeSheet(5000));
  await getButton(page, 'Preview games').click();
  const importButton = getButton(page, 'Import 5,000 games for Maya');
  await expect(importButton).toBeVisible();
  await context.setOffline(true);

  // The import yields through timers, so a paused clock holds it between two chunks on a machine of any speed.
  await page.clock.pauseAt(Date.now() + 60_000);
  // The import yields by elapsed time, which the paused clock would hold at zero.
  await page.evaluate(() => {
    let elapsedMs = performance.now();
    performance.now = () => (elapsedMs += 10);
  });
  await importButton.click();
  await page.clock.runFor(5);
  await expect(page.getByRole('progressbar', { name: 'Importing games' })).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, 'Stop').click();
  await page.clock.resume();

  await expect(page.getByText('The import stopped early.')).toBeVisible();
});

test('one player’s games and a full copy with a photo are downloaded', async ({ page, email, client }) => {
  const player = buildPlayer({ firstName: 'Zoë' });
  const sibling = buildPlayer({ firstName: 'Theo' });
  await setServerPlan(client, 'silver');
  await sendChanges(client, [
    player,
    sibling,
    buildFinishedGame(player.payload.id, { opponent: '=Castle Colts' }),
    buildFinishedGame(sibling.payload.id),
  ]);
  await signIn(page, email);
  await getButton(page, 'Add player').click();
  await getField(page, 'First name').fill('Maya');
  await pickFiles(page, 'Add photo', await createPhotoFile(page, 'maya.jpg'));
  await getButton(page, 'Save').click();
  await openTab(page, 'Account');
  await getButton(page, 'Export').click();

  await chooseOption(page, /^Player: /, 'Zoë');
  const [, ...rows] = (await downloadFile(page, 'Export games')).toString().trim().split('\r\n');
  const files = unzipSync(await downloadFile(page, 'Export full copy'));
  const records = JSON.parse(strFromU8(files['records.json']!));

  expect(rows).toEqual([expect.stringMatching(/^Zoë,.*,'=Castle Colts,/)]);
  expect(records.games).toHaveLength(2);
  expect(files[records.media[0].file]).toHaveLength(records.media[0].sizeBytes);
});
