import assert from 'node:assert/strict';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { openBaseMap } from '@ghatline/server/adapters/basemap/baseMap';
import { createStreetCollector } from '@ghatline/server/adapters/basemap/tiles/streetCollector';
import { decodeTile, getTileAddress, listFeatureNames } from '../../support/mapTiles';
import { BENGALURU, MYSURU } from '../../support/rides';

const directory = await mkdtemp(join(tmpdir(), 'ghatline-streets-'));
after(() => rm(directory, { recursive: true }));
const collector = createStreetCollector(directory);

/** Adds a way that runs east from Bengaluru, between two offsets in degrees. */
function addWay(tags, startOffset: number, endOffset: number, pointCount = 2) {
  const coordinates = Array.from({ length: pointCount }, (_, index) => ({
    lat: BENGALURU.lat,
    lng: BENGALURU.lng + startOffset + ((endOffset - startOffset) * index) / (pointCount - 1),
  }));
  collector.addWay({ id: 1, tags, coordinates });
}

addWay({ highway: 'residential', name: 'Sampige Road' }, 0.001, 0.002);
addWay({ highway: 'residential', name: 'Sampige Road' }, 0, 0.001);
// It has enough points to end a batch, so the roads after it are in a second chunk of the tile.
addWay({ highway: 'trunk', ref: 'NH44;NH48' }, 0, 0.2, 100_000);
addWay({ highway: 'residential', name: 'ಮಾರ್ಗೋಸಾ ರಸ್ತೆ', 'name:en': 'Margosa Road' }, 0, 0.001);
addWay({ highway: 'residential', name: 'ಮುಖ್ಯ ರಸ್ತೆ' }, 0, 0.001);
addWay({ highway: 'footway', name: 'Park Walk' }, 0, 0.001);
addWay({ boundary: 'administrative', name: 'State Border' }, 0, 0.2);
await collector.finish();

const bounds = { west: 77.2, south: 12.6, east: 78, north: 13.4 };
let placeQueryCount = 0;
const baseMap = openBaseMap(
  { id: 'test', directory, isImported: true, bounds },
  {
    async listPlacesInBounds() {
      placeQueryCount++;
      return [];
    },
  },
);
after(() => baseMap.close());

async function readRoads(coordinate, zoom: number) {
  const address = getTileAddress(coordinate, zoom);
  return decodeTile(gunzipSync(await baseMap.getTile(address)), address).roads;
}

test('a close tile has the roads of every batch, named in Latin script', async () => {
  const roads = await readRoads(BENGALURU, 14);
  assert.deepEqual(listFeatureNames(roads).sort(), ['Margosa Road', 'NH44', 'Sampige Road']);
  assert.equal(roads.length, 4);
  assert.match(baseMap.attribution, /© OpenStreetMap/);
});

test('the ways of one street become one line', async () => {
  const roads = await readRoads(BENGALURU, 14);
  const { geometry } = roads.find(({ properties }) => properties.name === 'Sampige Road');
  assert.deepEqual(
    geometry.coordinates.map(([lng]) => lng.toFixed(4)),
    ['77.5946', '77.5956', '77.5966'],
  );
});

test('a far tile of the imported area has only its main roads, and no bundled highway', async () => {
  const roads = await readRoads(BENGALURU, 10);
  assert.deepEqual(
    roads.map(({ properties }) => properties.roadClass),
    ['highway'],
  );
});

test('the bundled highways remain outside the imported area', async () => {
  assert.ok((await readRoads(MYSURU, 10)).length > 0);
});

test('concurrent and repeated requests for a tile build it once', async () => {
  placeQueryCount = 0;
  await Promise.all([readRoads(BENGALURU, 12), readRoads(BENGALURU, 12)]);
  await readRoads(BENGALURU, 12);
  assert.equal(placeQueryCount, 1);
});

test('a renderer thread that fails rejects its calls, and the next call starts a new one', async (context) => {
  const lateDirectory = join(directory, 'late');
  const lateMap = openBaseMap(
    { id: 'late', directory: lateDirectory, isImported: true, bounds },
    { listPlacesInBounds: async () => [] },
  );
  context.after(() => lateMap.close());
  const address = getTileAddress(BENGALURU, 14);

  await assert.rejects(lateMap.getTile(address), /ENOENT/);
  await symlink(directory, lateDirectory);
  assert.ok(decodeTile(gunzipSync(await lateMap.getTile(address)), address).roads.length > 0);
});
