import type { Page } from 'playwright-core';

/**
 * Lists the visible texts and inputs that cross the window's sides, are wider than their own box, or break
 * inside a word. A text input may scroll; a number may not.
 */
export function findOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems: string[] = [];
    if (document.documentElement.scrollWidth > window.innerWidth)
      problems.push('the page scrolls horizontally');

    for (const element of document.querySelectorAll<HTMLElement>('div[dir], h1, input')) {
      // data-testid="overflow-allowed" marks content that leaves the window by design, such as a swiped row.
      if (!element.checkVisibility() || element.closest('[data-testid="overflow-allowed"]')) continue;
      const { left, right, width } = element.getBoundingClientRect();
      if (width === 0) continue;
      const text = element.textContent || element.getAttribute('aria-label');
      if (left < -1 || right > window.innerWidth + 1) problems.push(`outside the window: ${text}`);
      else if (
        !element.matches('input:not([inputmode=decimal])') &&
        element.scrollWidth > element.clientWidth + 1
      ) {
        problems.push(`clipped: ${text}`);
      }
    }

    const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const wordRange = document.createRange();
    for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\d]+/gu)) {
        wordRange.setStart(node, index);
        wordRange.setEnd(node, index + word.length);
        const lineTops = new Set(
          [...wordRange.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => Math.round(top)),
        );
        if (lineTops.size > 1) problems.push(`word split across lines: ${word}`);
      }
    }
    return problems;
  });
}
