import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatRouteDistance,
  formatRouteDuration,
  formatStep,
  formatStepDistance,
} from './routeFormat';

test('only an approximate length is rounded and called "about"', () => {
  assert.equal(formatRouteDistance({ plannedKm: 133.2, isApproximate: true }), 'about 135 km');
  assert.equal(formatRouteDistance({ plannedKm: 0.3, isApproximate: true }), 'about 1 km');
  assert.equal(formatRouteDistance({ plannedKm: 133.2, isApproximate: false }), '133 km');
});

test('a riding time is as precise as its route', () => {
  const formatDurations = (isApproximate) =>
    [2, 98, 371, 774].map((durationMinutes) =>
      formatRouteDuration({ durationMinutes, isApproximate }),
    );
  assert.deepEqual(formatDurations(true), [
    'about 15 min',
    'about 1 h 45 min',
    'about 6 h',
    'about 13 h',
  ]);
  assert.deepEqual(formatDurations(false), ['5 min', '1 h 40 min', '6 h 10 min', '12 h 55 min']);
});

test('a step is as precise as its road data', () => {
  const step = { maneuver: 'keep_left', instruction: 'Keep left towards Mandya', distanceKm: 11.7 };
  assert.equal(formatStep(step, 'approximate'), 'In about 12 km, keep left towards Mandya');
  assert.equal(formatStep(step, 'street', 0.262), 'In 250 m, keep left towards Mandya');
  assert.equal(formatStepDistance(0.99, 'street'), '1 km');
});
