import { getButton } from '../e2e/support/app';
import { addExpenseOnScreen } from '../e2e/support/expenses';
import { createExpenseInput } from '../support/expenses';
import { createRideInput, createTestRiders, joinTestRide } from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { getRidePath, tapButtons } from './support/steps';

function getCoorgPath(suffix) {
  return getRidePath('New Year in Coorg', suffix);
}

function createLongLedger(suffix) {
  return async ({ api, server }) => {
    const title = 'Manali to Leh and back by way of Spiti, Zanskar and Pangong';
    const ride = await api.createRide(createRideInput({ title }));
    const payer = await server.createTestUser({
      name: 'Venkatanarasimharajuvaripeta Subrahmanyam',
    });
    await joinTestRide(ride, [payer, ...(await createTestRiders(server, 98))]);
    const description = 'Rooms, tents and sleeping bags for three nights beside the lake';
    for (const amountMinor of [10_000_050, 99_999_999]) {
      await api.saveExpense(createExpenseInput(ride.id, payer, amountMinor, { description }));
    }
    return `/ride/${ride.id}${suffix}`;
  };
}

const path = getCoorgPath('/expenses');
const settlePath = getCoorgPath('/expenses?tab=settle');

defineScreen('expenses-list', { path });
defineScreen('expenses-settle', { path: settlePath });
defineScreen('expenses-detail', { path, prepare: tapButtons(/^Fuel/) }, ['long-content']);
defineScene('expenses-delete', { path, prepare: tapButtons(/^Homestay/, 'Delete') });
defineScreen('expenses-payment', { path: settlePath, prepare: tapButtons('Record a payment') }, [
  'long-content',
]);
defineScene('expenses-undo-payment', { path: settlePath, prepare: tapButtons(/^Paid: /) });
defineScreen('expenses-edit', {
  async path({ api }) {
    const ride = await api.createRide(createRideInput());
    const input = createExpenseInput(ride.id, await api.getCurrentUser({}), 165_984);
    await api.saveExpense(input);
    return `/ride/${ride.id}/expense?expenseId=${input.expenseId}`;
  },
});
defineScene('expenses-form', {
  path: getCoorgPath('/expense'),
  async prepare({ page }) {
    await page.getByLabel('Amount').fill('1,659.84');
    await page.getByRole('radio', { name: 'Fuel' }).click();
  },
});
defineScene('expenses-form-custom', {
  path: getCoorgPath('/expense'),
  async prepare({ page }) {
    await page.getByLabel('Amount').fill('1000');
    await page.getByRole('radio', { name: 'Breakfast' }).click();
    await page.getByRole('radio', { name: 'Custom split' }).click();
    await page.getByLabel('Share of Meera').fill('900');
    await getButton(page, 'Save').click();
  },
});
defineScene('expenses-waiting', {
  path,
  state: 'offline',
  prepare: ({ page }) => addExpenseOnScreen(page, 'Chai', '180'),
});
for (const [name, suffix] of Object.entries({
  list: '/expenses',
  settle: '/expenses?tab=settle',
})) {
  defineScene(`expenses-${name}-empty`, {
    path: async ({ api }) => `/ride/${(await api.createRide(createRideInput())).id}${suffix}`,
  });
  defineScene(`expenses-${name}-large-amounts`, { path: createLongLedger(suffix) });
}
