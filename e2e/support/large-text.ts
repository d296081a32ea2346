import type { Page } from '@playwright/test';

/**
 * Doubles the text on screen, as a phone's 200% font size would. A browser has no such setting,
 * and the app still reads a font scale of 1. Call it again for text that appears later.
 */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    // react-native-web gives every Text a `dir` attribute. Icons do not scale.
    const elements = document.querySelectorAll<HTMLElement>(
      ':is(div, h1)[dir]:not([aria-hidden], [data-doubled]), textarea:not([data-doubled])',
    );
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
      element.dataset.doubled = '';
    }
  });
}
