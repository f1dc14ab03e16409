import type { Locator } from '@playwright/test';

/** Describes each visible text in `root` that is truncated, leaves its control or the viewport, or breaks in a word. */
export function findTextFaults(root: Locator) {
  return root.evaluate((rootElement) => {
    const faults: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(rootElement, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement!;
      const text = node.textContent!;
      if (!/\p{L}/u.test(text) || !element.checkVisibility({ visibilityProperty: true })) continue;

      // Glyphs overhang a tight line by a few pixels. A hidden line adds more than half the font size.
      const overhang = parseFloat(getComputedStyle(element).fontSize) / 2;
      if (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + overhang) {
        faults.push(`truncated: ${text}`);
      }

      const box = element.getBoundingClientRect();
      const controlBox = (
        element.closest('[role=button], [role=tab], [role=radio]') ?? element
      ).getBoundingClientRect();
      if (box.right > Math.min(controlBox.right, window.innerWidth) || box.bottom > controlBox.bottom) {
        faults.push(`overflowing: ${text}`);
      }

      for (const word of text.matchAll(/\p{L}+/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineCount = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top))).size;
        if (lineCount > 1) faults.push(`broken word: ${word[0]}`);
      }
    }
    return faults;
  });
}

/** Returns the greatest distance, in pixels, that the page or any scroll view in `root` can scroll vertically. */
export function measureScrollRange(root: Locator) {
  return root.evaluate((rootElement) => {
    const scrollViews = [...rootElement.querySelectorAll('*')].filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(...[document.documentElement, ...scrollViews].map((view) => view.scrollHeight - view.clientHeight));
  });
}
