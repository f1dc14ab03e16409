import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Presses the button named `buttonName`, and returns the download that it starts. */
export async function startDownload(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return download;
}

/** `name` is a label with its value, such as "Points: 13". */
export function expectFigure(page: Page, name: string) {
  return expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

/** Opens the filter or select field named `buttonName`, and chooses `optionName` in its sheet. */
export async function chooseOption(page: Page, buttonName: RegExp, optionName: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

/** Compares `rows` from top to bottom. FlashList recycles its rows, so their document order can differ. */
export async function expectRowTexts(rows: Locator, patterns: RegExp[]) {
  const readTexts = () =>
    rows.evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
  await expect.poll(readTexts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
