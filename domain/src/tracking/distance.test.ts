import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { advanceOdometer, calculateActualKm } from './distance';

const METRES_PER_DEGREE = 111_195.08;
const PROPERTY_OPTIONS = { seed: 6, numRuns: 100 };

function createFix(northM, seconds, overrides = {}) {
  const readings = { speedKmh: null, heading: null, accuracyM: 10 };
  return {
    lat: 13 + northM / METRES_PER_DEGREE,
    lng: 77,
    timestampMs: seconds * 1000,
    ...readings,
    ...overrides,
  };
}

function sumMetres(fixes) {
  return Math.round(fixes.reduce(advanceOdometer, { distanceKm: 0 }).distanceKm * 1000);
}

function createSteadyRide(fixCount) {
  return Array.from({ length: fixCount }, (_, index) => createFix(index * 100, index * 5));
}

test('a step counts up to 200 km/h and up to an accuracy of 50 m', () => {
  const start = createFix(0, 0);
  assert.equal(sumMetres([start, createFix(1990, 36, { accuracyM: 50 })]), 1990);
  assert.equal(sumMetres([start, createFix(2010, 36)]), 0);
  assert.equal(sumMetres([start, createFix(1000, 36, { accuracyM: 51 })]), 0);
});

test('an hour parked with 10 m of drift is 0 km', () => {
  const offsetM = fc.integer({ min: -10, max: 10 });
  const reading = fc.tuple(offsetM, offsetM, fc.constantFrom(null, 0, 3));
  fc.assert(
    fc.property(fc.array(reading, { minLength: 120, maxLength: 120 }), (readings) => {
      const fixes = readings.map(([northM, eastM, speedKmh], index) =>
        createFix(northM, index * 30, { lng: 77 + eastM / METRES_PER_DEGREE, speedKmh }),
      );
      assert.equal(sumMetres(fixes), 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('crawling through a jam counts, although each step is smaller than drift', () => {
  const fixes = Array.from({ length: 1001 }, (_, index) =>
    createFix(index, index, { speedKmh: 3.6 }),
  );
  assert.ok(sumMetres(fixes) >= 969);
});

test('after a first fix that is 300 km off, the good ones count once 3 agree', () => {
  const outlier = createFix(300_000, -5);
  assert.equal(sumMetres([outlier, ...createSteadyRide(2)]), 0);
  assert.equal(sumMetres([outlier, ...createSteadyRide(3)]), 200);
  assert.equal(sumMetres([outlier, ...createSteadyRide(11)]), 1000);
});

test('one outlier, duplicate or fix at 0, 0 anywhere changes nothing', () => {
  const ride = createSteadyRide(20);
  for (const overrides of [{ lng: 80 }, {}, { lat: 0, lng: 0 }]) {
    ride.forEach((fix, index) =>
      assert.equal(sumMetres(ride.toSpliced(index, 0, { ...fix, ...overrides })), 1900),
    );
  }
});

test('fixes that arrive after a later one are not counted twice', () => {
  const ride = createSteadyRide(20);
  assert.equal(sumMetres([ride[0], ride[10], ...ride.slice(1, 6), ...ride.slice(11)]), 1900);
});

test('a long stop does not make a later jump plausible', () => {
  assert.equal(sumMetres([createFix(0, 0), createFix(2, 3600), createFix(50_000, 3605)]), 0);
});

test('a clock that is set back loses only one step', () => {
  const fixes = createSteadyRide(11).map((fix, index) =>
    index < 5 ? fix : { ...fix, timestampMs: fix.timestampMs - 86_400_000 },
  );
  assert.equal(sumMetres(fixes), 900);
});

test('actualKm is the median of the non-zero distances', () => {
  const distanceLists = [[], [0, 0], [0, 9, 100, 20], [100, 0, 20]];
  assert.deepEqual(distanceLists.map(calculateActualKm), [0, 0, 20, 60]);
});
