import { expect, type Page } from '@playwright/test';
import { getButton } from './app';

async function saveForm(page: Page, amountText: string) {
  await page.getByLabel('Amount').fill(amountText);
  await getButton(page, /^Save$/).click();
  await expect(page.getByRole('tab', { name: 'Settle up' })).toBeVisible();
}

/** `description` is one of the quick choices. */
export async function addExpenseOnScreen(page: Page, description: string, amountText: string) {
  await getButton(page, 'Add expense').click();
  await page.getByRole('radio', { name: description }).click();
  await saveForm(page, amountText);
}

export async function editExpenseOnScreen(page: Page, description: string, amountText: string) {
  await getButton(page, new RegExp(`^${description}`)).click();
  await getButton(page.getByRole('dialog'), 'Edit').click();
  await saveForm(page, amountText);
}
