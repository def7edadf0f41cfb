import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateLengthKm } from '@ghatline/domain/maps/polyline';
import { DETAILED_LINE_SPEEDS, estimateRidingMinutes } from './ridingTime';

/** A road north, with a point every 11 m and a sideways offset in degrees at each. */
function createRoad(getOffset) {
  return Array.from({ length: 1000 }, (_value, index) => ({
    lat: 12 + index * 0.0001,
    lng: 77 + getOffset(index),
  }));
}

function calculateSpeedKmh(road, terrain) {
  const minutes = estimateRidingMinutes({ getTerrain: () => terrain }, road, DETAILED_LINE_SPEEDS);
  return Math.round(calculateLengthKm(road) / (minutes / 60));
}

test('terrain limits the speed on a straight road', () => {
  const road = createRoad(() => 0);
  assert.deepEqual(
    ['plains', 'hills', 'mountains', 'city'].map((terrain) => calculateSpeedKmh(road, terrain)),
    [58, 42, 35, 30],
  );
});

test('hairpins slow a ghat road in any terrain, and GPS noise does not', () => {
  const ghatRoad = createRoad((index) => 0.001 * Math.sin(index / 4));
  const noisyRoad = createRoad((index) => 0.00001 * Math.sin(index * 1.7));
  assert.ok(calculateSpeedKmh(ghatRoad, 'plains') < 30);
  assert.ok(calculateSpeedKmh(noisyRoad, 'plains') > 55);
});
