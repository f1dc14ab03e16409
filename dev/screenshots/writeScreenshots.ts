import path from 'node:path';
import { chromium, expect, type Page } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '../../domain/utils/time';
import { readSignInCode } from '../client/inbox';
import type { Ports } from '../ports';
import { getChromiumLaunchOptions } from '../runner/chromium';
import { getLocalUrl } from '../runner/settings';
import { PHONE_VIEWPORT, writeStrip, type Screenshot } from './writeStrip';

/** Keeps each strip under 600 kB. */
const DEVICE_SCALE_FACTOR = 4 / 3;
const GAME_ELAPSED_MS = 27 * MINUTE_MS + 12 * SECOND_MS;
const ACTION_COUNTS = {
  Goal: 1,
  'Pass completed': 7,
  'Pass lost': 2,
  'Key pass': 1,
  'Shot on target': 1,
  'Dribble won': 2,
  Clearance: 3,
  Interception: 1,
  'Tackle won': 3,
};

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Captures until two consecutive images are equal, so that pictures have loaded and transitions have ended. */
async function captureScreen(page: Page, caption: string): Promise<Screenshot> {
  let png: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousPng = png;
    png = await page.screenshot({ animations: 'disabled' });
    expect(png.equals(previousPng)).toBe(true);
  }).toPass({ intervals: [500], timeout: 20 * SECOND_MS });
  return { caption, png };
}

async function signIn(page: Page, ports: Ports, email: string): Promise<void> {
  await page.goto(getLocalUrl(ports.app));
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill(await readSignInCode(ports, email));
  await pressButton(page, 'Sign in');
}

async function logLiveGame(page: Page): Promise<void> {
  await pressButton(page, 'New game for Theo');
  await page.getByRole('textbox', { name: 'Opponent' }).fill('Mill Lane');
  await pressButton(page, 'Start game');
  const startedAt = Date.now();
  await page.clock.setFixedTime(startedAt);
  await pressButton(page, 'Start');
  await page.clock.setFixedTime(startedAt + GAME_ELAPSED_MS);
  for (const [name, count] of Object.entries(ACTION_COUNTS)) {
    for (let index = 0; index < count; index += 1) await pressButton(page, name);
  }
}

async function captureOverview(page: Page): Promise<Screenshot[]> {
  await logLiveGame(page);
  const liveLog = await captureScreen(page, 'Log it from the touchline');
  await pressButton(page, 'Back');
  const players = await captureScreen(page, 'Every player’s season');
  await pressButton(page, /^Maya /);
  const playerDetail = await captureScreen(page, 'Watch them improve');
  await pressButton(page, /^Open /);
  const gameSummary = await captureScreen(page, 'A scorecard at full time');
  return [players, liveLog, gameSummary, playerDetail];
}

/** Starts on Game summary, with a game live. */
async function captureMore(page: Page): Promise<Screenshot[]> {
  await pressButton(page, 'Share');
  const shareCard = await captureScreen(page, 'Share the good news');
  await pressButton(page, 'Close');
  await openTab(page, 'Journal');
  const journal = await captureScreen(page, 'Keep the moments');
  await openTab(page, 'Media');
  const media = await captureScreen(page, 'Photos and clips in one place');

  await openTab(page, 'Account');
  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Light' }).click();
  await openTab(page, 'Games');
  await pressButton(page, /Resume$/);
  await page.context().setOffline(true);
  for (const name of ['Interception', 'Dribble won', 'Pass completed', 'Assist']) await pressButton(page, name);
  await page.getByRole('main').getByText('Offline – 4 changes waiting').waitFor();
  return [journal, media, shareCard, await captureScreen(page, 'No signal needed')];
}

/** Writes overview.png and more.png from the sample account, which must be freshly seeded. */
export async function writeScreenshots(ports: Ports, email: string, outputDirectory: string): Promise<void> {
  const { args = [], ...launchOptions } = getChromiumLaunchOptions();
  // Hinting snaps glyphs to whole pixels, which phones do not.
  const browser = await chromium.launch({ ...launchOptions, args: [...args, '--font-render-hinting=none'] });
  try {
    const page = await browser.newPage({
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor: DEVICE_SCALE_FACTOR,
      isMobile: true,
      locale: 'en-GB',
    });
    await signIn(page, ports, email);
    const overview = await captureOverview(page);
    const more = await captureMore(page);
    await writeStrip(page, overview, path.join(outputDirectory, 'overview.png'));
    await writeStrip(page, more, path.join(outputDirectory, 'more.png'));
  } finally {
    await browser.close();
  }
}
