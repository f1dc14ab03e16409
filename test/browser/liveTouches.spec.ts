import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { expectLivePoints, openLiveGame } from '../support/browser/liveLog';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 10;

async function getCenter(page: Page, buttonName: string): Promise<Point> {
  const { x, y, width, height } = (await getButton(page, buttonName).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each button, moves it by its offset, and lifts all fingers after `holdMs`. */
async function touchButtons(page: Page, offsetsByButtonName: Record<string, Point>, holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  const offsets = Object.values(offsetsByButtonName);
  const centers = await Promise.all(Object.keys(offsetsByButtonName).map((name) => getCenter(page, name)));
  for (let step = 0; step <= MOVE_COUNT; step += 1) {
    const touchPoints = centers.map(({ x, y }, id) => ({
      id,
      x: x + (offsets[id].x * step) / MOVE_COUNT,
      y: y + (offsets[id].y * step) / MOVE_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Logs a clearance first, so that every earlier event has been handled. */
async function expectGoalCount(page: Page, expectedCount: number) {
  await getButton(page, 'Clearance').press('Enter');
  await expect(page.getByRole('heading', { name: 'Defending 1' })).toBeVisible();
  await expect(page.getByRole('heading', { name: `Attacking ${expectedCount}` })).toBeVisible();
}

test.beforeEach(({ page, client }) => openLiveGame(page, client));

test('each quick tap logs one action', async ({ page }) => {
  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) await getButton(page, 'Goal').tap();
  await expectGoalCount(page, 3);
});

test('a touch that slides within the button logs its action', async ({ page }) => {
  await touchButtons(page, { Goal: { x: 20, y: 30 } });
  await expectGoalCount(page, 1);
});

test('a long touch logs its action', async ({ page }) => {
  await touchButtons(page, { Goal: { x: 0, y: 0 } }, 1500);
  await expectGoalCount(page, 1);
});

test('a touch that slides off the button logs nothing', async ({ page }) => {
  await touchButtons(page, { Goal: { x: 0, y: 150 } });
  await expectGoalCount(page, 0);
  await expectLivePoints(page, '1 Point');
});

test('a pinch logs nothing', async ({ page }) => {
  await touchButtons(page, { Goal: { x: -25, y: -25 }, 'Pass completed': { x: 25, y: 25 } });
  await expectGoalCount(page, 0);
  await expectLivePoints(page, '1 Point');
});
