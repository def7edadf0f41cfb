import { expect, type Page } from '@playwright/test';
import type { AppServer } from './app';
import { chooseCity } from './places';

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

export async function submitPhone(page: Page, phone: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone.replace(/^\+91/, ''));
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Goes from the sign-in screen through the code screen. `phone` is in E.164. */
export async function signIn(page: Page, server: AppServer, phone: string) {
  await submitPhone(page, phone);
  await expect(getCodeField(page)).toBeAttached();
  await getCodeField(page).fill(server.getLatestSignInCode(phone));
}

export async function completeProfileSetup(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await chooseCity(page, 'Bengaluru');
  await page.getByRole('button', { name: 'Continue' }).click();
}
