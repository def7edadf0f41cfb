// Routes and fixes on a plane. A point is [eastKm, northKm], and a corner may add its step.

import {
  calculateLengthKm,
  encodePolyline,
  listAdjacentPairs,
} from '@ghatline/domain/maps/polyline';

const ORIGIN = { lat: 13, lng: 77 };
const KM_PER_DEGREE = 111.19508;
const KM_PER_LONGITUDE = KM_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
const VERTEX_SPACING_KM = 0.1;
const FIX_SPACING_KM = 0.02;
const ARRIVAL = { maneuver: 'arrive', instruction: 'Arrive at your stop' };

export function toCoordinate([eastKm, northKm]) {
  return { lat: ORIGIN.lat + northKm / KM_PER_DEGREE, lng: ORIGIN.lng + eastKm / KM_PER_LONGITUDE };
}

/** Evenly spaced points after the first corner, up to the second. */
function listPointsBetween([fromX, fromY], [toX, toY], spacingKm) {
  const count = Math.round(Math.hypot(toX - fromX, toY - fromY) / spacingKm);
  return Array.from({ length: count }, (_, index) => [
    fromX + ((toX - fromX) * (index + 1)) / count,
    fromY + ((toY - fromY) * (index + 1)) / count,
  ]);
}

/** A route at 60 km/h, from the corners of each leg. */
export function createRoute(legCorners, roadDataLevel = 'street') {
  const points = [toCoordinate(legCorners[0][0])];
  const createStep = (step) => ({
    roadName: null,
    roundaboutExit: null,
    polylineIndex: points.length - 1,
    ...step,
  });
  const legs = legCorners.map((corners) => {
    const startIndex = points.length - 1;
    const steps = listAdjacentPairs(corners).flatMap(([from, to]) => {
      points.push(...listPointsBetween(from, to, VERTEX_SPACING_KM).map(toCoordinate));
      return to[2] ? [createStep(to[2])] : [];
    });
    return {
      roadDataLevel,
      startIndex,
      endIndex: points.length - 1,
      durationMinutes: calculateLengthKm(points.slice(startIndex)),
      offRoadRanges: [],
      steps: [...steps, createStep(ARRIVAL)],
    };
  });
  const plannedKm = calculateLengthKm(points);
  return {
    plannedKm,
    durationMinutes: plannedKm,
    routePolyline: encodePolyline(points),
    source: 'roads',
    isApproximate: roadDataLevel !== 'street',
    legs,
  };
}

export function createFix(point, overrides = {}) {
  const readings = { speedKmh: 60, heading: 0, accuracyM: 10, timestampMs: 0 };
  return { ...toCoordinate(point), ...readings, ...overrides };
}

/** The fixes of a ride through `corners`, each with its `riddenKm`. `noiseM` repeats. */
export function listFixesAlong(corners, noiseM = [0]) {
  const fixes = [createFix(corners[0], { heading: null, riddenKm: 0 })];
  const getNoiseKm = (axis) => noiseM[(fixes.length * 2 + axis) % noiseM.length] / 1000;
  for (const [from, to] of listAdjacentPairs(corners)) {
    const startKm = fixes.at(-1).riddenKm;
    const heading = ((Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI + 360) % 360;
    for (const [x, y] of listPointsBetween(from, to, FIX_SPACING_KM)) {
      const riddenKm = startKm + Math.hypot(x - from[0], y - from[1]);
      fixes.push(createFix([x + getNoiseKm(0), y + getNoiseKm(1)], { heading, riddenKm }));
    }
  }
  return fixes;
}
