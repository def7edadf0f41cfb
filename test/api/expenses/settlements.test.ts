import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestMember, createTestClub } from '../../support/clubs';
import { addTestExpense, createExpenseRide } from '../../support/expenses';
import { listNotificationsOfKind } from '../../support/notifications';

const server = await setUpApiTest();

async function listItems(rider, rideId) {
  return (await rider.api.listSettlements({ rideId })).items;
}

/** Such as "E>A 600 paid", where a letter is the rider's index in `riders`. */
async function describeSettlements({ rideId, riders }) {
  const getLetter = (userId) => 'ABCDE'[riders.findIndex(({ id }) => id === userId)];
  return (await listItems(riders[0], rideId)).map(
    ({ fromUserId, toUserId, amountMinor, paid }) =>
      `${getLetter(fromUserId)}>${getLetter(toUserId)} ${amountMinor}${paid ? ' paid' : ''}`,
  );
}

function setPaid(rider, rideId, { id, amountMinor }, paid) {
  return rider.api.updateSettlement({
    rideId,
    settlementId: id,
    paid,
    expectedAmountMinor: amountMinor,
  });
}

/** Balances: A +600, B +500, C +400, D -700, E -800. */
async function createFiveRiderLedger() {
  const { rideId, riders } = await createExpenseRide(server, 5);
  const expenses = [
    [0, 3, 600],
    [1, 4, 500],
    [2, 3, 100],
    [2, 4, 300],
  ];
  for (const [payerIndex, debtorIndex, amountMinor] of expenses) {
    const participantIds = [riders[debtorIndex].id];
    await addTestExpense(rideId, riders[payerIndex], amountMinor, { participantIds });
  }
  return { rideId, riders };
}

test('paying a debt, and undoing it, changes no other debt and tells the other side once', async () => {
  const ride = await createFiveRiderLedger();
  const { rideId, riders } = ride;
  const [asha, , chitra, dev] = riders;
  assert.deepEqual(await describeSettlements(ride), ['E>A 600', 'D>B 500', 'D>C 200', 'E>C 200']);

  const debts = await listItems(asha, rideId);
  await Promise.all([setPaid(dev, rideId, debts[2], true), setPaid(dev, rideId, debts[2], true)]);
  assert.deepEqual(await listItems(asha, rideId), debts.with(2, { ...debts[2], paid: true }));
  await setPaid(chitra, rideId, debts[2], false);
  assert.deepEqual(await listItems(asha, rideId), debts);

  const listTitles = async (rider) =>
    (await listNotificationsOfKind(rider, 'settlement_changed')).map(({ title }) => title);
  assert.deepEqual(await listTitles(chitra), ['Dev marked ₹2 as paid']);
  assert.deepEqual(await listTitles(dev), ['Chitra marked ₹2 as not paid']);
});

test('a part payment reduces only its own debt, once, and can be undone', async () => {
  const ride = await createFiveRiderLedger();
  const { rideId, riders } = ride;
  const [asha, , , , esha] = riders;
  const debts = await listItems(asha, rideId);
  const input = {
    rideId,
    id: randomUUID(),
    fromUserId: esha.id,
    toUserId: asha.id,
    amountMinor: 550,
  };
  await esha.api.recordPayment(input);
  await esha.api.recordPayment(input);
  await assertRefused(esha.api.recordPayment({ ...input, amountMinor: 1 }), 'ID_CONFLICT');
  assert.deepEqual(await describeSettlements(ride), [
    'E>A 50',
    'D>B 500',
    'D>C 200',
    'E>C 200',
    'E>A 550 paid',
  ]);

  await setPaid(asha, rideId, input, false);
  await esha.api.recordPayment(input);
  assert.deepEqual(await listItems(asha, rideId), debts);
});

function recordPayment({ rideId, riders }, fromIndex, toIndex, amountMinor) {
  const [fromUserId, toUserId] = [riders[fromIndex].id, riders[toIndex].id];
  return riders[0].api.recordPayment({ rideId, fromUserId, toUserId, amountMinor });
}

test('undoing payments in reverse order restores each earlier list exactly', async () => {
  const ride = await createFiveRiderLedger();
  const { rideId, riders } = ride;
  const [lead] = riders;
  const stepArbitrary = fc.record({
    isMarkPaid: fc.boolean(),
    index: fc.nat(4),
    offset: fc.integer({ min: 1, max: 4 }),
    amountMinor: fc.constantFrom(50, 200, 500, 600, 900),
  });
  const sequences = fc.sample(fc.array(stepArbitrary, { minLength: 4, maxLength: 4 }), {
    seed: 1,
    numRuns: 10,
  });

  for (const steps of sequences) {
    const history = [];
    for (const { isMarkPaid, index, offset, amountMinor } of steps) {
      const expectedItems = await listItems(lead, rideId);
      const debts = expectedItems.filter(({ paid }) => !paid);
      const payment = isMarkPaid
        ? await setPaid(lead, rideId, debts[index % debts.length], true)
        : await recordPayment(ride, index, (index + offset) % riders.length, amountMinor);
      history.unshift({ payment, expectedItems });
    }
    for (const { payment, expectedItems } of history) {
      await setPaid(lead, rideId, payment, false);
      assert.deepEqual(await listItems(lead, rideId), expectedItems);
    }
  }
});

