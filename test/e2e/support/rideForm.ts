import { expect, type Page } from '@playwright/test';
import { choosePlace } from './places';

/** Chooses both ends in an empty ride form, in three taps. */
export async function chooseRouteEnds(page: Page, startQuery: string, endQuery: string) {
  await page.getByRole('button', { name: 'Choose the start' }).click();
  await choosePlace(page, startQuery);
  await expect(page.getByRole('heading', { name: 'Choose the end' })).toBeVisible();
  await choosePlace(page, endQuery);
}
