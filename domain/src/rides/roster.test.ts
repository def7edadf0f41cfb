import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listUserIds } from './participants';
import { admitRiders, assignRideRole, findRosterEntry, releaseRider, transferRide } from './roster';

const operationArbitrary = fc.record({
  name: fc.constantFrom('admit', 'release', 'transfer', 'lead', 'sweep', 'rider'),
  userId: fc.constantFrom(...'ABCDEFG'),
});

/** Skips an operation that the server refuses. */
function applyOperation(roster, { name, userId }) {
  const status = findRosterEntry(roster, userId)?.status;
  if (name === 'admit') return status ? roster : admitRiders(roster, [userId]);
  if (name === 'transfer') return transferRide(roster, userId);
  if (name !== 'release')
    return status === 'joined' ? assignRideRole(roster, userId, name) : roster;
  if (userId === roster.ride.creatorId) return roster;
  const { entries } = releaseRider(roster, userId, { isRemoval: false });
  return { ...roster, entries: entries.filter((entry) => entry.status !== 'left') };
}

function assertValidChange(before, { ride, entries }) {
  const joinedIds = listUserIds(entries, 'joined');
  const waitlist = listUserIds(entries, 'waitlisted');
  assert.equal(joinedIds.length, Math.min(entries.length, ride.capacity));

  const previousWaitlist = listUserIds(before.entries, 'waitlisted');
  const currentOrder = [...joinedIds, ...waitlist];
  assert.deepEqual(
    currentOrder.filter((userId) => previousWaitlist.includes(userId)),
    previousWaitlist.filter((userId) => currentOrder.includes(userId)),
  );

  const holders = entries.filter(({ role }) => role !== 'rider');
  assert.ok(holders.every(({ status }) => status === 'joined'));
  assert.equal(new Set(holders.map(({ role }) => role)).size, holders.length);
  if (joinedIds.includes(ride.creatorId)) assert.ok(holders.some(({ role }) => role === 'lead'));
}

test('every change keeps the capacity, the waitlist order and one holder of each role', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 5 }),
    fc.array(operationArbitrary, { minLength: 30 }),
    (capacity, operations) => {
      let roster = admitRiders({ ride: { creatorId: 'A', capacity }, entries: [] }, ['A']);
      for (const operation of operations) {
        const before = roster;
        roster = applyOperation(before, operation);
        assertValidChange(before, roster);
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 200 });
});
