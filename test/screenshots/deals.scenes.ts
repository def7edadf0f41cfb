import { getButton } from '../e2e/support/app';
import { chooseCity } from '../e2e/support/places';
import { defineScene, defineScreen } from './support/scenes';

/** Shorter than the toast's duration, so that every screenshot includes the toast. */
const COPY_INTERVAL_MS = 2000;

defineScreen('deals', { path: '/deals' });
defineScene('deals-copied', {
  path: '/deals',
  async prepare({ page }) {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const copyButton = getButton(page, 'Copy code TIFFIN20');
    await copyButton.click();
    await copyButton.evaluate(
      (element, intervalMs) => setInterval(() => element.click(), intervalMs),
      COPY_INTERVAL_MS,
    );
  },
});
defineScene('deals-empty', {
  path: '/deals',
  prepare: ({ page }) => chooseCity(page, 'Thiruvananthapuram'),
});
