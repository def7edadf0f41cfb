import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { createTestPhoto } from '../support/images';
import { createTestRide } from '../support/rides';

const JAWA = { make: 'Jawa', model: '42', year: 2022 };

const server = await setUpApiTest();

test('of 8 bikes added at once, 5 are kept', async () => {
  const rider = await server.createTestUser();
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, (_, index) => rider.api.addBike({ ...JAWA, year: 2015 + index })),
  );
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    Array(3).fill('LIMIT_REACHED'),
  );
  assert.equal((await rider.api.listBikes({})).items.length, 5);
});

test('a repeated id adds one bike, and another rider cannot reuse it', async () => {
  const [rider, otherRider] = [await server.createTestUser(), await server.createTestUser()];
  const input = { ...JAWA, id: randomUUID() };
  assert.deepEqual(await rider.api.addBike(input), await rider.api.addBike(input));
  assert.equal((await rider.api.listBikes({})).items.length, 1);
  await assertRefused(otherRider.api.addBike(input), 'ID_CONFLICT');
});

test('a registration number is normalised, kept by other edits, and cleared by empty text', async () => {
  const { api } = await server.createTestUser();
  const { id: bikeId } = await api.addBike({ ...JAWA, regNumber: ' 22bh-1234 aa' });
  assert.equal((await api.updateBike({ bikeId, year: 2023 })).regNumber, '22 BH 1234 AA');
  await assertRefused(api.updateBike({ bikeId, regNumber: 'KA 01' }), 'INVALID_INPUT', 'regNumber');
  assert.equal((await api.updateBike({ bikeId, regNumber: ' ' })).regNumber, null);
});

test('deleting a bike deletes its photos and keeps the rider on their ride', async () => {
  const rider = await server.createTestUser();
  const { id: bikeId } = await rider.api.addBike(JAWA);
  const { id: rideId } = await createTestRide(await server.createTestUser());
  await rider.api.joinRide({ rideId });
  await rider.api.updateParticipation({ rideId, bikeId });
  const upload = { bikeId, file: await createTestPhoto() };
  const versions = [await rider.api.setBikePhoto(upload), await rider.api.setBikePhoto(upload)];
  const listPhotoStatuses = () =>
    Promise.all(versions.map(async ({ photoUrl }) => (await fetch(server.url + photoUrl)).status));
  assert.deepEqual(await listPhotoStatuses(), [404, 200]);

  await rider.api.deleteBike({ bikeId });
  assert.deepEqual(await listPhotoStatuses(), [404, 404]);
  const { viewer } = await rider.api.getRide({ rideId });
  assert.deepEqual([viewer.status, viewer.bikeId], ['joined', null]);
});
