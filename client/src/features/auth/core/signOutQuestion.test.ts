import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSignOutQuestion } from './signOutQuestion';

const EMPTY_STATE = { ownAlert: null, unsyncedExpenseCount: 0, hasUnreportedDistance: false };

test('a sign-out without pending state is not destructive', () => {
  const { title, isDestructive } = buildSignOutQuestion(EMPTY_STATE);
  assert.deepEqual([title, isDestructive], ['Sign out?', false]);
});

for (const [state, expectedMessage] of [
  [{ ownAlert: { isDelivered: false } }, /SOS hasn’t been sent/],
  [{ ownAlert: { isDelivered: true } }, /SOS is still on/],
  [{ pendingEndState: 'resolved' }, /“I’m safe” hasn’t been sent/],
  [{ pendingEndState: 'cancelled' }, /“False alarm” hasn’t been sent/],
  [{ pendingEndState: 'resolved', unsyncedExpenseCount: 2 }, /I’m safe.*2 expenses/],
  [{ ownAlert: { isDelivered: false }, hasUnreportedDistance: true }, /distance.*SOS/],
]) {
  test(`the sign-out question warns about ${JSON.stringify(state)}`, () => {
    const { message, isDestructive } = buildSignOutQuestion({ ...EMPTY_STATE, ...state });
    assert.match(message, expectedMessage);
    assert.equal(isDestructive, true);
  });
}
