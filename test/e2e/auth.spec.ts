import { MAX_FAILED_CODE_ATTEMPTS } from '@ghatline/domain/auth/signInCode';
import sql from 'sql-template-tag';
import { assertRefused } from '../support/assertions';
import { expectAccessible } from './support/accessibility';
import { blockApi, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { completeProfileSetup, getCodeField, submitPhone } from './support/signIn';

const PHONE = '+919845012345';

function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

test('acceptance check 1: a new rider signs in, sets up a profile and sees "No rides yet"', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await submitPhone(page, '098450-12345');

  await expect(getVisibleText(page, '+91 98450 12345')).toBeVisible();
  // A phone's browser can reload the page while the rider reads the SMS.
  await page.reload();
  await expect(getCodeField(page)).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type(server.getLatestSignInCode(PHONE));

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(getVisibleText(page, 'Enter your name')).toBeVisible();
  await expectAccessible(page);
  await completeProfileSetup(page, 'Asha Kamath');

  await expect(page.getByRole('heading', { name: 'Hi, Asha' })).toBeVisible();
  await expect(getVisibleText(page, 'No rides yet')).toBeVisible();
  await expectAccessible(page);
  expect(await server.db.executeStatement(sql`SELECT FROM users WHERE location_sharing`)).toBe(0);
});

test('the phone field groups its digits, and keeps the caret in a correction', async ({
  openApp,
}) => {
  const page = await openApp(null);
  const field = page.getByRole('textbox', { name: 'Mobile number' });
  await field.pressSequentially('985012345');
  await expect(field).toHaveValue('98501 2345');

  for (const key of ['Home', 'ArrowRight', 'ArrowRight', '7', 'Backspace', '4', 'Tab']) {
    await page.keyboard.press(key);
  }
  await expect(field).toHaveValue('98450 12345');

  await field.press('End');
  for (let count = 0; count < 6; count++) await page.keyboard.press('Backspace');
  await expect(field).toHaveValue('9845');
});

test('sign-in explains a landline and offers Retry while the server is unreachable', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/', { colorScheme: 'light' });
  await submitPhone(page, '011 2345 6789');
  await expect(getVisibleText(page, 'cannot receive an SMS')).toBeVisible();

  let unblockApi = await blockApi(page);
  await submitPhone(page, PHONE);
  await expect(getVisibleText(page, 'Can’t reach Ghatline')).toBeVisible();
  await expectAccessible(page);
  await unblockApi();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getCodeField(page)).toBeFocused();
  unblockApi = await blockApi(page);
  await page.keyboard.insertText(server.smsSender.messages[0].text);
  await expect(getVisibleText(page, 'Can’t reach Ghatline')).toBeVisible();
  await expect(getCodeField(page)).toHaveValue(server.getLatestSignInCode(PHONE));
  await unblockApi();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('too many wrong codes show a wait, after which a new code signs the rider in', async ({
  server,
  openApp,
}) => {
  const { phone } = await server.createTestUser({ name: 'Kiran Shetty' });
  const page = await openApp(null);
  const startTimeMs = Date.now();
  await page.clock.setFixedTime(startTimeMs);
  await submitPhone(page, phone);
  await expect(getVisibleText(page, 'Resend code in 0:30')).toBeVisible();

  const code = createWrongCode(server.getLatestSignInCode(phone));
  await getCodeField(page).fill(code);
  await expect(getVisibleText(page, 'That code isn’t right')).toBeVisible();
  for (let attemptCount = 2; attemptCount <= MAX_FAILED_CODE_ATTEMPTS; attemptCount++) {
    const expectedCode = attemptCount < MAX_FAILED_CODE_ATTEMPTS ? 'INVALID_CODE' : 'CODE_EXPIRED';
    await assertRefused(server.api.verifySignInCode({ phone, code }), expectedCode);
  }
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(
    getVisibleText(page, 'Too many wrong codes. Try again in 30 seconds.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Verify' })).toBeDisabled();

  await page.clock.setFixedTime(startTimeMs + 30_000);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(getCodeField(page)).toHaveValue('');
  await getCodeField(page).fill(server.getLatestSignInCode(phone));
  await expect(page.getByRole('heading', { name: 'Hi, Kiran' })).toBeVisible();
});
