import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupRidesByDay } from './rideListRows';

test('rides are grouped by their day in India, after the active ones', () => {
  const rides = [
    { id: 'late', state: 'planned', startAt: '2027-01-09T18:29:00Z' },
    { id: 'active', state: 'active', startAt: '2027-01-09T19:00:00Z' },
    { id: 'dawn', state: 'planned', startAt: '2027-01-09T23:30:00Z' },
    { id: 'morning', state: 'planned', startAt: '2027-01-10T02:00:00Z' },
    { id: 'next year', state: 'planned', startAt: '2028-01-01T23:30:00Z' },
  ];
  assert.deepEqual(
    groupRidesByDay(rides, '2027-01-09T18:00:00Z').map(({ ride, heading }) => [ride.id, heading]),
    [
      ['active', 'Riding now'],
      ['late', 'Today · Sat 9 Jan'],
      ['dawn', 'Tomorrow · Sun 10 Jan'],
      ['morning', undefined],
      ['next year', 'Sun 2 Jan 2028'],
    ],
  );
});
