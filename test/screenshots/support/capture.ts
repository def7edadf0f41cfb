import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import type { Page, Request } from '@playwright/test';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'screenshots');
const WIDTHS = (process.env.SCENE_WIDTHS ?? '390').split(',').map(Number);
const SMALL_PHONE = { width: 320, height: 568 };
const FRAME_INTERVAL_MS = 200;
/** A live screen never stops changing, so its last frame is taken. */
const MAX_FRAME_COUNT = 25;

/** Returns a function that tells whether the page is still fetching or drawing a map. */
export function trackActivity(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (request.url().startsWith('http')) pendingRequests.add(request);
  });
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  const undrawnMaps = page.locator('[data-testid="map"]:not([data-status="drawn"]):visible');
  return async () => pendingRequests.size > 0 || (await undrawnMaps.count()) > 0;
}

/** Returns a screenshot once two in a row are equal and `isBusy` is false. */
export async function takeStableScreenshot(page: Page, isBusy?: () => Promise<boolean>) {
  let image: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await sleep(FRAME_INTERVAL_MS);
    const wasBusy = await isBusy?.();
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (!wasBusy && image.equals(previousImage)) break;
  }
  return image;
}

/** Writes the open screen in both themes at each width. */
export async function saveScreenshots(page: Page, name: string, isBusy?: () => Promise<boolean>) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const width of WIDTHS) {
    await page.setViewportSize(width === SMALL_PHONE.width ? SMALL_PHONE : { width, height: 844 });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const filePath = join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${width}.png`);
      await writeFile(filePath, await takeStableScreenshot(page, isBusy));
    }
  }
}

/**
 * Doubles text, up to each text's own limit, and leaves every other size alone, as a phone's
 * largest font setting does.
 */
export function doubleTextSize(page: Page) {
  return page.locator('[dir], [dir] span, input, textarea').evaluateAll((elements) => {
    document.documentElement.style.fontSize = '200%';
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    document.documentElement.style.fontSize = '';
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  });
}
