import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { MAP_COLORS } from '@ghatline/domain/maps/mapColors';
import sharp from 'sharp';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { measureColorShare } from '../../support/images';
import { fetchTileLayers, listFeatureNames } from '../../support/mapTiles';
import { BENGALURU, createTestRide, MANDYA, MYSURU } from '../../support/rides';

const server = await setUpApiTest();
const rider = await server.createTestUser();

async function fetchThumbnail({ thumbnailUrl }, query = '') {
  const response = await fetch(server.url + thumbnailUrl + query);
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}

async function fetchThumbnailWithEndLabel(label: string) {
  return fetchThumbnail(
    await createTestRide(rider, { waypoints: [BENGALURU, { ...MYSURU, label }] }),
  );
}

test('a tile has land, water, roads and Latin-script towns, and no borders', async () => {
  const layers = await fetchTileLayers(server, BENGALURU, 6);

  assert.deepEqual(Object.keys(layers), [
    'sea',
    'land',
    'urbanAreas',
    'rivers',
    'lakes',
    'roads',
    'places',
  ]);
  const city = layers.places.find(({ properties }) => properties.name === 'Bengaluru');
  const [lng, lat] = city.geometry.coordinates;
  assert.ok(calculateDistanceKm({ lat, lng }, BENGALURU) < 2);
  for (const name of listFeatureNames(layers.places)) assert.match(name, /^[ -\u024f’]+$/);
});

test('closer tiles name smaller towns', async () => {
  const [far, near] = await Promise.all(
    [3, 8].map((zoom) => fetchTileLayers(server, MANDYA, zoom)),
  );
  assert.ok(!listFeatureNames(far.places).includes('Mandya'));
  assert.ok(listFeatureNames(near.places).includes('Mandya'));
});

test('land continues past the edge of the detailed data, and ends at the real coast', async () => {
  const cases = [
    { name: 'Kandahar', lat: 31.6, lng: 65.7, isLand: true },
    { name: 'Kashgar', lat: 39.5, lng: 76, isLand: true },
    { name: 'Kunming', lat: 25, lng: 102.7, isLand: true },
    { name: 'the Arabian Sea', lat: 15, lng: 70, isLand: false },
  ];
  for (const { name, isLand, ...coordinate } of cases) {
    assert.equal('land' in (await fetchTileLayers(server, coordinate, 12)), isLand, name);
  }
});

test('tiles are compressed and cacheable, and credit the bundled sources', async () => {
  const { headers } = await fetch(`${server.url}/map/tiles/0/0/0`, { method: 'HEAD' });
  assert.equal(headers.get('Content-Encoding'), 'gzip');
  assert.match(headers.get('Cache-Control'), /^public, max-age=/);
  const { attribution, hasStreets } = await server.api.getBaseMap({});
  assert.deepEqual([attribution, hasStreets], ['© GeoNames · Natural Earth', false]);
});

test('an impossible tile address is refused with the name of its field', async () => {
  const cases = [{ z: 15 }, { z: 2.5 }, { x: 8 }, { y: 8 }, { y: -1 }, { x: 'abc' }];
  for (const fields of cases) {
    const request = server.api.getMapTile({ z: 3, x: 5, y: 3, ...fields });
    await assertRefused(request, 'INVALID_INPUT', Object.keys(fields)[0]);
  }
});

test('a thumbnail shows the route over land, in each theme and size, at 3 pixels a point', async () => {
  const ride = await createTestRide(rider);
  const expectedSizes = { wide: [1074, 456], small: [198, 168] };
  for (const [theme, colors] of Object.entries(MAP_COLORS)) {
    for (const [size, expectedSize] of Object.entries(expectedSizes)) {
      const image = await fetchThumbnail(ride, `?theme=${theme}&size=${size}`);
      const { width, height } = await sharp(image).metadata();
      assert.deepEqual([width, height], expectedSize);
      assert.ok((await measureColorShare(image, colors.land)) > 0.6);
      assert.ok((await measureColorShare(image, colors.routeLine)) > 0.002);
    }
  }
});

test("a private ride's thumbnail URL is unrelated to its id, and changes with its route", async () => {
  const ride = await createTestRide(rider, { visibility: 'private' });
  await assertRefused(server.api.getRouteThumbnail({ thumbnailId: ride.id }), 'NOT_FOUND');
  const response = await fetch(server.url + ride.thumbnailUrl);
  assert.match(response.headers.get('Cache-Control'), /^private/);
  const image = Buffer.from(await response.arrayBuffer());

  const changedRide = await rider.api.updateRide({
    rideId: ride.id,
    waypoints: [BENGALURU, MANDYA],
  });
  assert.ok(!image.equals(await fetchThumbnail(changedRide)));
  assert.equal((await fetch(server.url + ride.thumbnailUrl)).status, 404);
});

test('markup in a label is drawn as text', async () => {
  const [markup, plain] = await Promise.all(
    ['<b>Tea</b> &amp;', 'Tea &'].map(fetchThumbnailWithEndLabel),
  );
  assert.ok(!markup.equals(plain));
});

test('a label never shows boxes for the characters that Inter lacks', async () => {
  const [kannada, hindi, withEmoji, plain] = await Promise.all(
    ['ಮೈಸೂರು ಅರಮನೆ', 'मैसूर', 'Mysuru 🏍', 'Mysuru'].map(fetchThumbnailWithEndLabel),
  );
  assert.ok(kannada.equals(hindi));
  assert.ok(withEmoji.equals(plain));
  assert.ok(!plain.equals(hindi));
});
