import { getButton } from '../e2e/support/app';
import { addExpenseOnScreen } from '../e2e/support/expenses';
import { createExpenseInput } from '../support/expenses';
import { createRideInput, createTestRiders, joinTestRide } from '../support/rides';
import { defineScene, defineStateScenes } from './support/scenes';

function getCoorgPath(suffix) {
  return async ({ api }) => {
    const { items } = await api.listRides({ scope: 'history' });
    return `/ride/${items.find(({ title }) => title === 'New Year in Coorg').id}${suffix}`;
  };
}

function createLongLedger(suffix) {
  return async ({ api, server }) => {
    const title = 'Manali to Leh and back by way of Spiti, Zanskar and Pangong';
    const ride = await api.createRide(createRideInput({ title }));
    const payer = await server.createTestUser({
      name: 'Venkatanarasimharajuvaripeta Subrahmanyam',
    });
    await joinTestRide(ride, [payer, ...(await createTestRiders(server, 98))]);
    await api.updateRide({ rideId: ride.id, visibility: 'private' });
    const description = 'Rooms, tents and sleeping bags for three nights beside the lake';
    for (const amountMinor of [10_000_050, 99_999_999]) {
      await api.saveExpense(createExpenseInput(ride.id, payer, amountMinor, { description }));
    }
    return `/ride/${ride.id}${suffix}`;
  };
}

const path = getCoorgPath('/expenses');
const settlePath = getCoorgPath('/expenses?tab=settle');

defineScene('expenses-list', { path });
defineStateScenes('expenses', { path });
defineScene('expenses-ride', { path: getCoorgPath('') });
defineScene('expenses-settle', { path: settlePath });
defineScene('expenses-detail', { path, prepare: ({ page }) => getButton(page, /^Fuel/).click() });
defineScene('expenses-payment', {
  path: settlePath,
  prepare: ({ page }) => getButton(page, 'Record a payment').click(),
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
defineScene('expenses-empty', {
  login: 'emptyRider',
  async path({ api }) {
    const ride = await api.createRide(createRideInput({ visibility: 'private' }));
    return `/ride/${ride.id}/expenses`;
  },
});
defineScene('expenses-long-list', { login: 'emptyRider', path: createLongLedger('/expenses') });
defineScene('expenses-long-settle', {
  login: 'emptyRider',
  path: createLongLedger('/expenses?tab=settle'),
});
