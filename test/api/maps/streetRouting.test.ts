import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { importMap } from '@ghatline/server/composition/importMap';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createOsmFileBuilder, toGridCoordinate } from '../../support/osmFile';
import { assertBetween, assertRouteConsistent, listSteps } from '../../support/routes';
import { waitUntil } from '../../support/waitUntil';
import { createTestNetwork, parsePositions } from './testNetwork';

const directory = mkdtempSync(join(tmpdir(), 'ghatline-map-'));
const mapDataDirectory = join(directory, 'map data');
const filePath = join(directory, 'network.osm.pbf');
const network = createTestNetwork();

function importContent(content, options = {}) {
  writeFileSync(filePath, content);
  return importMap({ filePath, mapDataDirectory, ...options });
}

await importContent(network);
const server = await setUpApiTest({ environment: { MAP_DATA_DIRECTORY: mapDataDirectory } });
after(() => rmSync(directory, { recursive: true }));
const { api } = await server.createTestUser();

async function calculateGridRoute(positions: string) {
  const waypoints = parsePositions(positions).map(toGridCoordinate);
  const route = await api.calculateRoute({ waypoints });
  assertRouteConsistent(route, waypoints);
  return route;
}

function listRoadNames(route) {
  return listSteps(route).flatMap((step) => step.roadName ?? []);
}

function readMapState() {
  return {
    activeId: readFileSync(join(mapDataDirectory, 'active-dataset'), 'utf8'),
    paths: readdirSync(mapDataDirectory, { recursive: true }).sort(),
  };
}

test('a one-way street is ridden only in its direction', async () => {
  const forward = await calculateGridRoute('10.2,5 10.8,5');
  assert.equal(forward.legs[0].roadDataLevel, 'street');
  assert.equal(forward.isApproximate, false);
  assertBetween(forward.plannedKm, 0.12, 0.14);
  assertBetween((await calculateGridRoute('10.8,5 10.2,5')).plannedKm, 0.7, 0.8);
});

test('a banned turn is not taken, and the allowed turn beside it is', async () => {
  assertBetween((await calculateGridRoute('2,-1 3,-2')).plannedKm, 1.2, 1.5);
  assertBetween((await calculateGridRoute('12,-1 13,-2')).plannedKm, 1.2, 1.5);
  assert.deepEqual(
    listSteps(await calculateGridRoute('2,-1 1,-2')).map((step) => step.instruction),
    ['Set off along Stem Road', 'Turn right onto Temple Road', 'Arrive at your stop'],
  );
});

test('roundabout exits are counted clockwise', async () => {
  for (const [end, expectedExit, expectedInstruction] of [
    ['17,44', 1, 'At the roundabout, take the 1st exit onto West Road'],
    ['20,47', 2, 'At the roundabout, take the 2nd exit onto North Road'],
    ['23,44', 3, 'At the roundabout, take the 3rd exit onto East Road'],
  ]) {
    const [, step, nextStep] = listSteps(await calculateGridRoute(`20,41 ${end}`));
    assert.deepEqual(
      [step.maneuver, step.roundaboutExit, step.instruction, nextStep.maneuver],
      ['roundabout', expectedExit, expectedInstruction, 'arrive'],
    );
  }
});

test('a route that starts on a roundabout says where to leave it', async () => {
  assert.deepEqual(
    listSteps(await calculateGridRoute('19.86,43.86 20,47')).map((step) => step.instruction),
    ['Set off along Clock Circle', 'Keep left onto North Road', 'Arrive at your stop'],
  );
});

test('an expressway is avoided, whether or not it is tagged motorcycle=no', async () => {
  for (const north of [10, 20, 30, 35]) {
    const route = await calculateGridRoute(`39,${north} 60,${north}`);
    assert.deepEqual([...new Set(listRoadNames(route))], ['Old Road']);
  }
});

test('a passenger boat is not taken, even from a point on its line', async () => {
  const route = await calculateGridRoute('40.2,4 60,4');
  assert.deepEqual([...new Set(listRoadNames(route))], ['Old Road']);
});

test('a tap beside a road that connects to nothing snaps to a connected road', async () => {
  for (const start of ['-2.05,3.5', '-7,4.5']) {
    const route = await calculateGridRoute(`${start} 30,20`);
    assert.equal(route.legs[0].roadDataLevel, 'street');
    assert.deepEqual(route.legs[0].offRoadRanges, [{ startIndex: 0, endIndex: 1 }]);
  }
});

test('a leg between two unconnected networks is unmapped, and the other legs are not', async () => {
  const route = await calculateGridRoute('10,10 30,20 220,20 230,30');
  assert.deepEqual(
    route.legs.map((leg) => leg.roadDataLevel),
    ['street', 'unmapped', 'street'],
  );
  assert.equal(route.isApproximate, true);
});

test('a point far outside the imported area is refused', async () => {
  const waypoints = [toGridCoordinate([0, 0]), { lat: 28.6315, lng: 77.2167 }];
  await assertRefused(api.calculateRoute({ waypoints }), 'POINT_NOT_COVERED', 'waypoints.1');
});

test('a bad file or an interrupted import changes nothing', async () => {
  const expectedState = readMapState();
  const roadlessFile = createOsmFileBuilder();
  roadlessFile.addNode([0, 0], { amenity: 'fuel', name: 'Lone Pump' });
  for (const [content, expectedMessage] of [
    ['<osm version="0.6"/>', /is not an OpenStreetMap PBF file/],
    ['', /is empty/],
    [network.subarray(0, -20), /is damaged or incomplete/],
    [Buffer.from(network).fill(7, 150, 190), /is damaged or incomplete/],
    [roadlessFile.encodeFile(), /has no roads/],
  ]) {
    await assert.rejects(importContent(content), expectedMessage);
  }
  for (const stage of ['Reading', 'Building']) {
    const abortController = new AbortController();
    const reportProgress = (message) => message.startsWith(stage) && abortController.abort();
    const { signal } = abortController;
    await assert.rejects(importContent(network, { signal, reportProgress }), {
      name: 'AbortError',
    });
  }
  assert.deepEqual(readMapState(), expectedState);
  assert.ok(listRoadNames(await calculateGridRoute('2,-1 1,-2')).includes('Temple Road'));
});

test('map:import reports its area, and a running server switches roads and places', async () => {
  async function listPlaceLabels() {
    return (await api.searchPlaces({ q: 'Zephyr' })).items.map((place) => place.label);
  }
  assert.deepEqual(await listPlaceLabels(), ['Zephyr Fuels']);

  const builder = createOsmFileBuilder();
  builder.addWay({ highway: 'primary', name: 'New Road' }, [0, 0], [20, 0], [40, 10]);
  builder.addNode([5, 0.1], { amenity: 'restaurant', name: 'Zephyr Dhaba' });
  writeFileSync(filePath, builder.encodeFile());
  const { stdout } = await promisify(execFile)('npm', ['run', 'map:import', '--', filePath], {
    env: { ...process.env, MAP_DATA_DIRECTORY: mapDataDirectory },
  });
  assert.match(stdout, /Reading the file: 100%/);
  assert.match(stdout, /covers latitude 13\.05 to 13\.07, longitude 76\.80 to 76\.88/);

  const { activeId } = readMapState();
  await waitUntil(() => server.dependencies.mapData.getActiveMap().dataset.id === activeId);
  assert.deepEqual(listRoadNames(await calculateGridRoute('1,0 15,0')), ['New Road']);
  assert.deepEqual(await listPlaceLabels(), ['Zephyr Dhaba']);
});
