import { addTestExpense, createExpenseRide } from '../support/expenses';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { addExpenseOnScreen } from './support/expenses';
import { expect, test } from './support/fixtures';
import { countTaps } from './support/taps';

test('acceptance check 5: ₹1,000 is split equally in 3 taps, and settled', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createExpenseRide(server);
  const page = await openApp(riders[0], `/ride/${rideId}/expenses`);
  await expect(getVisibleText(page, 'No expenses yet')).toBeVisible();
  expect(await countTaps(page, () => addExpenseOnScreen(page, 'Fuel', '1,000'))).toBe(3);
  await expect(getVisibleText(page, 'Your share₹333.34')).toBeVisible();

  await page.getByRole('tab', { name: 'Settle up' }).click();
  await expect(getVisibleText(page, 'Chitra owes you₹333.33')).toBeVisible();
  await getButton(page, 'Mark paid: Bala owes you ₹333.33').click();
  await expect(getVisibleText(page, '1 of 2 paid')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getVisibleText(page, '0 of 2 paid')).toBeVisible();

  await getButton(page, 'Record a payment').click();
  await page.getByLabel('Amount').fill('Rs. 300/-');
  await getButton(page, 'Save payment').click();
  await expect(getButton(page, 'Mark paid: Bala owes you ₹33.33')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 6: shares of ₹900 on ₹1,000 cannot be saved', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createExpenseRide(server);
  const page = await openApp(riders[0], `/ride/${rideId}/expense`);
  await page.getByLabel('Amount').fill('86,40');
  await page.getByRole('radio', { name: 'Breakfast' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /^Check the comma/)).toBeVisible();

  await page.getByLabel('Amount').fill('1000');
  await page.getByRole('radio', { name: 'Custom split' }).click();
  await page.getByLabel('Share of Asha').fill('500');
  await page.getByLabel('Share of Bala').fill('400');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /^Shares must equal total$/)).toBeVisible();
  await expect(getVisibleText(page, '₹100 left to assign')).toBeVisible();
  await expectAccessible(page);
  expect((await riders[0].api.listExpenses({ rideId })).items).toEqual([]);

  await page.getByLabel('Share of Bala').fill('500.01');
  await expect(getVisibleText(page, '₹0.01 over')).toBeVisible();
  await page.getByLabel('Share of Bala').fill('500');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'You paid · for you and Bala')).toBeVisible();
});

test('a removed rider finds their debt on Home and settles it', async ({ server, openApp }) => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha, bala] = riders;
  await addTestExpense(rideId, asha, 90_000);
  await asha.api.updateRide({ rideId, visibility: 'private' });
  await asha.api.removeParticipant({ rideId, userId: bala.id });

  const page = await openApp(bala);
  await getButton(page, 'You owe ₹450').click();
  await getButton(page, 'Mark paid: You owe Asha ₹450').click();
  await expect(getVisibleText(page, '1 of 1 paid')).toBeVisible();
});

test('a covered list mounts no more rows, and keeps its scroll position', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createExpenseRide(server);
  for (let index = 0; index < 50; index++) await addTestExpense(rideId, riders[0], 300);
  const page = await openApp(riders[0], `/ride/${rideId}/expenses`);
  const rows = page.getByText('3 equal shares');
  const getHeaderY = async () => (await page.getByText('Ride total').boundingBox()).y;
  await rows.first().hover();
  const expectedY = (await getHeaderY()) - 300;
  await page.mouse.wheel(0, 300);
  await expect.poll(getHeaderY).toBe(expectedY);

  await getButton(page, 'Add expense').click();
  await page.getByLabel('Amount').fill('90');
  await page.getByRole('radio', { name: 'Chai' }).click();
  for (const name of ['Bala', 'Chitra', 'Bala']) await page.getByRole('checkbox', { name }).click();
  await expect(getVisibleText(page, '2 riders · ₹45 each')).toBeVisible();
  await expect(rows.first()).toBeHidden();
  expect(await rows.count()).toBeLessThan(40);
  await getButton(page, /^Save$/).click();
  await expect(getVisibleText(page, 'Ride total₹240')).toBeVisible();
  expect(await getHeaderY()).toBe(expectedY);
});
