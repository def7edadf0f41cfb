import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createFix, createRoute, listFixesAlong } from '../../../../test/testRoutes';
import { advanceGuidance, applyRejoinRoute, findRejoinPoint, INITIAL_GUIDANCE } from './guidance';
import { buildGuidedRoute } from './guidedRoute';
import { describeInstruction } from './instruction';
import { calculateRemainingMinutes } from './progress';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };
const RIGHT_TURN = { maneuver: 'right', instruction: 'Turn right onto MG Road' };
// prettier-ignore
const CORNER = [[0, 0], [0, 2, RIGHT_TURN], [1, 2]];
// prettier-ignore
const LOOP = [[0, 0], [0, 3], [3, 3], [3, 0], [0, 0]];
// prettier-ignore
const OUT_AND_BACK_LEGS = [[[0, 0], [0, 10]], [[0, 10], [0, 0]]];

const levelArbitrary = fc.constantFrom('street', 'approximate', 'unmapped');
const sizeArbitrary = fc.integer({ min: 1, max: 6 });
const noiseArbitrary = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 7, maxLength: 23 });
// prettier-ignore
const legsArbitrary = fc.tuple(sizeArbitrary, sizeArbitrary).chain(([x, y]) =>
  fc.constantFrom(
    [[[0, 0], [0, y], [x, y]]], // One way.
    [[[0, 0], [0, y], [x, y]], [[x, y], [x, 0], [0, 0]]], // A loop.
    [[[0, 0], [0, y], [x, y]], [[x, y], [0, y], [0, 0]]], // Out and back.
    [[[0, 0], [x, y], [x, 0]], [[x, 0], [0, y], [0, 0]]], // A figure of eight.
    [[[0, 0], [0, y + x]], [[0, y + x], [0, y]]], // A stop beyond the destination.
  ),
);

function createGuidedRoute(legs, level) {
  return buildGuidedRoute(createRoute(legs, level));
}

function listStates(route, fixes, initialState = INITIAL_GUIDANCE) {
  let state = initialState;
  return fixes.map((fix) => (state = advanceGuidance(route, state, fix)));
}

function rideThrough(route, ...corners) {
  return listStates(route, listFixesAlong(corners)).at(-1);
}

function listSpokenTexts(states) {
  return [...new Set(states.map(({ prompt }) => prompt))].map(({ text }) => text);
}

function getSentence({ instruction }) {
  return describeInstruction(instruction).sentence;
}

