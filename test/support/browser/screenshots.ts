import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // One frame delivers the media and resize events, and the next paints the render that they cause.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Saves `<pathPrefix>-<width>-<theme>.png` for two phone sizes and both themes, and ends on the default of each. */
export async function captureScreenshots(page: Page, pathPrefix: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({ path: `${pathPrefix}-${viewport.width}-${colorScheme}.png`, animations: 'disabled' });
    }
  }
}
