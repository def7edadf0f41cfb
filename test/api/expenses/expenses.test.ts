import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@ghatline/domain/common/time';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestExpense, createExpenseInput, createExpenseRide } from '../../support/expenses';
import { createTestRide, getTimeFromNow, joinTestRide } from '../../support/rides';

const server = await setUpApiTest();

const listAmounts = (items) => items.map(({ amountMinor }) => amountMinor);

test('acceptance check 5: ₹1,000 among three leaves two debts of ₹333.33', async () => {
  const { rideId, riders } = await createExpenseRide(server);
  const [asha, bala, chitra] = riders;
  const { shares } = await addTestExpense(rideId, asha, 100_000);
  assert.deepEqual(shares[0], { userId: asha.id, amountMinor: 33_334 });

  const { items, balances } = await bala.api.listSettlements({ rideId });
  assert.deepEqual(
    items.map((item) => [item.fromUserId, item.toUserId, item.amountMinor, item.paid]),
    [bala, chitra].map((debtor) => [debtor.id, asha.id, 33_333, false]),
  );
  assert.deepEqual(listAmounts(balances), [66_666, -33_333, -33_333]);
  assert.equal((await bala.api.getRide({ rideId })).expenseTotalMinor, 100_000);
  const outsider = await server.createTestUser();
  assert.equal((await outsider.api.getRide({ rideId })).expenseTotalMinor, null);
});

test('acceptance check 6: shares of ₹900 on ₹1,000 are refused', async () => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const saveShares = (...amounts) =>
    addTestExpense(rideId, riders[0], 100_000, {
      split: 'custom',
      shares: amounts.map((amountMinor, index) => ({ userId: riders[index].id, amountMinor })),
    });
  const underError = await assertRefused(saveShares(50_000, 40_000), 'SHARES_MISMATCH');
  assert.equal(underError.fields.shares, 'Shares must equal total: ₹100 left to assign');
  const overError = await assertRefused(saveShares(50_000, 50_001), 'SHARES_MISMATCH');
  assert.equal(overError.fields.shares, 'Shares must equal total: ₹0.01 over');
  assert.deepEqual(listAmounts((await saveShares(1, 99_999)).shares), [1, 99_999]);
});

test('an invalid expense is refused at its field, and nothing is stored', async () => {
  const { rideId, riders } = await createExpenseRide(server, 1);
  const [asha] = riders;
  const outsider = await server.createTestUser();
  const cases = [
    ...[0, -1, 10.5, 100_000_001].map((amountMinor) => ({ amountMinor })),
    ...[[], [outsider.id], [asha.id, asha.id]].map((participantIds) => ({ participantIds })),
    { description: ' ' },
    { payerId: outsider.id },
    { shares: [{ userId: outsider.id, amountMinor: 100 }], split: 'custom' },
  ];
  for (const overrides of cases) {
    const [fieldName] = Object.keys(overrides);
    await assertRefused(addTestExpense(rideId, asha, 100, overrides), 'INVALID_INPUT', fieldName);
  }
  assert.deepEqual((await asha.api.listExpenses({ rideId })).items, []);
});

test('concurrent and repeated requests store each expense once', async () => {
  const { rideId, riders } = await createExpenseRide(server);
  const requests = riders.flatMap((rider) => {
    const input = createExpenseInput(rideId, rider, 300, { updatedAt: getTimeFromNow(0) });
    return [rider.api.saveExpense(input), rider.api.saveExpense(input)];
  });
  await Promise.all(requests);
  const { api } = riders[0];
  const firstPage = await api.listExpenses({ rideId, limit: 2 });
  const lastPage = await api.listExpenses({ rideId, cursor: firstPage.nextCursor });
  assert.deepEqual([firstPage.items.length, lastPage.items.length], [2, 1]);
  assert.equal((await api.getRide({ rideId })).expenseTotalMinor, 900);
  assert.deepEqual((await api.listSettlements({ rideId })).items, []);
});

