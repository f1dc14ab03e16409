import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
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