test('a payment that is undone after another debt was paid is owed again, and no other debt changes', async () => {
  const ride = await createFiveRiderLedger();
  const { rideId, riders } = ride;
  const [lead] = riders;
  const debts = await listItems(lead, rideId);
  const payment = await recordPayment(ride, 3, 1, 500);
  await setPaid(lead, rideId, debts[3], true);
  await setPaid(lead, rideId, payment, false);
  await lead.api.recordPayment({ rideId, ...payment });
  assert.deepEqual(await describeSettlements(ride), [
    'E>A 600',
    'D>C 200',
    'E>C 200 paid',
    'D>B 500',
  ]);
});

test('an advance moves the balances and not the total', async () => {
  const ride = await createExpenseRide(server, 2);
  const { rideId, riders } = ride;
  const [asha, bala] = riders;
  const input = { rideId, fromUserId: bala.id, toUserId: asha.id, amountMinor: 5000 };
  await assertRefused(bala.api.recordPayment({ ...input, toUserId: bala.id }), 'INVALID_INPUT');
  await assertRefused(
    bala.api.recordPayment({ ...input, toUserId: randomUUID() }),
    'INVALID_INPUT',
  );
  await bala.api.recordPayment(input);
  await addTestExpense(rideId, asha, 4000);
  assert.deepEqual(await describeSettlements(ride), ['B>A 5000 paid', 'A>B 3000']);
  assert.equal((await asha.api.getRide({ rideId })).expenseTotalMinor, 4000);
});

test('marking a debt whose amount has changed is refused with the new amount', async () => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha, bala] = riders;
  await addTestExpense(rideId, asha, 10_000);
  const [debt] = await listItems(bala, rideId);
  await addTestExpense(rideId, asha, 5000);
  const error = await assertRefused(setPaid(bala, rideId, debt, true), 'SETTLEMENT_CHANGED');
  assert.match(error.fields.expectedAmountMinor, /₹75\b/);
});

test('an edit after a payment keeps the payment and the original participants', async () => {
  const ride = await createExpenseRide(server, 2);
  const { rideId, riders } = ride;
  const [asha, bala] = riders;
  const { id: expenseId } = await addTestExpense(rideId, asha, 1000);
  const [debt] = await listItems(bala, rideId);
  await setPaid(bala, rideId, debt, true);
  await (await server.createTestUser()).api.joinRide({ rideId });

  await addTestExpense(rideId, asha, 1200, { expenseId });
  assert.deepEqual(await describeSettlements(ride), ['B>A 500 paid', 'B>A 100']);
  await setPaid(bala, rideId, debt, false);
  assert.deepEqual(await describeSettlements(ride), ['B>A 600']);
});

test('a rider who left a private ride finds and settles their debt after it is cancelled', async () => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha, bala] = riders;
  await addTestExpense(rideId, asha, 1000);
  await asha.api.updateRide({ rideId, visibility: 'private' });
  await bala.api.leaveRide({ rideId });
  await asha.api.cancelRide({ rideId });
  await assertRefused(bala.api.getRide({ rideId }), 'NOT_FOUND');

  const listBalances = async ({ api }) =>
    (await api.listOwnBalances({})).items.map((item) => [item.rideId, item.balanceMinor]);
  assert.deepEqual(await listBalances(bala), [[rideId, -500]]);
  await setPaid(bala, rideId, (await listItems(bala, rideId))[0], true);
  assert.deepEqual(await listBalances(bala), [[rideId, 0]]);
  assert.deepEqual(await listBalances(asha), []);
});

test('a member who is removed from the club settles their debt on its ride', async () => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha, bala] = riders;
  const { id: clubId } = await createTestClub(asha);
  await addTestMember(asha, clubId, bala);
  await asha.api.updateRide({ rideId, clubId, visibility: 'club' });
  await addTestExpense(rideId, asha, 1000);
  await asha.api.removeMember({ clubId, userId: bala.id });
  await assertRefused(bala.api.getRide({ rideId }), 'NOT_FOUND');

  await setPaid(bala, rideId, (await listItems(bala, rideId))[0], true);
  assert.deepEqual(await describeSettlements({ rideId, riders }), ['B>A 500 paid']);
});
