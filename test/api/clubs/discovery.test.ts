import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createTestClub } from '../../support/clubs';
import { listAllItems } from '../../support/paging';

const PUNE = { lat: 18.5204, lng: 73.8567 };
const DELHI = { lat: 28.6315, lng: 77.2167 };
const BENGALURU_CLUB_NAMES = ['Kaapi & Corners', 'Third Gear Sisters', 'ನಮ್ಮ ಸವಾರರು'];

const server = await setUpApiTest();
const admin = await server.createTestUser();
const rider = await server.createTestUser({ city: 'Pune', cityLat: PUNE.lat, cityLng: PUNE.lng });
const puneClub = await createTestClub(admin, {
  name: 'Misal Milers',
  city: 'Pune',
  ...PUNE,
  privacy: 'approval',
  rules: 'Full gear.',
});
await createTestClub(admin, { name: '100% Throttle', city: 'Delhi', ...DELHI });
for (const name of BENGALURU_CLUB_NAMES) await createTestClub(admin, { name });

async function listAllNames(caller, query) {
  const clubs = await listAllItems(caller.api.listClubs, { ...query, limit: 2 });
  return clubs.map(({ name }) => name);
}

test('nearby clubs are ordered from the position, or else from the rider’s city', async () => {
  const fromPosition = await rider.api.listClubs({ scope: 'discover', ...DELHI, limit: 2 });
  const fromCity = await rider.api.listClubs({ scope: 'discover', limit: 2 });
  const summarizeClub = ({ city, distanceKm }) => `${city} ${Math.round(distanceKm)}`;

  assert.deepEqual(fromPosition.items.map(summarizeClub), ['Delhi 0', 'Pune 1175']);
  assert.deepEqual(fromCity.items.map(summarizeClub), ['Pune 0', 'Bengaluru 735']);
  await assertRefused(rider.api.listClubs({ lat: 12 }), 'INVALID_INPUT', 'lng');
});

test('paging returns each club once, also among clubs at the same distance', async () => {
  const expectedNames = [...BENGALURU_CLUB_NAMES, 'Misal Milers', '100% Throttle'].sort();
  assert.deepEqual((await listAllNames(rider, { scope: 'discover' })).sort(), expectedNames);
  assert.deepEqual((await listAllNames(admin, { scope: 'mine' })).sort(), expectedNames);
});

for (const [q, expectedNames] of [
  ['kaapi', ['Kaapi & Corners']],
  ['Kapi', ['Kaapi & Corners']],
  ['kaapi and cornres', ['Kaapi & Corners']],
  ['sis', ['Third Gear Sisters']],
  ['ಸವಾರ', ['ನಮ್ಮ ಸವಾರರು']],
  ['PUNE', ['Misal Milers']],
  ['Dehli', ['100% Throttle']],
  ['Bengalooru', BENGALURU_CLUB_NAMES],
  ['Bangalore', BENGALURU_CLUB_NAMES],
  ['Poona', ['Misal Milers']],
  ['bengaluru gear', ['Third Gear Sisters']],
  ['%', ['100% Throttle']],
  ['xyzzy', []],
]) {
  test(`a search for ${q} finds ${expectedNames.join(', ') || 'nothing'}`, async () => {
    assert.deepEqual((await listAllNames(rider, { q })).sort(), expectedNames);
  });
}

test('a pending rider sees the public details, but no announcement or request count', async () => {
  const clubId = puneClub.id;
  await admin.api.createAnnouncement({ clubId, text: 'Members only.', pinned: true });
  await rider.api.joinClub({ clubId });

  const club = await rider.api.getClub({ clubId });
  assert.deepEqual(
    [club.rules, club.memberCount, club.pinnedAnnouncement, club.pendingCount],
    ['Full gear.', 1, null, 0],
  );
  const [ownClub] = (await rider.api.listClubs({ scope: 'mine' })).items;
  assert.deepEqual([ownClub.membership.status, ownClub.pendingCount], ['pending', 0]);
  const [adminClub] = (await admin.api.listClubs({ scope: 'mine', q: 'misal' })).items;
  assert.equal(adminClub.pendingCount, 1);
});
