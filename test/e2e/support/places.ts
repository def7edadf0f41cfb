import { expect, type Page } from '@playwright/test';

/** Searches in the open picker, whose field must already have the focus, and taps the first result. */
export async function choosePlace(page: Page, query: string) {
  const searchField = page.getByRole('textbox', { name: /^Search for (a place|your city)$/ });
  await expect(searchField).toBeFocused();
  await searchField.fill(query);
  await page.getByRole('group', { name: 'Results' }).getByRole('button').first().click();
}

export async function chooseCity(page: Page, city: string) {
  await page.getByRole('button', { name: /^City/ }).click();
  await choosePlace(page, city);
}
