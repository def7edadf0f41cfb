import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { calculateLengthKm, encodePolyline } from '@ghatline/domain/maps/polyline';
import { MAX_GPX_BYTES } from '@ghatline/domain/maps/routeSchemas';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { assertBetween, assertRouteConsistent, listSteps } from '../../support/routes';

const server = await setUpApiTest();
const { api } = await server.createTestUser();

/** A winding line north from Bengaluru. */
function createLine(pointCount, stepDegrees) {
  return Array.from({ length: pointCount }, (_value, index) => ({
    lat: Number((12.9716 + index * stepDegrees).toFixed(5)),
    lng: Number((77.5946 + 0.01 * Math.sin(index * stepDegrees * 100)).toFixed(5)),
  }));
}

const line = createLine(200, 0.002);

function formatPoints(tagName, points, content = '') {
  return points
    .map(({ lat, lng }) => `<${tagName} lat="${lat}" lon="${lng}">${content}</${tagName}>`)
    .join('\n');
}

function formatTrack(...segments) {
  const content = segments.map((points) => `<trkseg>${formatPoints('trkpt', points)}</trkseg>`);
  return `<trk>${content.join('')}</trk>`;
}

function formatGpx(content) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

function importGpx(content) {
  return api.importGpx({ file: Buffer.from(content) });
}

const cleanFile = formatGpx(formatTrack(line));
const sensorData =
  '<ele>920.4</ele><time>2026-01-04T01:00:00Z</time><extensions><ns3:TrackPointExtension>' +
  '<ns3:hr>92</ns3:hr></ns3:TrackPointExtension><osmand:speed>12</osmand:speed></extensions>';
const garminShape = `<extensions><gpxx:RoutePointExtension>
  ${formatPoints('gpxx:rpt', line)}</gpxx:RoutePointExtension></extensions>`;

const VARIATIONS = {
  'a recording with sensor data': cleanFile.replaceAll('</trkpt>', `${sensorData}</trkpt>`),
  'a paused recording': formatGpx(formatTrack(line.slice(0, 80), [], line.slice(80))),
  'one track per day': formatGpx(formatTrack(line.slice(0, 81)) + formatTrack(line.slice(80))),
  'the same track twice': formatGpx(formatTrack(line).repeat(2)),
  'repeated points and a fix at 0, 0': formatGpx(
    formatTrack([{ lat: 0, lng: 0 }, ...line.flatMap((point) => [point, point])]),
  ),
  'a route in place of a track': formatGpx(`<trk/><rte>${formatPoints('rtept', line)}</rte>`),
  'a Garmin BaseCamp route': formatGpx(
    `<rte>${formatPoints('rtept', [line[0]], garminShape)}${formatPoints('rtept', line.slice(-1))}</rte>`,
  ),
  'a planner’s sparse route beside its track': formatGpx(
    `<rte>${formatPoints('rtept', [line[0], line[90], line[199]])}</rte>${formatTrack(line)}`,
  ),
  'a turn cue at every point': formatGpx(
    formatPoints('wpt', line, '<name>Turn left</name>') + formatTrack(line),
  ),
  'GPX 1.0': cleanFile.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0'),
  'a namespace prefix': cleanFile.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
  'a byte order mark, a blank line and CRLF': `\uFEFF\n${cleanFile}`.replaceAll('\n', '\r\n'),
  'decimal commas, single quotes and lon first': cleanFile.replace(
    /lat="(\d+)\.(\d+)" lon="(\d+)\.(\d+)"/g,
    "lon='$3,$4' lat=' $1,$2'",
  ),
};

test('a GPX track keeps its own line and length, and gets no turns', async () => {
  const route = await importGpx(cleanFile);
  assert.equal(route.routePolyline, encodePolyline(line));
  assertBetween(route.plannedKm - calculateLengthKm(line), -0.001, 0.001);
  assert.deepEqual([route.source, route.isApproximate], ['gpx', false]);
  assert.equal(listSteps(route).length, 2);
  assert.ok(route.waypoints.every((waypoint) => waypoint.label));
  assertRouteConsistent(route, route.waypoints);
});

for (const [description, content] of Object.entries(VARIATIONS)) {
  test(`a file with ${description} gives the same route as a clean file`, async () => {
    assert.deepEqual(await importGpx(content), await importGpx(cleanFile));
  });
}

