import type { Page, Request } from '@playwright/test';

const DEFAULT_IDLE_MS = 100;
const IDLE_TIMEOUT_MS = 15_000;

/** Waits until the DOM is unchanged for `idleMs` and a frame, and every visible map is drawn. */
function waitForRendering(page: Page, idleMs: number, timeoutMs: number) {
  return page.evaluate(
    async (limits) => {
      const undrawnMapSelector = '[data-testid="map"]:not([data-status="drawn"])';
      let isBusy = true;
      const observer = new MutationObserver(() => (isBusy = true));
      // Inline styles are left out, because markers and animations change them without end.
      observer.observe(document, {
        subtree: true,
        childList: true,
        attributeFilter: ['class', 'data-status'],
      });
      // A scene may set the page's `Date`, so the deadline uses the monotonic clock.
      const deadlineMs = performance.now() + limits.timeoutMs;
      while (isBusy && performance.now() < deadlineMs) {
        await new Promise(requestAnimationFrame);
        isBusy = false;
        await new Promise((resolve) => setTimeout(resolve, limits.idleMs));
        const undrawnMaps = [...document.querySelectorAll(undrawnMapSelector)];
        // A map whose tiles fail to load never reports that it is drawn.
        const hasTileError = document.body.textContent.includes('waiting for a connection');
        isBusy ||= !hasTileError && undrawnMaps.some((map) => map.checkVisibility());
      }
      observer.disconnect();
    },
    { idleMs, timeoutMs },
  );
}

/**
 * Returns a function that waits until the page has neither rendered nor fetched for `idleMs`.
 * `isHeldUrl` selects the requests that will never get a response.
 */
export function trackActivity(page: Page, isHeldUrl: (url: URL) => boolean) {
  const pendingRequests = new Set<Request>();
  let hasFetched = false;
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (url.protocol !== 'http:' || isHeldUrl(url)) return;
    pendingRequests.add(request);
    hasFetched = true;
  });
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async (idleMs = DEFAULT_IDLE_MS) => {
    const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
    do {
      hasFetched = pendingRequests.size > 0;
      await waitForRendering(page, idleMs, deadlineMs - Date.now());
    } while (hasFetched && Date.now() < deadlineMs);
    if (Date.now() < deadlineMs) return;
    const pendingUrls = [...pendingRequests].map((request) => request.url());
    console.warn(`${page.url()} is not idle after ${IDLE_TIMEOUT_MS} ms`, { pendingUrls });
    pendingRequests.clear();
  };
}
