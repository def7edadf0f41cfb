import { expect, type Locator, type Page } from '@playwright/test';

/** The first map of a page downloads MapLibre and compiles its shaders in software. */
const MAP_TIMEOUT_MS = 30_000;

/** Waits until the topmost visible map has drawn its tiles, lines and labels, and returns it. */
export async function waitForMap(scope: Page | Locator) {
  const map = scope.getByTestId('map').filter({ visible: true }).last();
  await expect(map).toHaveAttribute('data-status', 'drawn', { timeout: MAP_TIMEOUT_MS });
  return map;
}
