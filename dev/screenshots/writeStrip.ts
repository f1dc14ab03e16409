import type { Page } from '@playwright/test';
import { darkTheme } from '../../src/config/theme';

/** About the area that a 390×844 phone leaves between its status bar and its home bar. */
export const PHONE_VIEWPORT = { width: 390, height: 792 };

export interface Screenshot {
  readonly caption: string;
  readonly png: Buffer;
}

const { colors, fonts } = darkTheme;

const STRIP_CSS = `
  main { display: flex; gap: 27px; width: max-content; padding: 30px 36px 36px; background: ${colors.media}; }
  figure { margin: 0; }
  figcaption { margin-bottom: 20px; font: 32px/40px ${fonts.condensed}; color: ${colors.text}; text-align: center; }
  img { display: block; width: ${PHONE_VIEWPORT.width}px; border: 6px solid ${colors.fill}; border-radius: 26px; }`;

function renderFigure({ caption, png }: Screenshot): string {
  return `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${png.toString('base64')}"></figure>`;
}

/** Writes `screenshots` side by side. Replaces the body of `page`, which must have loaded the app for its fonts. */
export async function writeStrip(page: Page, screenshots: readonly Screenshot[], outputPath: string): Promise<void> {
  await page.setViewportSize({
    width: PHONE_VIEWPORT.width * (screenshots.length + 1),
    height: PHONE_VIEWPORT.height * 2,
  });
  await page.evaluate(
    async (html) => {
      document.body.innerHTML = html;
      await Promise.all(Array.from(document.images, (image) => image.decode()));
    },
    `<style>${STRIP_CSS}</style><main>${screenshots.map(renderFigure).join('')}</main>`,
  );
  await page.getByRole('main').screenshot({ path: outputPath });
}
