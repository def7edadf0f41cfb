import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeQueues } from './mergeQueues';

function createQueue(participantNumbers, updateTimesById) {
  const riders = participantNumbers.map((participantNumber) => ({
    userId: `rider${participantNumber}`,
    participantNumber,
  }));
  return {
    header: { rideId: 'coorg', viewer: { userId: 'rider1' }, riders },
    writes: Object.entries(updateTimesById).map(([id, updatedAt]) => ({
      entry: { id, updatedAt },
    })),
  };
}

test('merged queues hold the latest write of each expense, and every rider, in either order', () => {
  const queues = [
    createQueue([1, 2], { fuel: '09:00', chai: '09:05' }),
    createQueue([1, 3], { fuel: '09:10', lunch: '09:01' }),
  ];
  for (const input of [queues, queues.toReversed()]) {
    const [{ header, writes }, ...otherQueues] = mergeQueues(input);
    assert.deepEqual(otherQueues, []);
    assert.deepEqual(
      header.riders.map(({ participantNumber }) => participantNumber),
      [1, 2, 3],
    );
    assert.deepEqual(writes.map(({ entry }) => `${entry.id} ${entry.updatedAt}`).sort(), [
      'chai 09:05',
      'fuel 09:10',
      'lunch 09:01',
    ]);
  }
});
