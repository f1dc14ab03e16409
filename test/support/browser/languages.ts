import { expect, type Page } from '@playwright/test';
import { i18n, loadLocale } from '../../../src/i18n';
import type { Language } from '../../../src/i18n/languages';

export function getTranslator(language: Language) {
  loadLocale(language);
  return i18n.getFixedT(language, ['common', 'games', 'sync']);
}

/** Changes the language while the app runs, as the system settings do, and waits until the app has followed. */
export async function setDeviceLanguage(page: Page, language: Language) {
  const { localeTag } = loadLocale(language);
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, localeTag);
  await expect(page.locator('html')).toHaveAttribute('lang', localeTag);
}
