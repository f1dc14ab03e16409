// Renders the scenes to the JPEG files beside this one. Run: npx tsx dev/sample/pictures/renderPictures.ts
import { chromium } from '@playwright/test';
import path from 'node:path';
import { getChromiumLaunchOptions } from '../../runner/chromium';
import { SCENES } from './scenes';

async function renderPictures(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 1200, height: 900 } });
    for (const [name, layers] of Object.entries(SCENES)) {
      await page.setContent(`<svg viewBox="0 0 400 300" style="position: fixed; inset: 0">${layers.join('')}</svg>`);
      await page.screenshot({ path: path.join(__dirname, `${name}.jpg`), quality: 75 });
    }
  } finally {
    await browser.close();
  }
}

void renderPictures();
