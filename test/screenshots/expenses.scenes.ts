import { getButton, getVisibleText, goToRoute } from '../e2e/support/app';
import { addExpenseOnScreen } from '../e2e/support/expenses';
import { createExpenseInput, createExpenseRide } from '../support/expenses';
import { createRideInput, createTestRiders, joinTestRide } from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { getRidePath, scrollToText, tapButtons } from './support/steps';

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
const formPath = getCoorgPath('/expense');
const settlePath = getCoorgPath('/expenses?tab=settle');

/** A participant is removed from the ride while the expense waits in the offline queue. */
const rejectedScene = {
  expectsHttpError: true,
  path: '/profile',
  async prepare({ page, api, server }) {
    const {
      rideId,
      riders: [lead, participant],
    } = await createExpenseRide(server);
    await api.joinRide({ rideId });
    await goToRoute(page, `/ride/${rideId}/expenses`);
    await getVisibleText(page, 'Ride total').waitFor();
    await page.context().setOffline(true);
    await addExpenseOnScreen(page, 'Chai', '180');
    await lead.api.removeParticipant({ rideId, userId: participant.id });
    await page.context().setOffline(false);
    await getVisibleText(page, 'Not saved').waitFor();
  },
};

defineScreen('expenses-list', { path });
defineScreen('expenses-settle', { path: settlePath });
defineScene('expenses-list-rows', { path, prepare: scrollToText('Lunch at') });
defineScene('expenses-settle-debts', { path: settlePath, prepare: scrollToText('Who owes whom') });
defineScene('expenses-settle-marked', { path: settlePath, prepare: tapButtons('Mark paid') });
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
defineScene('expenses-form-invalid', { path: formPath, prepare: tapButtons('Save') });
defineScreen('expenses-form-payer', { path: formPath, prepare: tapButtons('Paid by') }, [
  'long-content',
]);
defineScreen(
  'expenses-form',
  {
    path: formPath,
    async prepare({ page }) {
      await page.getByLabel('Amount').fill('1,659.84');
      await page.getByRole('radio', { name: 'Fuel' }).click();
    },
  },
  ['long-content'],
);
defineScreen(
  'expenses-form-custom',
  {
    path: formPath,
    async prepare({ page }) {
      await page.getByLabel('Amount').fill('1000');
      await page.getByRole('radio', { name: 'Breakfast' }).click();
      await page.getByRole('radio', { name: 'Custom split' }).click();
      await page.getByLabel('Share of Meera').fill('900');
      await getButton(page, 'Save').click();
      await scrollToText('Each rider’s share')({ page });
    },
  },
  ['long-content'],
);
defineScene('expenses-waiting', {
  path,
  state: 'offline',
  prepare: ({ page }) => addExpenseOnScreen(page, 'Chai', '180'),
});
defineScene('expenses-rejected', rejectedScene);
defineScene('expenses-rejected-detail', {
  ...rejectedScene,
  async prepare(context) {
    await rejectedScene.prepare(context);
    await getButton(context.page, 'Not saved').click();
  },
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
defineScene('expenses-settle-debts-large-amounts', {
  path: createLongLedger('/expenses?tab=settle'),
  prepare: scrollToText('Who owes whom'),
});
