import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatRouteDistance, formatStep, formatStepDistance } from './routeFormat';

test('only an approximate length is rounded and called "about"', () => {
  assert.equal(formatRouteDistance({ plannedKm: 133.2, isApproximate: true }), 'about 135 km');
  assert.equal(formatRouteDistance({ plannedKm: 0.3, isApproximate: true }), 'about 1 km');
  assert.equal(formatRouteDistance({ plannedKm: 133.2, isApproximate: false }), '133 km');
});

test('a step is as precise as its road data', () => {
  const step = { maneuver: 'keep_left', instruction: 'Keep left towards Mandya', distanceKm: 11.7 };
  assert.equal(formatStep(step, 'approximate'), 'In about 12 km, keep left towards Mandya');
  assert.equal(formatStep(step, 'street', 0.262), 'In 250 m, keep left towards Mandya');
  assert.equal(formatStepDistance(0.99, 'street'), '1 km');
});
