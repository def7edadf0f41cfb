import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, mock, test } from 'node:test';
import { createPlaceCollector } from '@ghatline/server/adapters/places/placeCollector';
import { listPlaceSources } from '@ghatline/server/adapters/places/placeSources';
import { loadPlaceSources } from '@ghatline/server/adapters/postgres/placeLoader';
import { setUpApiTest } from '../support/apiTest';

const KORAMANGALA = { lat: 12.936, lng: 77.625 };

const server = await setUpApiTest();
const { api } = await server.createTestUser();
const directory = mkdtempSync(join(tmpdir(), 'ghatline-places-'));
after(() => rmSync(directory, { recursive: true }));

/** Runs the import's collector on nodes and ways that lie in Koramangala. */
async function collectPlaces(nodeTags: object[], wayTags: object[] = []) {
  const collector = createPlaceCollector(directory);
  for (const tags of nodeTags) collector.addNode({ id: 1, ...KORAMANGALA, tags });
  for (const tags of wayTags) {
    collector.addWay({ id: 1, tags, coordinates: [KORAMANGALA, { lat: 12.9364, lng: 77.6254 }] });
  }
  const summary = await collector.finish();
  return { summary, sources: listPlaceSources({ directory, isImported: true }) };
}

async function searchNearby(q: string) {
  return (await api.searchPlaces({ q, ...KORAMANGALA })).items;
}

test('an import adds places with their area, once each, found by name or by category', async () => {
  const hospital = { amenity: 'hospital', name: 'ಸಂಜೀವಿನಿ', 'name:en': 'Lifeline Clinic' };
  const { summary, sources } = await collectPlaces(
    [
      hospital,
      { place: 'city', name: 'Bangalore' },
      { place: 'suburb', name: 'Koramangala' },
      { amenity: 'cafe' },
      { amenity: 'bench', name: 'Bench' },
    ],
    [hospital, { amenity: 'fuel' }],
  );
  await loadPlaceSources(server.databaseUrl, sources);

  assert.equal(summary, '2 places');
  assert.deepEqual(await searchNearby('lifeline'), [
    {
      label: 'Lifeline Clinic',
      description: 'Koramangala, Bengaluru, Karnataka',
      kind: 'hospital',
      district: 'Bengaluru Urban',
      state: 'Karnataka',
      ...KORAMANGALA,
    },
  ]);
  for (const query of ['hospital', 'ಸಂಜೀವಿನಿ', 'lifeline koramangala']) {
    assert.equal((await searchNearby(query))[0].label, 'Lifeline Clinic', query);
  }
  const [{ label, lat, lng }] = await searchNearby('petrol');
  assert.deepEqual({ label, lat, lng }, { label: 'Petrol pump', lat: 12.9362, lng: 77.6252 });
});

test('two instances load a changed source once, and a failed load keeps the previous places', async () => {
  const { sources } = await collectPlaces([{ amenity: 'cafe', name: 'Torque Brew' }]);
  const readers = sources.map((source) => mock.method(source, 'readPlaces'));
  await Promise.all([1, 2].map(() => loadPlaceSources(server.databaseUrl, sources)));
  assert.deepEqual(
    readers.map((reader) => reader.mock.callCount()),
    [0, 1],
  );
  assert.deepEqual(await searchNearby('lifeline'), []);

  const invalidPlaces = sources[1].readPlaces().map((place) => ({ ...place, lat: null }));
  const invalidSource = { name: 'imported', checksum: 'changed', readPlaces: () => invalidPlaces };
  await assert.rejects(loadPlaceSources(server.databaseUrl, [invalidSource]), /not-null/);
  assert.equal((await searchNearby('torque brew')).length, 1);
});
