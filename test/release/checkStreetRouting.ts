// Imports a Bengaluru extract into a temporary map directory, and checks routes on it.
// Usage: node --import tsx test/release/checkStreetRouting.ts bengaluru.osm.pbf
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { decodePolyline, listAdjacentPairs } from '@ghatline/domain/maps/polyline';
import { createCollectorFeed } from '@ghatline/server/adapters/osm/collectorFeed';
import { readOsmBlocks } from '@ghatline/server/adapters/osm/osmReader';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { assertBetween, assertRouteConsistent, listSteps } from '../support/routes';
import { runCommand } from '../support/runCommand';

const WAYPOINTS = [
  { label: 'Cubbon Park', lat: 12.9716, lng: 77.5946 },
  { label: 'Whitefield', lat: 12.9698, lng: 77.75 },
  { label: 'Electronic City', lat: 12.845, lng: 77.66 },
  { label: 'Kengeri', lat: 12.91, lng: 77.48 },
  { label: 'Yelahanka', lat: 13.1007, lng: 77.5963 },
];

assert.ok(process.argv[2], 'pass the path of bengaluru.osm.pbf');
const filePath = resolve(process.argv[2]);
const environment = { MAP_DATA_DIRECTORY: mkdtempSync(join(tmpdir(), 'ghatline-map-')) };
process.on('exit', () => rmSync(environment.MAP_DATA_DIRECTORY, { recursive: true }));
assert.ok(await runCommand('npm', ['run', 'map:import', '--', filePath], environment));

const server = await setUpApiTest({ environment });
const { api } = await server.createTestUser();
const pairs = WAYPOINTS.flatMap((from) =>
  WAYPOINTS.filter((to) => to !== from).map((to) => [from, to]),
);
const routes = await Promise.all(pairs.map((waypoints) => api.calculateRoute({ waypoints })));

function listSegmentKeys(points) {
  const pointKeys = points.map(({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`);
  return listAdjacentPairs(pointKeys)
    .filter(([from, to]) => from !== to)
    .map((pair) => pair.join(' '));
}

test('routes across the city have street-level turns onto named roads', () => {
  routes.forEach((route, index) => {
    assertRouteConsistent(route, pairs[index]);
    assert.deepEqual([route.legs[0].roadDataLevel, route.isApproximate], ['street', false]);
    assertBetween(route.plannedKm / (route.durationMinutes / 60), 18, 40);
    const turns = listSteps(route).filter((step) => /(left|right) onto \w/.test(step.instruction));
    assert.ok(turns.length >= 3, `only ${turns.length} named turns`);
  });
  assertBetween(routes[0].plannedKm, 17, 23);
});

test('routes use one-ways only in their direction, and no motorway', async () => {
  const riddenKeys = new Set(
    routes.flatMap((route) => listSegmentKeys(decodePolyline(route.routePolyline))),
  );
  const isRidden = (points) => listSegmentKeys(points).some((key) => riddenKeys.has(key));
  const violatedWayIds = [];
  let riddenOneWayCount = 0;
  function addWay({ id, tags, coordinates }) {
    if (tags.highway === 'motorway' && isRidden(coordinates)) violatedWayIds.push(id);
    if (tags.oneway !== 'yes') return;
    if (isRidden(coordinates)) riddenOneWayCount++;
    if (isRidden(coordinates.toReversed())) violatedWayIds.push(id);
  }
  const feedElement = createCollectorFeed([{ addWay }]);
  for await (const { elements } of readOsmBlocks(filePath)) elements.forEach(feedElement);
  assert.ok(riddenOneWayCount > 100, `only ${riddenOneWayCount} one-ways were matched`);
  assert.deepEqual(violatedWayIds, []);
});

test('imported hospitals are searchable', async () => {
  const { items } = await api.searchPlaces({ q: 'Manipal Hospital', lat: 12.97, lng: 77.59 });
  assert.ok(items.some((place) => place.kind === 'hospital'));
});

test('a point far outside the extract is refused', async () => {
  const waypoints = [WAYPOINTS[0], { lat: 28.6315, lng: 77.2167 }];
  await assertRefused(api.calculateRoute({ waypoints }), 'POINT_NOT_COVERED', 'waypoints.1');
});
