import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { calculateLengthKm, decodePolyline, splitRouteLine } from '@ghatline/domain/maps/polyline';
import { formatRouteDistance, formatStep } from '@ghatline/domain/maps/routeFormat';
import { readOsmBlocks } from '@ghatline/server/adapters/osm/osmReader';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { assertBetween, assertRouteConsistent, listSteps } from '../../support/routes';

const COORDINATES = {
  Bengaluru: [12.9716, 77.5946],
  Bhavnagar: [21.7645, 72.1519],
  Chennai: [13.0827, 80.2707],
  Delhi: [28.6315, 77.2167],
  Jaipur: [26.9124, 75.7873],
  Kanyakumari: [8.0883, 77.5385],
  Leh: [34.165, 77.584],
  Manali: [32.2432, 77.1892],
  Mumbai: [19.0728, 72.8826],
  Mysuru: [12.3052, 76.6552],
  'Nandi Hills': [13.3702, 77.6835],
  Ooty: [11.4102, 76.695],
  'Port Blair': [11.6234, 92.7265],
  Puducherry: [11.9338, 79.8298],
  Pune: [18.5204, 73.8567],
  Rangat: [12.5052, 92.9135],
  Surat: [21.1702, 72.8311],
};

const server = await setUpApiTest();
const { api } = await server.createTestUser();

function toWaypoints(...labels) {
  return labels.map((label) => ({ label, lat: COORDINATES[label][0], lng: COORDINATES[label][1] }));
}

async function calculateRoute(...labels) {
  const waypoints = toWaypoints(...labels);
  const route = await api.calculateRoute({ waypoints });
  assertRouteConsistent(route, waypoints);
  return route;
}

/** The nodes of the bundled highways at which three or more roads meet. */
async function readHighwayJunctions() {
  const nodes = [];
  const neighbourIds = new Map();
  for await (const { elements } of readOsmBlocks('server/data/roads/highways.osm.pbf')) {
    for (const { id, lat, lon, refs } of elements) {
      if (!refs) nodes.push({ id, lat, lng: lon });
      refs?.forEach((nodeId, index) => {
        const adjacentIds = [refs[index - 1], refs[index + 1]].filter(Boolean);
        neighbourIds.set(nodeId, [...(neighbourIds.get(nodeId) ?? []), ...adjacentIds]);
      });
    }
  }
  return nodes.filter(({ id }) => new Set(neighbourIds.get(id)).size >= 3);
}

for (const [from, to, expectedKm, expectedHours] of [
  ['Delhi', 'Jaipur', [245, 290], [4.5, 6.5]],
  ['Mumbai', 'Pune', [130, 160], [3, 4.5]],
  ['Bengaluru', 'Mysuru', [130, 150], [2.5, 3.7]],
  ['Bengaluru', 'Nandi Hills', [48, 65], [1.1, 2]],
  ['Manali', 'Leh', [300, 480], [11, 16]],
  ['Chennai', 'Puducherry', [140, 190], [3, 5]],
]) {
  test(`${from} to ${to} has a believable length and riding time`, async () => {
    const route = await calculateRoute(from, to);
    assert.equal(route.legs[0].roadDataLevel, 'approximate');
    assertBetween(route.plannedKm, ...expectedKm);
    assertBetween(route.durationMinutes / 60, ...expectedHours);
  });
}

test('an approximate route says "about", and its steps lead towards real towns', async () => {
  const route = await calculateRoute('Bengaluru', 'Mysuru');
  assert.equal(formatRouteDistance(route), 'about 135 km');
  const stepTexts = listSteps(route).map((step) => formatStep(step, 'approximate'));
  assert.match(stepTexts.join('\n'), /^In about \d+ km, continue past \w+ towards Mandya$/m);
  assert.match(stepTexts.at(-1), /^In about \d+ km, arrive at Mysuru$/);
});

test('a tour of nearly 5,000 km turns only at highway junctions', async () => {
  const route = await calculateRoute('Kanyakumari', 'Chennai', 'Mumbai', 'Delhi', 'Leh', 'Manali');
  assertBetween(route.plannedKm, 4000, 5000);
  const points = decodePolyline(route.routePolyline);
  const junctions = await readHighwayJunctions();
  const turns = listSteps(route).filter(({ maneuver }) => /left|right/.test(maneuver));
  assert.ok(turns.length > 5);
  for (const { instruction, polylineIndex } of turns) {
    assert.match(instruction, /^Keep (left|right) towards /);
    assert.ok(junctions.some((node) => calculateDistanceKm(node, points[polylineIndex]) < 0.01));
  }
});