function assertNear(actual, expected, tolerance = 0.05) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not near ${expected}`);
}

test('progress follows a rider with GPS noise, and arrives once, only after the last leg', () => {
  fc.assert(
    fc.property(legsArbitrary, levelArbitrary, noiseArbitrary, (legs, level, noiseM) => {
      const route = createGuidedRoute(legs, level);
      const fixes = listFixesAlong(legs.flat(), noiseM);
      const states = listStates(route, fixes);
      states.forEach(({ progress, instruction }, index) => {
        const { riddenKm } = fixes[index];
        assertNear(progress.alongKm, riddenKm, 0.1);
        assert.ok(progress.alongKm >= (states[index - 1]?.progress.alongKm ?? 0));
        if (route.lengthKm - riddenKm > 0.5) assert.equal(instruction.kind, 'step');
      });
      const texts = listSpokenTexts(states);
      assert.equal(texts.indexOf('You’ve arrived'), texts.length - 1);
      assert.ok(texts.length <= route.steps.length * 3 + 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('progress recovers within two fixes after a gap of any length', () => {
  const fixes = listFixesAlong(CORNER);
  const indexArbitrary = fc.nat(fixes.length - 1);
  fc.assert(
    fc.property(levelArbitrary, indexArbitrary, indexArbitrary, (level, first, second) => {
      const lastFix = fixes[Math.max(first, second)];
      const seenFixes = [...fixes.slice(0, Math.min(first, second)), lastFix, lastFix];
      const { progress } = listStates(createGuidedRoute([CORNER], level), seenFixes).at(-1);
      assertNear(progress.alongKm, lastFix.riddenKm);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any positions give finite guidance, and a rejoin route only on street legs', () => {
  const kmArbitrary = fc.double({ min: -50, max: 50, noNaN: true });
  const pointsArbitrary = fc.array(fc.tuple(kmArbitrary, kmArbitrary), { minLength: 5 });
  fc.assert(
    fc.property(legsArbitrary, levelArbitrary, pointsArbitrary, (legs, level, points) => {
      const route = createGuidedRoute(legs, level);
      const fixes = points.map((point) => createFix(point));
      for (const state of listStates(route, fixes)) {
        assert.ok(state.progress.alongKm >= 0 && state.progress.alongKm <= route.lengthKm + 1e-9);
        assert.doesNotMatch(getSentence(state), /NaN|undefined/);
        if (level !== 'street') assert.equal(findRejoinPoint(route, state), null);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a rider who comes to the start of a round trip by its last stretch has not arrived', () => {
  for (const level of ['street', 'approximate']) {
    for (const [legs, home] of [
      [[LOOP], [2, 0]],
      [OUT_AND_BACK_LEGS, [0, 4.5]],
    ]) {
      const route = createGuidedRoute(legs, level);
      const states = listStates(route, listFixesAlong([home, [0, 0], [0, 2.5]]));
      assert.ok(states.every(({ progress }) => !progress.hasArrived));
      assertNear(states.at(-1).progress.alongKm, 2.5);
    }
  }
});

test('turning round early switches to the way home, and turning again switches back', () => {
  const route = createGuidedRoute(OUT_AND_BACK_LEGS);
  assertNear(rideThrough(route, [0, 0], [0, 8], [0, 7]).progress.alongKm, 13);
  assertNear(rideThrough(route, [0, 0], [0, 8], [0, 7], [0, 9]).progress.alongKm, 9);
});

test('a first fix late in an out-and-back ride is placed by its heading', () => {
  const route = createGuidedRoute(OUT_AND_BACK_LEGS);
  const findAlongKm = (heading) =>
    advanceGuidance(route, INITIAL_GUIDANCE, createFix([0, 2], { heading }), true).progress.alongKm;
  assertNear(findAlongKm(0), 2);
  assertNear(findAlongKm(180), 18);
});

test('a street turn is announced early, near and at the turn', () => {
  const states = listStates(createGuidedRoute([CORNER]), listFixesAlong(CORNER));
  assert.deepEqual(listSpokenTexts(states).slice(0, 3), [
    'In 2 kilometres, turn right onto MG Road',
    'In 500 metres, turn right onto MG Road',
    'Turn right onto MG Road',
  ]);
});

test('an approximate leg gives estimates, and never says to turn now', () => {
  const keepLeft = { maneuver: 'keep_left', instruction: 'Keep left towards Mandya' };
  // prettier-ignore
  const corners = [[0, 0], [0, 12, keepLeft], [-5, 20]];
  const route = createGuidedRoute([corners], 'approximate');
  const states = listStates(route, listFixesAlong(corners.slice(0, 2)));
  assert.equal(getSentence(states[0]), 'In about 12 km, keep left towards Mandya');
  assert.deepEqual(listSpokenTexts(states), [
    'In about 12 kilometres, keep left towards Mandya',
    'In about 2 kilometres, keep left towards Mandya',
  ]);
});

test('a missed turn points back to the route, and one stray or inaccurate fix does not', () => {
  const route = createGuidedRoute([CORNER]);
  const missedState = rideThrough(route, [0, 0], [0, 2.3]);
  assert.equal(getSentence(missedState), 'Off route. The route is 300 m behind you');

  const inaccurateFixes = Array(5).fill(createFix([0.3, 1], { accuracyM: 400 }));
  const fixes = [createFix([0, 1]), createFix([0.3, 1]), createFix([0, 1]), ...inaccurateFixes];
  assert.ok(listStates(route, fixes).every(({ instruction }) => instruction.kind === 'step'));
});

test('a rejoin route is followed until the rider rejoins the route or leaves it too', () => {
  const route = createGuidedRoute([CORNER]);
  const missedState = rideThrough(route, [0, 0], [0, 2.3]);
  const turn = { maneuver: 'right', instruction: 'Turn right onto 5th Cross' };
  // prettier-ignore
  const corners = [[0, 2.3], [0, 2.5, turn], [0.2, 2.5], [0.2, 2]];
  assert.equal(applyRejoinRoute(missedState, createRoute([corners], 'unmapped')), missedState);

  const state = applyRejoinRoute(missedState, createRoute([corners]));
  const states = listStates(route, listFixesAlong([...corners, [0.5, 2]]), state);
  assert.equal(getSentence(states[0]), 'In 200 m, turn right onto 5th Cross');
  assert.ok(states.map(getSentence).includes('In 300 m, rejoin the route'));
  assert.equal(getSentence(states.at(-1)), 'In 500 m, arrive at your stop');
  assert.equal(states.at(-1).rejoinRoute, null);

  const strayState = listStates(route, listFixesAlong([corners[0], [0, 3]]), state).at(-1);
  assert.ok(findRejoinPoint(route, strayState));
});

test('the remaining time is the unridden share of each leg', () => {
  const route = createGuidedRoute(OUT_AND_BACK_LEGS);
  assertNear(calculateRemainingMinutes(route, 0), 20);
  assertNear(calculateRemainingMinutes(route, 15), 5);
  assert.equal(calculateRemainingMinutes(route, route.lengthKm), 0);
});
