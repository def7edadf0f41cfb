import { insertTestDeal } from '../support/deals';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseCity } from './support/places';

test('a rider copies a code, and filters deals by category and city', async ({
  server,
  openApp,
}) => {
  await insertTestDeal(server, { city: 'bangalore' });
  await insertTestDeal(server, { category: 'service', code: 'TORQUE400' });
  await insertTestDeal(server, { code: 'EXPIRED', expiresAt: '2020-01-01' });
  await insertTestDeal(server, { city: 'Pune', category: 'brand', code: 'BASALT750' });
  const page = await openApp(await server.createTestUser(), '/', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const codes = getButton(page, /^Copy code/);

  await page.getByRole('tab', { name: 'Deals' }).click();
  await expect(codes).toHaveCount(2);
  await expectAccessible(page);
  await getButton(page, 'Copy code TIFFIN20').click();
  await expect(getVisibleText(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('TIFFIN20');

  await page.getByRole('radio', { name: 'Service' }).click();
  await expect(codes).toHaveText([/TORQUE400/]);
  await page.getByRole('radio', { name: 'Brands' }).click();
  await expect(getVisibleText(page, /No brand deals yet.*in Bengaluru/)).toBeVisible();
  await chooseCity(page, 'Pune');
  await expect(codes).toHaveText([/BASALT750/]);
});
