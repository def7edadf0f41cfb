import type { Page } from '@playwright/test';

/** Returns how many taps the page receives during `runSteps`. `fill` types without tapping. */
export async function countTaps(page: Page, runSteps: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate((state) => state.tapCount);
}
