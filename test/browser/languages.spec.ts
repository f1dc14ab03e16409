import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildFinishedGame, buildPlayer } from '../../dev/client/changeBuilders';
import { readNewMessage } from '../../dev/client/inbox';
import { sendChanges } from '../../dev/client/nodeReplica';
import { ACTION_TYPES } from '../../domain/games/actionTypes';
import { toCalendarDate } from '../../domain/utils/calendarDate';
import { createNewGameChange } from '../../domain/live/newGame';
import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { chooseOption, getButton, getField, openTab, pressButtons } from '../support/browser/controls';
import { ports } from '../support/environment';
import { expect, test } from '../support/browser/fixtures';
import { getTranslator, setDeviceLanguage } from '../support/browser/languages';
import { findTextFaults, measureScrollRange } from '../support/browser/layoutFaults';
import { openLiveGame } from '../support/browser/liveLog';
import { setServerPlan } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

test.use({ viewport: { width: 360, height: 640 } });

/** A goalkeeper's Live log must be open and offline, with `waitingCount` unsent changes. */
async function expectLiveLogToFit(page: Page, waitingCount: number) {
  for (const language of LANGUAGE_CODES) {
    const t = getTranslator(language);
    await setDeviceLanguage(page, language);

    const offlineLine = page.getByText(t('sync:status.offline', { count: waitingCount })).filter({ visible: true });
    await expect(offlineLine).toBeInViewport({ ratio: 1 });
    const buttonNames = [t('actions.undo'), ...ACTION_TYPES.map((type) => t(`games:action.${type}`))];
    await Promise.all(buttonNames.map((name) => expect(getButton(page, name)).toBeInViewport({ ratio: 1 })));
    expect.soft(await findTextFaults(page.locator('body')), language).toEqual([]);
    expect.soft(await measureScrollRange(page.locator('body')), language).toBe(0);
  }
}

test('a goalkeeper’s Live log fits in every language', async ({ page, context, client }) => {
  await openLiveGame(page, client, { player: { position: 'GK' } });
  await context.setOffline(true);
  await pressButtons(page, ...Array<string>(10).fill('Save'));
  await expectLiveLogToFit(page, 10);

  // A taller phone has larger labels on buttons of the same width.
  await page.setViewportSize({ width: 360, height: 780 });
  await setDeviceLanguage(page, 'en');
  await pressButtons(page, 'Start');
  await expectLiveLogToFit(page, 11);
});

test('a match’s Live log fits in every language', async ({ page, context, client }) => {
  const players = ['Maya', 'Theo', 'Ava', 'Ben'].map((firstName) => buildPlayer({ firstName, position: 'GK' }));
  const playerIds = players.map((player) => player.payload.id);
  const match = createNewGameChange(
    {
      playerIds,
      benchPlayerIds: playerIds.slice(1),
      date: toCalendarDate(new Date()),
      opponent: 'Oakfield',
      competition: 'league',
      homeAway: 'home',
      scoreFor: null,
      scoreAgainst: null,
    },
    randomUUID(),
  );
  await setServerPlan(client, 'gold');
  await sendChanges(client, [...players, match]);
  await signIn(page, client.email);
  await page.goto(`/live-match/${match.payload.id}`);
  await expect(page.getByRole('radio')).toHaveCount(players.length);
  await context.setOffline(true);

  await expectLiveLogToFit(page, 0);
});

test('the tab bar fits in every language', async ({ page, email }) => {
  await signIn(page, email);

  for (const language of LANGUAGE_CODES) {
    await setDeviceLanguage(page, language);
    await expect(page.getByRole('tab', { name: getTranslator(language)('tabs.players') })).toBeVisible();
    expect.soft(await findTextFaults(page.getByRole('tablist')), language).toEqual([]);
  }
});

test('a language chosen in Account survives a restart, with its dates and numbers', async ({ page, client }) => {
  const player = buildPlayer();
  await sendChanges(client, [player, buildFinishedGame(player.payload.id, { date: '2025-03-08', rating: 7.5 })]);
  await signIn(page, client.email);
  await openTab(page, 'Account');

  await chooseOption(page, /^Language/, 'Deutsch');
  await expect(getButton(page, 'Sprache: Deutsch')).toBeVisible();
  await page.goto('/games');

  await expect(page.getByText('März 2025')).toBeVisible();
  await expect(getButton(page, /Oakfield/)).toContainText('7,5');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de-DE');
});

test.describe('on a Canadian French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the sign-in mail is in French', async ({ page, email }) => {
    await page.goto('/');
    await getField(page, 'Adresse e-mail').fill(email);
    await pressButtons(page, 'Envoyer le code');

    expect((await readNewMessage(ports, email)).subject).toMatch(/^\d{6} est ton code Bootnotes$/);
  });
});
