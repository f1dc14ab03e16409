import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { getButton } from './controls';

/** Presses Share PDF, and returns the document that the app hands to the print window. */
export async function createBookHtml(page: Page) {
  await getButton(page, 'Share PDF').click();
  await expect(page.getByRole('progressbar', { name: 'Making the book' })).toBeHidden({ timeout: 60_000 });
  return (await page.locator('iframe#season-book').getAttribute('srcdoc'))!;
}

/** Prints as the print window does, since headless Chromium has none. */
export async function printPdf(page: Page, bookHtml: string) {
  const bookPage = await page.context().newPage();
  await bookPage.setContent(bookHtml);
  const pdf = await bookPage.pdf({ preferCSSPageSize: true });
  await bookPage.close();
  return pdf;
}

/** Returns each page's text, with whitespace collapsed. */
export async function readPdfPages(pdf: Buffer) {
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}
