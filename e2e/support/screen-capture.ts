/** Saves the current screen in each size and colour scheme, and checks access and layout. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/launcher/server-commands';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/constants/colors';
import { SIZES } from '../../src/constants/theme';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
].filter(({ width }) => !process.env.SCREEN_WIDTH || process.env.SCREEN_WIDTH === String(width));
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VARIANT_TIMEOUT_MS = 20_000;
const MAX_SCREENSHOT_ATTEMPTS = 5;

// These describe a web document's outline. A phone screen has no title, landmarks or first heading.
const DOCUMENT_RULES = ['document-title', 'landmark-one-main', 'page-has-heading-one', 'region'];

export async function captureScreen(page: Page, name: string): Promise<void> {
  expect(VIEWPORTS, 'SCREEN_WIDTH must be 390 or 320').not.toEqual([]);
  const originalViewport = page.viewportSize();
  // A pointer left over a control would show a hover state that no phone has.
  await page.mouse.move(0, 0);

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      test.setTimeout(test.info().timeout + VARIANT_TIMEOUT_MS);
      await setColorScheme(page, colorScheme);
      await captureVariant(page, `${name}.${viewport.width}.${colorScheme}`);
    }
  }

  await setColorScheme(page, 'light');
  if (originalViewport) await page.setViewportSize(originalViewport);
}

/**
 * Runs in the page. Chromium drops a media query's `change` event if `matches` is read before the
 * next frame, and react-native-web reads it on every render. Reading a copy keeps the event.
 */
export function preserveMediaQueryEvents(): void {
  const readMatches = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')?.get;
  Object.defineProperty(MediaQueryList.prototype, 'matches', {
    get(this: MediaQueryList) {
      return readMatches?.call(matchMedia(this.media));
    },
  });
}

/** Waits for the app to repaint, which it does a render after the browser's setting changes. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const { background } = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const channels = Buffer.from(background.slice(1), 'hex').join(', ');
  await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels})`);
}

/** The assertions are soft, so that one run saves every image and reports every fault. */
async function captureVariant(page: Page, name: string): Promise<void> {
  const filePath = join(ROOT_DIRECTORY, 'screenshots', `${name}.png`);
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeStableScreenshot(page));

  expect.soft(await findAxeViolations(page), `axe violations in ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findOverflow), `Horizontal overflow in ${name}`).toEqual([]);
  const smallTargets = await page.evaluate(findSmallTargets, SIZES.touchTarget);
  expect.soft(smallTargets, `Undersized touch targets in ${name}`).toEqual([]);
}

/** Repeats until two images match. An endless animation, such as a spinner, never does. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousImage = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames; this mode avoids opening a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(DOCUMENT_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
  );
}

/** Runs in the page. The app clips at its root, so the document's own width shows nothing. */
function findOverflow(): string[] {
  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    const isScroller = overflowX === 'auto' && overflowY === 'hidden' && element !== document.body;
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function isOverflowing(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    const isTextWiderThanBox =
      element.matches('div[dir]') &&
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    return left < -1 || right > window.innerWidth + 1 || isTextWiderThanBox;
  }

  // react-native-web gives every Text a `dir` attribute.
  return [...document.body.querySelectorAll('[dir], [role], button, input, textarea')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .filter((element) => isOverflowing(element) && !isInHorizontalScroller(element))
    .map(
      (element) =>
        (element.ariaLabel ?? element.textContent).slice(0, 80) || element.outerHTML.slice(0, 200),
    );
}

/** Runs in the page. A calendar cell is exempt, because it is a seventh of the grid wide. */
function findSmallTargets(minSize: number): string[] {
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const selector = ['a', 'button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)];
  return (
    [...document.body.querySelectorAll<HTMLElement>(selector.join())]
      .filter((element) => element.checkVisibility() && element.dataset.testid !== 'calendar-cell')
      // The offset sizes ignore transforms, such as the scale of a pressed control.
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
      .map(
        ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
          `${(ariaLabel ?? textContent).slice(0, 80)}: ${offsetWidth}x${offsetHeight}`,
      )
  );
}