test('an edit from a clock that is a day fast loses to a later edit, even when retried', async () => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha, bala] = riders;
  const fastInput = createExpenseInput(rideId, bala, 100, { updatedAt: getTimeFromNow(DAY_MS) });
  await bala.api.saveExpense(fastInput);
  server.timeSource.advanceTime(2 * MINUTE_MS);
  await asha.api.saveExpense({
    ...fastInput,
    amountMinor: 200,
    updatedAt: getTimeFromNow(MINUTE_MS),
  });
  assert.equal((await bala.api.saveExpense(fastInput)).amountMinor, 200);
});

test('a write from a fast clock loses to a later edit when retried after the time it claimed', async () => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha, bala] = riders;
  const { updatedAt: serverTime } = await addTestExpense(rideId, asha, 100);
  const updatedAt = addMilliseconds(Date.parse(serverTime), 2 * MINUTE_MS).toISOString();
  const fastInput = createExpenseInput(rideId, bala, 100, { updatedAt });
  await bala.api.saveExpense(fastInput);
  await asha.api.saveExpense({ ...fastInput, amountMinor: 200, updatedAt: undefined });
  server.timeSource.advanceTime(3 * MINUTE_MS);
  assert.equal((await bala.api.saveExpense(fastInput)).amountMinor, 200);
});

test('a delete that overtakes the expense it deletes still wins', async () => {
  const { rideId, riders } = await createExpenseRide(server, 1);
  const { api } = riders[0];
  const input = createExpenseInput(rideId, riders[0], 100, {
    updatedAt: getTimeFromNow(-MINUTE_MS),
  });
  await api.deleteExpense({ rideId, expenseId: input.expenseId });
  assert.equal((await api.saveExpense(input)).isDeleted, true);
  assert.equal((await api.getRide({ rideId })).expenseTotalMinor, 0);
});

test('two queues give the same expenses, balances and transfers in either order', async () => {
  const { riders } = await createExpenseRide(server);
  const [asha, bala] = riders;
  const times = [5, 4, 3].map((minutes) => getTimeFromNow(-minutes * MINUTE_MS));
  const expenseIds = Array.from({ length: 4 }, () => randomUUID());
  // One [amountMinor, time index] per expense. A null amount is a delete.
  const queues = [
    {
      rider: asha,
      writes: [
        [1001, 1],
        [null, 1],
        [null, 2],
        [4001, 1],
      ],
    },
    {
      rider: bala,
      writes: [
        [1002, 2],
        [2002, 2],
        [3002, 1],
        [4002, 1],
      ],
    },
  ];

  async function runQueues(orderedQueues) {
    const { id: rideId } = await createTestRide(asha);
    await joinTestRide({ id: rideId }, riders.slice(1));
    for (const expenseId of expenseIds) {
      await addTestExpense(rideId, bala, 500, { expenseId, updatedAt: times[0] });
    }
    for (const { rider, writes } of orderedQueues) {
      for (const [index, [amountMinor, timeIndex]] of writes.entries()) {
        const write = { rideId, expenseId: expenseIds[index], updatedAt: times[timeIndex] };
        if (amountMinor === null) await rider.api.deleteExpense(write);
        else await rider.api.saveExpense(createExpenseInput(rideId, bala, amountMinor, write));
      }
    }
    const ledger = await asha.api.getLedger({ rideId });
    const transfers = ledger.settlements.map((settlement) => ({ ...settlement, id: null }));
    return { entries: ledger.entries, riders: ledger.riders, transfers };
  }

  const result = await runQueues(queues);
  assert.deepEqual(await runQueues(queues.toReversed()), result);
  assert.deepEqual(listAmounts(result.entries).sort(), [
    1002,
    2002,
    asha.id > bala.id ? 4001 : 4002,
  ]);
});

test('by default a new expense leaves out absent riders', async () => {
  const { rideId, riders } = await createExpenseRide(server);
  const [asha, bala, chitra] = riders;
  await asha.api.startRide({ rideId });
  await asha.api.endRide({ rideId, absentUserIds: [bala.id] });
  const { shares } = await addTestExpense(rideId, chitra, 101);
  assert.deepEqual(shares, [
    { userId: asha.id, amountMinor: 50 },
    { userId: chitra.id, amountMinor: 51 },
  ]);
});
