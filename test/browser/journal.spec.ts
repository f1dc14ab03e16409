import type { Page } from '@playwright/test';
import { buildEntry, buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { chooseOption, getButton, getField, openTab } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createPhotoFile, pickFiles } from '../support/browser/mediaFiles';
import { readServerAccount, readServerRecords, setServerPlan } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

async function openJournal(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Journal');
}

test('acceptance 10: an entry lists its two photos, and storage used rises by their size', async ({
  page,
  email,
  client,
}) => {
  await sendChanges(client, [buildPlayer()]);
  expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(0);
  await openJournal(page, email);

  await getButton(page, 'Write the first entry').click();
  await getField(page, 'Title').fill('Cup winners');
  await pickFiles(page, 'Add photo or video', [
    await createPhotoFile(page, 'a.jpg'),
    await createPhotoFile(page, 'b.jpg'),
  ]);
  await expect(getButton(page, /^Remove /)).toHaveCount(2);
  await getButton(page, 'Save').click();

  const row = getButton(page, /Cup winners/);
  await expect(row.getByRole('img', { name: /^Photo, / })).toHaveCount(2);
  await row.click();
  await expect(getButton(page, /^Photo, /)).toHaveCount(2);

  await expect
    .poll(() => readServerRecords(client.uid, 'media'))
    .toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
  const [firstPhoto, secondPhoto] = await readServerRecords(client.uid, 'media');
  const [entry] = await readServerRecords(client.uid, 'entry');
  expect(new Set(entry!.mediaIds)).toEqual(new Set([firstPhoto!.id, secondPhoto!.id]));
  expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(firstPhoto!.sizeBytes + secondPhoto!.sizeBytes);
});

test('entries are written, edited and deleted offline, and reach the server later', async ({
  page,
  context,
  email,
  client,
}) => {
  const player = buildPlayer();
  await sendChanges(client, [player, buildEntry(player.payload.id, { title: 'Written by mistake' })]);
  await openJournal(page, email);
  await expect(getButton(page, /Written by mistake/)).toBeVisible();
  await context.setOffline(true);

  await test.step('create an entry, after a title that is too long', async () => {
    await getButton(page, 'New entry').click();
    await getField(page, 'Title').fill('x'.repeat(81));
    await getField(page, 'Note').fill('A <b>header</b>\nfrom a corner');
    await getButton(page, 'Save').click();
    await expect(page.getByText('81 / 80')).toBeVisible();
    await expect(page.getByText('Use 80 characters or fewer.')).toBeVisible();
    await getField(page, 'Title').fill('  First goal ');
    await page.getByLabel('Date').fill('2026-11-29');
    await getButton(page, 'Save').click();
  });

  await test.step('edit its category', async () => {
    await getButton(page, /First goal/).click();
    await getButton(page, 'Edit entry').click();
    await page.getByRole('radio', { name: 'Milestone' }).click();
    await getButton(page, 'Save').click();
    await expect(page.getByRole('main')).toContainText('Milestone · Maya');
    await getButton(page, 'Back').click();
  });

  await test.step('delete the other entry', async () => {
    await getButton(page, /Written by mistake/).click();
    await getButton(page, 'Delete entry').click();
    await expect(page.getByRole('dialog')).toContainText('“Written by mistake” will be deleted.');
    await getButton(page, 'Delete').click();
    await expect(getButton(page, /First goal.*A <b>header<\/b> from a corner/)).toBeVisible();
    await expect(getButton(page, /Written by mistake/)).toHaveCount(0);
    await expect(page.getByText('Offline – 2 changes waiting')).toBeVisible();
  });

  await test.step('reconnect', async () => {
    await context.setOffline(false);
    await expect
      .poll(() => readServerRecords(client.uid, 'entry'))
      .toMatchObject([
        { title: 'First goal', note: 'A <b>header</b>\nfrom a corner', category: 'milestone', date: '2026-11-29' },
      ]);
  });
});

test('1,000 entries are filtered by player and category, and only a screenful is mounted', async ({
  page,
  email,
  client,
}) => {
  const [maya, theo] = [buildPlayer(), buildPlayer({ firstName: 'Theo' })];
  await setServerPlan(client, 'silver');
  await sendChanges(client, [
    maya,
    theo,
    buildEntry(theo.payload.id, { title: 'Named captain', category: 'selection', date: '2020-01-05' }),
    ...Array.from({ length: 999 }, () => buildEntry(maya.payload.id)),
  ]);
  await openJournal(page, email);
  const rows = getButton(page, / · (Maya|Theo)/);
  await expect(rows.first()).toContainText('Player of the match');
  expect(await rows.count()).toBeLessThan(40);

  await chooseOption(page, /^Player: /, 'Theo');
  await expect(rows).toHaveText([/Named captain/]);

  await chooseOption(page, /^Category: /, 'Award');
  await expect(page.getByRole('heading', { name: 'No entries match' })).toBeVisible();

  await getButton(page, 'Clear filters').click();
  await expect(rows.first()).toContainText('Player of the match');
});

test('a prefilled entry keeps what was typed when the app restarts', async ({ page, email, client }) => {
  const player = buildPlayer();
  await sendChanges(client, [player]);
  await signIn(page, email);
  const prefill = { playerId: player.payload.id, date: '2026-10-03', title: 'Hat-trick', category: 'milestone' };
  const formUrl = `/entry-form?${new URLSearchParams(prefill)}`;
  await page.goto(formUrl);
  await getField(page, 'Note').fill('All three in the second half.');

  await page.reload();
  await expect(page.getByText('This is the draft you hadn’t saved.')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => readServerRecords(client.uid, 'entry'))
    .toMatchObject([{ ...prefill, note: 'All three in the second half.' }]);
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('entryDraft')))).toEqual([]);
});
