import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';

const BENGALURU = { lat: 12.9716, lng: 77.5946 };
const PATNA = { lat: 25.59, lng: 85.14 };

const server = await setUpApiTest();
const { api } = await server.createTestUser();

async function listLabels(q: string, options = {}) {
  return (await api.searchPlaces({ q, ...options })).items.map(({ label }) => label);
}

async function findFirstPlace(q: string, options = {}) {
  return (await api.searchPlaces({ q, ...options })).items[0];
}

const EXPECTED_LABELS = {
  'other spellings': {
    bengaluru: 'Bengaluru',
    Bengalooru: 'Bengaluru',
    Lonavala: 'Lonavala',
    Lonavla: 'Lonavala',
    Hosūr: 'Hosur',
    Mahabs: 'Mahabalipuram',
    Ladakh: 'Leh',
    Zanskar: 'Padum',
    ' INDIRA  NAGAR ': 'Indiranagar',
    khardungla: 'Khardung La',
    'tiger point': 'Tiger Point',
    mawlynnong: 'Mawlynnong',
    'ecr uthandi': 'Uthandi, ECR',
  },
  'old names': {
    Bangalore: 'Bengaluru',
    Bombay: 'Mumbai',
    Madras: 'Chennai',
    Poona: 'Pune',
    Gurgaon: 'Gurugram',
    Pondicherry: 'Puducherry',
    Chikmagalur: 'Chikkamagaluru',
  },
  prefixes: {
    beng: 'Bengaluru',
    hyd: 'Hyderabad',
    'new del': 'New Delhi',
    corbett: 'Jim Corbett National Park',
  },
  typos: {
    Banglore: 'Bengaluru',
    Mysroe: 'Mysuru',
    Pnue: 'Pune',
    Dehli: 'Delhi',
    Hydrabad: 'Hyderabad',
    'nandi hils': 'Nandi Hills',
    Mahableswar: 'Mahabaleshwar',
  },
  'Indian scripts': {
    ಬೆಂಗಳೂರು: 'Bengaluru',
    मुंबई: 'Mumbai',
    சென்னை: 'Chennai',
    কলকাতা: 'Kolkata',
    హైదరాబాదు: 'Hyderabad',
  },
  'Indian scripts, for names held only in Latin': {
    मुरथल: 'Murthal',
    ಲೇಪಾಕ್ಷಿ: 'Lepakshi',
    सिंहगड: 'Sinhagad Fort',
    ಕೋರಮಂಗಲ: 'Koramangala',
  },
  'ride destinations': {
    'Cubbon Park': 'Cubbon Park',
    'Nandi Hills': 'Nandi Hills',
    Lepakshi: 'Lepakshi',
    Murthal: 'Murthal',
    Coorg: 'Coorg',
    Spiti: 'Kaza',
    tamhini: 'Tamhini Ghat',
  },
  'names with further words': {
    'Leh Ladakh': 'Leh',
    'nandi hills bangalore': 'Nandi Hills',
    'Mysuru Palace': 'Mysuru',
    'Ooty 🏍️': 'Ooty',
  },
};

for (const [queryKind, expectedLabels] of Object.entries(EXPECTED_LABELS)) {
  test(`search finds ${queryKind}`, async () => {
    const actualLabels = {};
    for (const query of Object.keys(expectedLabels))
      [actualLabels[query]] = await listLabels(query);
    assert.deepEqual(actualLabels, expectedLabels);
  });
}

test('places of one name rank by size, unless nearness or a named state decides', async () => {
  assert.equal((await findFirstPlace('Aurangabad')).state, 'Maharashtra');
  assert.equal((await findFirstPlace('Aurangabad', { lat: 24.8, lng: 84.5 })).state, 'Bihar');
  assert.equal((await findFirstPlace('Aurangabad Bihar')).state, 'Bihar');
  assert.equal((await findFirstPlace('Aurangabad, Bihar, India')).state, 'Bihar');
  assert.equal((await findFirstPlace('Manali')).description, 'Kullu, Himachal Pradesh');
});

test('the misplaced second Mahabaleshwar of GeoNames is not offered', async () => {
  const { items } = await api.searchPlaces({ q: 'Mahabaleshwar' });
  assert.deepEqual(
    items.map(({ district }) => district),
    ['Satara'],
  );
});

test('citiesOnly leaves out landmarks and coordinates, and limit bounds the result', async () => {
  assert.deepEqual(await listLabels('Cubbon Park', { citiesOnly: true }), []);
  assert.deepEqual(await listLabels('12.74, 77.83', { citiesOnly: true }), []);
  assert.deepEqual(await listLabels('goa', { citiesOnly: true, limit: 1 }), ['Goa']);
});

test('symbols match nothing, and an empty or overlong query is refused', async () => {
  for (const query of [
    '%',
    '_',
    '\\',
    "'",
    ',,',
    '🏍️',
    'qqqqzz',
    '95.5, 200.5',
    'zq '.repeat(99),
  ]) {
    assert.deepEqual(await listLabels(query), [], query);
  }
  await assertRefused(api.searchPlaces({ q: ' ' }), 'INVALID_INPUT', 'q');
  await assertRefused(api.searchPlaces({ q: 'a'.repeat(301) }), 'INVALID_INPUT', 'q');
  await assertRefused(api.reverseGeocode({ lat: 91, lng: 77 }), 'INVALID_INPUT', 'lat');
});

test('a pasted coordinate keeps its own position and gets a label', async () => {
  const { label, lat, lng } = await findFirstPlace('12.7409, 77.8253');
  assert.deepEqual({ label, lat, lng }, { label: 'Near Hosur', lat: 12.7409, lng: 77.8253 });
});

test('a point is "Near" a place only within its extent, and otherwise has a distance', async () => {
  const getLabel = async (lat, lng) => (await api.reverseGeocode({ lat, lng })).items[0].label;
  assert.equal(await getLabel(12.76, 77.85), 'Near Hosur');
  assert.equal(await getLabel(12.97, 77.64), 'Near Indiranagar, Bengaluru');
  assert.equal(await getLabel(12.95, 77.53), 'Near Bengaluru');
  assert.equal(await getLabel(27.2, 70.2), '36 km south of Longewala');
  assert.equal(await getLabel(33.5, 78.5), '35 km north-west of Nyoma');
  assert.equal(await getLabel(51.5, -0.12), '51.50000, -0.12000');
});

test('suggestions are the destinations nearby, or large cities with the nearest first', async () => {
  const { items } = await api.suggestPlaces(BENGALURU);
  assert.ok(items.some(({ label }) => label === 'Nandi Hills'));
  assert.ok(items.every((place) => calculateDistanceKm(BENGALURU, place) < 150));
  assert.equal((await api.suggestPlaces({ citiesOnly: true })).items[0].label, 'Mumbai');
  assert.equal((await api.suggestPlaces({ citiesOnly: true, ...PATNA })).items[0].label, 'Patna');
});

test('a profile city without coordinates gets the centre of the city of that name', async () => {
  const rider = await server.createTestUser({ city: 'bangalore' });
  assert.ok(calculateDistanceKm(BENGALURU, { lat: rider.cityLat, lng: rider.cityLng }) < 1);
  for (const city of ['Atlantis', 'Beng', 'Cubbon Park']) {
    assert.equal((await rider.api.updateProfile({ city })).cityLat, null, city);
  }

  await rider.api.updateProfile({ city: 'Aurangabad', cityLat: 24.75, cityLng: 84.37 });
  assert.equal((await rider.api.updateProfile({ city: 'Aurangabad' })).cityLat, 24.75);
});
