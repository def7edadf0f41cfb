import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calculateBalances } from './balances';
import { MAX_AMOUNT_MINOR, sumAmounts } from './money';
import { createShareDecoder, encodeExpense } from './shares';
import { calculateTransfers, doDebtsClearBalances } from './transfers';

const USER_IDS = [...'ABCDEFGHIJ'];
// Participant numbers have gaps where riders have left.
const riders = USER_IDS.map((userId, index) => ({
  userId,
  participantNumber: Math.ceil(1 + index * 1.3),
}));
const decodeShares = createShareDecoder(riders);

const expenseArbitrary = fc
  .record({
    payerId: fc.constantFrom(...USER_IDS),
    split: fc.constantFrom('equal', 'custom'),
    shares: fc.uniqueArray(
      fc.record({
        userId: fc.constantFrom(...USER_IDS),
        amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR / USER_IDS.length }),
      }),
      { minLength: 1, selector: ({ userId }) => userId },
    ),
  })
  .map((fields) => ({ ...fields, description: 'Fuel', amountMinor: sumAmounts(fields.shares) }));
const entriesArbitrary = fc.array(expenseArbitrary.map((fields) => encodeExpense(fields, riders)));

function assertProperty(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), { seed: 1, numRuns: 300 });
}

function getBalances(entries, settlements = []) {
  return calculateBalances({ riders, entries, settlements });
}

function listEqualShares(amountMinor, participantIds, payerId) {
  const entry = encodeExpense({ amountMinor, participantIds, payerId, split: 'equal' }, riders);
  return decodeShares(entry)
    .map((share) => `${share.userId} ${share.amountMinor}`)
    .join(', ');
}

test('the remainder of an equal split goes to the payer', () => {
  assert.equal(
    listEqualShares(3000, [...'ABCDEFG'], 'C'),
    'A 428, B 428, C 432, D 428, E 428, F 428, G 428',
  );
});

test('without the payer, the remainder is spread in a stable order', () => {
  assert.equal(listEqualShares(10_000, [...'ABC'], 'D'), 'A 3334, B 3333, C 3333');
  assert.equal(listEqualShares(10_001, [...'CBA'], 'D'), 'A 3334, B 3334, C 3333');
});

test('shares sum to the amount, and go to the chosen riders', () => {
  assertProperty(expenseArbitrary, (fields) => {
    const shares = decodeShares(encodeExpense(fields, riders));
    const describeShare = ({ userId, amountMinor }) =>
      fields.split === 'custom' ? `${userId} ${amountMinor}` : userId;
    assert.equal(sumAmounts(shares), fields.amountMinor);
    assert.deepEqual(shares.map(describeShare), fields.shares.map(describeShare).sort());
  });
});

test('balances sum to zero', () => {
  assertProperty(entriesArbitrary, (entries) => assert.equal(sumAmounts(getBalances(entries)), 0));
});

test('the transfers clear every balance in at most n - 1 steps', () => {
  assertProperty(entriesArbitrary, (entries) => {
    const balances = getBalances(entries);
    const transfers = calculateTransfers(balances);
    const payments = transfers.map((transfer) => ({ ...transfer, paid: true }));
    assert.ok(transfers.length <= Math.max(0, balances.length - 1));
    assert.ok(getBalances(entries, payments).every(({ amountMinor }) => amountMinor === 0));
    assert.ok(doDebtsClearBalances(transfers, balances));
    assert.equal(doDebtsClearBalances(transfers.slice(1), balances), transfers.length === 0);
  });
});

test('the order of expenses changes nothing', () => {
  const permutationArbitrary = entriesArbitrary.chain((entries) =>
    fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
  );
  assertProperty(permutationArbitrary, ([entries, shuffledEntries]) => {
    assert.deepEqual(getBalances(shuffledEntries), getBalances(entries));
  });
});
