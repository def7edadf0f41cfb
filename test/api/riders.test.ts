import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../support/apiTest';
import { addTestMember, createClubWithCallers, createTestClub } from '../support/clubs';
import { createTestPhoto } from '../support/images';
import { listAllItems } from '../support/paging';
import { createTestRide, createTestRiders, joinTestRide, MYSURU } from '../support/rides';
import { createLiveTestRide, sendTestPings } from '../support/tracking';

const server = await setUpApiTest();

test('a profile has no phone number, registration number, bike photo or date', async () => {
  const {
    rideId,
    riders: [owner, viewer],
  } = await createLiveTestRide(server, 2);
  await sendTestPings(owner, rideId, 12);
  await owner.api.endRide({ rideId });
  const club = await createTestClub(owner);
  await createTestClub(owner, { name: 'Not shared' });
  await addTestMember(owner, club.id, viewer);
  const bike = { make: 'Jawa', model: '42', year: 2022 };
  const { id: bikeId } = await owner.api.addBike({ ...bike, regNumber: 'KA01AB1234' });
  await owner.api.setBikePhoto({ bikeId, file: await createTestPhoto() });

  const { totalKm } = await owner.api.getStats({});
  assert.equal(Math.round(totalKm), 12);
  assert.deepEqual(await viewer.api.getRiderProfile({ userId: owner.id }), {
    id: owner.id,
    name: owner.name,
    city: 'Bengaluru',
    photoUrl: null,
    sharedClubNames: [club.name],
    bikes: [{ id: bikeId, ...bike }],
    stats: { totalKm, completedRideCount: 1, longestRideKm: totalKm },
    achievementCodes: ['first_ride', 'club_founder'],
  });
});

test('a profile lists only upcoming public rides, even to a rider who is on the others', async () => {
  const [owner, viewer] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(owner);
  await addTestMember(owner, clubId, viewer);
  for (const visibility of ['private', 'club', 'public']) {
    const ride = await createTestRide(owner, { title: visibility, visibility, clubId });
    const { code } = await owner.api.getRideInvite({ rideId: ride.id });
    await viewer.api.acceptInvite({ code });
  }
  await owner.api.cancelRide({ rideId: (await createTestRide(owner)).id });
  await owner.api.startRide({ rideId: (await createTestRide(owner)).id });
  await joinTestRide(await createTestRide(viewer, { requiresApproval: true }), [owner]);
  await joinTestRide(await createTestRide(viewer, { title: 'joined' }), [owner]);

  const { items } = await viewer.api.listRiderRides({ userId: owner.id });
  assert.deepEqual(
    items.map(({ title }) => title),
    ['public', 'joined'],
  );
});

test('nearby riders include a rider exactly when their visibility allows it', async () => {
  const { callers } = await createClubWithCallers(server);
  const EXPECTED_FINDERS = {
    clubs: ['admin', 'lead'],
    public: ['admin', 'lead', 'pending', 'removed', 'banned', 'outsider'],
    private: [],
  };
  assert.equal(callers.member.visibility, 'clubs');
  for (const [visibility, expected] of Object.entries(EXPECTED_FINDERS)) {
    await callers.member.api.updateProfile({ visibility });
    const finders = [];
    for (const [kind, { api }] of Object.entries(callers)) {
      const { items } = await api.listNearbyRiders({ q: callers.member.name });
      if (items.length > 0) finders.push(kind);
    }
    assert.deepEqual(finders, expected, visibility);
  }
  const { items } = await callers.admin.api.listNearbyRiders({ q: callers.pending.name });
  assert.deepEqual(items, []);
});