test('the stretch from the last highway to the end point is dashed', async () => {
  const sections = splitRouteLine(await calculateRoute('Chennai', 'Puducherry'));
  assert.equal(sections.at(-1).isDashed, true);
  assertBetween(calculateLengthKm(sections.at(-1).coordinates), 25, 50);
});

test('a missing highway is bridged by a dashed line over land, but not over the sea', async () => {
  assertBetween((await calculateRoute('Bengaluru', 'Ooty')).plannedKm, 210, 300);
  // The two cities face each other across 96 km of the Gulf of Khambhat.
  assert.ok((await calculateRoute('Surat', 'Bhavnagar')).plannedKm > 250);
});

test('a leg with no road data is one dashed line with no turns', async () => {
  const { legs, isApproximate } = await calculateRoute('Port Blair', 'Rangat');
  assert.equal(legs[0].roadDataLevel, 'unmapped');
  assert.deepEqual(legs[0].offRoadRanges, [{ startIndex: 0, endIndex: 1 }]);
  assert.equal(legs[0].steps.length, 2);
  assert.equal(isApproximate, true);
});

test('a loop and a repeated stop are routed, and a ride of no length is refused', async () => {
  const route = await calculateRoute('Bengaluru', 'Mysuru', 'Mysuru', 'Bengaluru');
  assertBetween(route.plannedKm, 260, 300);
  const waypoints = toWaypoints('Pune', 'Pune');
  await assertRefused(api.calculateRoute({ waypoints }), 'ROUTE_TOO_SHORT', 'waypoints');
});

test('a calculated line that is sent back keeps its steps', async () => {
  const route = await calculateRoute('Delhi', 'Jaipur');
  const input = { waypoints: toWaypoints('Delhi', 'Jaipur'), routePolyline: route.routePolyline };
  assert.deepEqual(await api.calculateRoute(input), route);
});

test('beaches, islands and remote passes are accepted', async () => {
  for (const [label, lat, lng] of [
    ['Dhanushkodi', 9.152, 79.445],
    ['Om Beach', 14.519, 74.323],
    ['Bet Dwarka', 22.455, 69.105],
    ['Gangasagar', 21.635, 88.075],
    ['White Rann', 23.85, 69.5],
    ['Agatti', 10.85, 72.19],
    ['Minicoy', 8.28, 73.05],
    ['Shaheed Dweep', 11.832, 93.05],
    ['Campbell Bay', 7.008, 93.93],
    ['Umling La', 32.697, 79.284],
    ['Kathmandu', 27.717, 85.324],
  ]) {
    const waypoints = [...toWaypoints('Pune'), { label, lat, lng }];
    await assert.doesNotReject(api.calculateRoute({ waypoints }), label);
  }
});

test('a point in the sea, a point abroad and a tour over the limit each name the cause', async () => {
  const [pune] = toWaypoints('Pune');
  const overLimit = toWaypoints('Kanyakumari', 'Leh', 'Kanyakumari');
  for (const [waypoints, expectedCode, expectedField, expectedText] of [
    [[pune, { lat: 18.9, lng: 72.3 }], 'POINT_AT_SEA', 'waypoints.1', /in the sea/],
    [[{ lat: 51.5, lng: -0.12 }, pune], 'POINT_NOT_COVERED', 'waypoints.0', /outside the area/],
    [[pune, { lat: 34, lng: 92 }], 'POINT_NOT_COVERED', 'waypoints.1', /outside the area/],
    [overLimit, 'ROUTE_TOO_LONG', 'waypoints', /5,000 km/],
    [[pune], 'INVALID_INPUT', 'waypoints', /start and an end/],
    [Array(26).fill(pune), 'INVALID_INPUT', 'waypoints', /at most 25/],
  ]) {
    const request = api.calculateRoute({ waypoints });
    const { fields } = await assertRefused(request, expectedCode, expectedField);
    assert.match(fields[expectedField], expectedText);
  }
});
