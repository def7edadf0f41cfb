import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMainActions } from './mainActions';

test('a completed ride leads its riders to the first expense, then to Settle up', () => {
  const cases = [
    ['completed', 'joined', 0, 'addExpense'],
    ['completed', 'joined', 30_000, 'settleUp'],
    ['completed', null, null, 'rideAgain'],
    ['cancelled', 'joined', 0, 'rideAgain'],
  ];
  for (const [state, status, expenseTotalMinor, expected] of cases) {
    const ride = { state, expenseTotalMinor, viewer: { status } };
    assert.equal(listMainActions(ride, new Date()).at(-1), expected);
  }
});
