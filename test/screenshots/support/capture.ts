import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import type { Page } from '@playwright/test';
import { listAxeViolations } from '../../e2e/support/accessibility';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'screenshots');
const WIDTHS = (process.env.SCENE_WIDTHS ?? '390').split(',').map(Number);
const SMALL_PHONE = { width: 320, height: 568 };

/**
 * Doubles text, up to each text's own limit, and leaves every other size alone, as a phone's
 * largest font setting does. Returns a function that restores the sizes.
 */
export async function doubleTextSize(page: Page) {
  const originalSizes = await page.evaluateHandle(() => {
    const root = document.documentElement;
    const elements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')];
    const originals = [root, ...elements].map(({ style }) => ({
      style,
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    }));
    root.style.fontSize = '200%';
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    // A public page has no app root, and follows the browser's font size.
    if (document.querySelector('#root')) root.style.fontSize = '';
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
    return originals;
  });
  return () =>
    originalSizes.evaluate((originals) =>
      originals.forEach(({ style, ...sizes }) => Object.assign(style, sizes)),
    );
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
}

/**
 * Writes the open screen in both themes at each width. Returns the axe violations of both themes at
 * the first width, and of the light theme at the others.
 */
export async function saveScreenshots(
  page: Page,
  name: string,
  {
    waitForIdle,
    includeLargeText,
  }: { waitForIdle: () => Promise<void>; includeLargeText: boolean },
) {
  const violations: string[] = [];
  // Each resize and each change of theme redraws a map in software, so this order has the fewest.
  const widthsByTheme = { dark: WIDTHS, light: WIDTHS.toReversed() };
  for (const [colorScheme, widths] of Object.entries(widthsByTheme)) {
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await page.setViewportSize(
        width === SMALL_PHONE.width ? SMALL_PHONE : { width, height: 844 },
      );
      await waitForIdle();
      await saveScreenshot(page, `${name}.${colorScheme}.${width}.png`);
      if (width === WIDTHS[0] || colorScheme === 'light')
        violations.push(...(await listAxeViolations(page)));
      if (!includeLargeText) continue;

      const restoreTextSize = await doubleTextSize(page);
      await waitForIdle();
      await saveScreenshot(page, `${name}-large-text.${colorScheme}.${width}.png`);
      await restoreTextSize();
    }
  }
  return [...new Set(violations)];
}