test('named points on the line become stops in riding order, and names stay text', async () => {
  const { name, waypoints } = await importGpx(
    formatGpx(
      '<metadata><name>Chai & ghats</name><author><name>Meera</name></author></metadata>' +
        formatPoints('wpt', [line[150]], '<name><![CDATA[<b>Fort</b>]]></name>') +
        formatPoints('wpt', [line[40]], '<name>\n ಉಪಾಹಾರ &amp;\n fuel </name>') +
        formatPoints('wpt', [line[0]], '<name>Home</name>') +
        formatPoints('wpt', [{ lat: 12, lng: 76 }], '<name>Elsewhere</name>') +
        formatTrack(line),
    ),
  );
  assert.equal(name, 'Chai & ghats');
  assert.deepEqual(
    waypoints.slice(0, -1).map((waypoint) => waypoint.label),
    ['Home', 'ಉಪಾಹಾರ & fuel', '<b>Fort</b>'],
  );
});

test('a loop gets its farthest point as a stop', async () => {
  const route = await importGpx(formatGpx(formatTrack([...line, ...line.toReversed()])));
  assertRouteConsistent(route, [line[0], line.at(-1), line[0]]);
});

test('a long gap between two points is dashed, and makes the length approximate', async () => {
  const route = await importGpx(formatGpx(formatTrack(line.slice(0, 50), line.slice(150))));
  assert.deepEqual(route.legs[0].offRoadRanges, [{ startIndex: 49, endIndex: 50 }]);
  assert.equal(route.isApproximate, true);
});

test('a long recording keeps its length, and its line can be sent back', async () => {
  const longLine = createLine(130_000, 0.0001);
  const { waypoints, name, ...route } = await importGpx(formatGpx(formatTrack(longLine)));
  assertBetween(route.plannedKm / calculateLengthKm(longLine), 0.998, 1.001);
  const { routePolyline } = route;
  assert.deepEqual(await api.calculateRoute({ waypoints, routePolyline }), route);
});

test('a line is refused if it is damaged or a waypoint is not on it', async () => {
  const waypoints = [line[0], { lat: 12.3, lng: 76.6 }];
  for (const [routePolyline, expectedField] of [
    [encodePolyline(line), 'waypoints.1'],
    ['not a polyline', 'routePolyline'],
  ]) {
    const request = api.calculateRoute({ waypoints, routePolyline });
    await assertRefused(request, 'INVALID_INPUT', expectedField);
  }
});

test('each kind of bad file is refused with its cause', async () => {
  const alpineLine = line.map(({ lat, lng }) => ({ lat: lat + 33, lng: lng - 68 }));
  for (const [content, expectedCode] of [
    [cleanFile.padEnd(MAX_GPX_BYTES + 1), 'PAYLOAD_TOO_LARGE'],
    ['<kml><Document/></kml>', 'NOT_GPX'],
    ['lat,lng\n12.9,77.5', 'NOT_GPX'],
    [Buffer.alloc(100_000, 0xff), 'NOT_GPX'],
    [formatGpx(formatTrack([])), 'GPX_NO_POINTS'],
    [formatGpx(formatTrack([line[0]])), 'GPX_NO_POINTS'],
    [cleanFile.slice(0, 3000), 'GPX_DAMAGED'],
    [cleanFile.replace('lat="12.9736"', 'lat="north"'), 'GPX_DAMAGED'],
    [formatGpx('<a>'.repeat(1000)), 'GPX_DAMAGED'],
    [formatGpx(formatTrack(line) + formatTrack(line.slice(0, 50))), 'GPX_SEPARATE_TRACKS'],
    [formatGpx('<trk/>'.repeat(1001)), 'GPX_SEPARATE_TRACKS'],
    [formatGpx(formatTrack(alpineLine)), 'ROUTE_NOT_COVERED'],
  ]) {
    await assertRefused(importGpx(content), expectedCode);
  }
});

test('the event loop keeps running while a line is measured', async () => {
  const waypoints = [line[0], line.at(-1)].map((point) => ({ ...point, label: 'Stop' }));
  const route = server.dependencies.fileProcessor.buildLineRoute(
    encodePolyline(createLine(20_000, 0.00002)),
    waypoints,
  );
  assert.equal(await Promise.race([route, waitForEventLoop('event loop')]), 'event loop');
  assert.equal((await route).source, 'gpx');
});
