import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from '../../e2e/support/app';

/** A `prepare` step that taps each button in turn. The frontmost sheet is last in the DOM. */
export function tapButtons(...names: (string | RegExp)[]) {
  return async ({ page }: { page: Page }) => {
    for (const name of names) await getButton(page, name).last().click();
  };
}

/** A `path` step for the demo ride whose title contains `title`. */
export function getRidePath(title: string, suffix = '') {
  return async ({ api }: { api: ApiClient }) => {
    for (const scope of ['mine', 'discover', 'history'] as const) {
      const { items } = await api.listRides({ scope, limit: 100 });
      const ride = items.find((item) => item.title.includes(title));
      if (ride) return `/ride/${ride.id}${suffix}`;
    }
    throw new Error(`no demo ride has a title that contains ${title}`);
  };
}

/**
 * A `prepare` step that scrolls the first element that contains `text` to the top of its list, and
 * again after each change of the viewport or the text size.
 */
export function scrollToText(text: string) {
  return ({ page }: { page: Page }) =>
    getVisibleText(page, text)
      .first()
      .evaluate((element) => {
        const observer = new ResizeObserver(() => element.scrollIntoView());
        observer.observe(element);
        observer.observe(document.body);
      });
}
