// Renders the icons and splash image in assets/ from the logo's path. Run: npx tsx dev/brand/renderAssets.ts
import { chromium } from '@playwright/test';
import path from 'node:path';
import { LOGO_PATH, LOGO_VIEW_BOX } from '../../src/components/brand/logoPath';
import { darkTheme } from '../../src/config/theme';
import { getChromiumLaunchOptions } from '../runner/chromium';

interface AssetDefinition {
  fileName: string;
  size: number;
  /** The logo's width as a percentage of `size`. */
  logoPercent: number;
  /** SVG elements in a 100 × 100 view box. Without them the image is transparent. */
  background?: string;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const { colors } = darkTheme;

const CENTRE_CIRCLE_BACKGROUND = `
  <rect width="100" height="100" fill="${colors.page}"/>
  <g fill="none" stroke="${colors.fill}" stroke-width="1.6">
    <circle cx="50" cy="50" r="40"/><path d="M50 0V10M50 90V100"/>
  </g>`;

const ASSETS: AssetDefinition[] = [
  { fileName: 'icon.png', size: 1024, logoPercent: 64, background: CENTRE_CIRCLE_BACKGROUND },
  // Android may mask everything outside a central circle of 61% of the width.
  { fileName: 'adaptive-icon.png', size: 1024, logoPercent: 48 },
  { fileName: 'splash-icon.png', size: 512, logoPercent: 100 },
  {
    fileName: 'favicon.png',
    size: 96,
    logoPercent: 86,
    background: `<rect width="100" height="100" rx="22" fill="${colors.page}"/>`,
  },
];

function createSvg({ size, logoPercent, background = '' }: AssetDefinition): string {
  const margin = (100 - logoPercent) / 2;
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${background}
      <svg x="${margin}" y="${margin}" width="${logoPercent}" height="${logoPercent}" viewBox="${LOGO_VIEW_BOX}">
        <path d="${LOGO_PATH}" fill="${colors.primary}" fill-rule="evenodd"/>
      </svg>
    </svg>`;
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const asset of ASSETS) {
      const page = await browser.newPage({ viewport: { width: asset.size, height: asset.size } });
      await page.setContent(createSvg(asset));
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, asset.fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
