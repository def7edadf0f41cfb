import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { INDIA_BOUNDS, isInBounds } from '@ghatline/domain/maps/bounds';
import { readBundledPlaces } from './bundledPlaces';

const places = readBundledPlaces();

function listOthersWithin(place, distanceKm: number) {
  return places.filter(
    (other) => other !== place && calculateDistanceKm(place, other) <= distanceKm,
  );
}

test('every bundled place lies in India and has a name in plain Latin letters', () => {
  const invalidPlaces = places.filter(
    (place) => !isInBounds(place, INDIA_BOUNDS) || /[^ -~]/.test(place.name + place.district),
  );
  assert.deepEqual(invalidPlaces, []);
});

test('each destination has a place of its state nearby, and repeats no other record', () => {
  for (const place of places.filter(
    ({ isDestination, population }) => isDestination && population === 0,
  )) {
    assert.ok(
      listOthersWithin(place, 100).some(({ state }) => state === place.state),
      `${place.name} has no place of ${place.state} within 100 km`,
    );
    assert.ok(
      listOthersWithin(place, 10).every(({ name }) => name !== place.name),
      `${place.name} is listed twice`,
    );
  }
});
