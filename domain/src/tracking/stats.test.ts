import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMonth } from '../common/format';
import { calculateRiderStats } from './stats';

const NOW = '2027-01-08T00:00:00.000Z';

test('a ride belongs to its month in India, and an older one counts only in the totals', () => {
  const rides = [
    { startedAt: '2026-12-31T23:30:00.000Z', distanceKm: 259 },
    { startedAt: '2026-12-31T18:29:00.000Z', distanceKm: 40 },
    { startedAt: '2026-07-31T01:00:00.000Z', distanceKm: 300 },
  ];
  const { monthlyDistances, totalKm, longestRideKm } = calculateRiderStats(rides, [], NOW);
  assert.deepEqual(
    monthlyDistances.map(({ distanceKm }) => distanceKm),
    [0, 0, 0, 0, 40, 259],
  );
  assert.equal(formatMonth(monthlyDistances[0].monthStartAt), 'Aug 2026');
  assert.deepEqual([totalKm, longestRideKm], [599, 300]);
});

test('progress covers all five achievements, and is full only for an earned one', () => {
  const earned = ['first_ride', 'club_founder'].map((code) => ({ code, earnedAt: NOW }));
  const stats = calculateRiderStats([{ startedAt: NOW, distanceKm: 99.8 }], earned, NOW);
  assert.deepEqual(
    stats.achievementProgress.map(({ code, value, target }) => `${code} ${value}/${target}`),
    ['first_ride 1/1', 'km_100 99/100', 'km_1000 99/1000', 'rides_10 1/10', 'club_founder 1/1'],
  );
});
