import type { Page } from '@playwright/test';

/** Chromium itself logs each refused or failed request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Appends the page's uncaught exceptions and console errors to `errors`. */
export function collectBrowserErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(text)) errors.push(text);
  });
}