test('nearby riders are paged by the distance between cities, whatever their pings say', async () => {
  const viewer = await server.createTestUser();
  const {
    rideId,
    riders: [traveller],
  } = await createLiveTestRide(server, 1);
  await traveller.api.updateProfile({ name: 'Tourer B', visibility: 'public' });
  await sendTestPings(traveller, rideId, 300);
  for (const [name, city] of [
    ['Tourer A', 'Pune'],
    ['Tourer F', 'Atlantis'],
    ['Tourer D', 'Bengaluru'],
    ['Tourer E', 'Mysuru'],
    ['Tourer C', 'Bengaluru'],
  ]) {
    await server.createTestUser({ name, city, visibility: 'public' });
  }

  const riders = await listAllItems(viewer.api.listNearbyRiders, { limit: 2 });
  assert.deepEqual(
    riders.map(({ name, distanceKm }) => [name.at(-1), Math.ceil(distanceKm / 100)]),
    [
      ['B', 0],
      ['C', 0],
      ['D', 0],
      ['E', 2],
      ['A', 8],
    ],
  );

  assert.deepEqual((await viewer.api.listNearbyRiders({ q: 'tourer', limit: 5 })).items, riders);

  const { lat, lng } = MYSURU;
  for (const input of [{ lat, lng }, { q: 'mysore' }]) {
    assert.equal((await viewer.api.listNearbyRiders(input)).items[0].name, 'Tourer E');
  }
  assert.deepEqual((await viewer.api.listNearbyRiders({ q: '%' })).items, []);
});

test('a search finds riders whose city is not in the place index, last and without a distance', async () => {
  const viewer = await server.createTestUser();
  for (const [name, city] of [
    ['Nomad A', 'Atlantis'],
    ['Nomad B', 'Atlantis'],
    ['Nomad C', 'Bengaluru'],
  ]) {
    await server.createTestUser({ name, city, visibility: 'public' });
  }
  const firstPage = await viewer.api.listNearbyRiders({ q: 'nomad', limit: 2 });
  const lastPage = await viewer.api.listNearbyRiders({ q: 'nomad', cursor: firstPage.nextCursor });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ name, distanceKm }) => [name, distanceKm]),
    [
      ['Nomad C', 0],
      ['Nomad A', null],
      ['Nomad B', null],
    ],
  );
});

for (const [word, cityCount] of [
  ['Pilgrim', 3],
  ['Voyager', 10],
]) {
  test(`a search pages through 300 matches in ${cityCount} cities, nearest first`, async () => {
    const viewer = await server.createTestUser();
    // Each city is further north than the previous one, and the last has no centre.
    const expectedNames = await server.db.queryValues(sql`
      INSERT INTO users (phone, name, city_lat, city_lng, visibility, created_at)
      SELECT name, name, 14 + city_index, 77 + 0 * city_index, 'public', now()
      FROM generate_series(0, 299) AS i, concat(${word}::text, ' ', 100 + i) AS name,
        nullif(i * ${cityCount} / 300, ${cityCount - 1}) AS city_index
      RETURNING name`);

    const riders = await listAllItems(viewer.api.listNearbyRiders, {
      q: word.toUpperCase(),
      limit: 45,
    });
    assert.deepEqual(
      riders.map(({ name }) => name),
      expectedNames,
    );
  });
}

test('a search for a large city also finds other cities and names with that word', async () => {
  const viewer = await server.createTestUser();
  await server.db.executeStatement(sql`
    INSERT INTO users (phone, name, city, city_lat, city_lng, visibility, created_at)
    SELECT name, name, city, city_lat, 77, 'public', now() FROM (
      SELECT 'Resident ' || i, 'Xanadu', 20 FROM generate_series(100, 399) AS i
      UNION ALL VALUES ('Xanadu Singh', 'Hampi', 15), ('Neighbour', 'Navi Xanadu', 16)
    ) AS riders (name, city, city_lat)`);

  const listNames = async (q) =>
    (await viewer.api.listNearbyRiders({ q, limit: 3 })).items.map(({ name }) => name);
  assert.deepEqual(await listNames('xanadu'), ['Xanadu Singh', 'Neighbour', 'Resident 100']);
  assert.deepEqual(await listNames('resident xanadu'), [
    'Resident 100',
    'Resident 101',
    'Resident 102',
  ]);
});
