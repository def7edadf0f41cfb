import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { addTestMember, createTestClub } from '../support/clubs';
import { createTestRiders } from '../support/rides';
import { markRoadsideEligible, SOS_POSITION } from '../support/sos';

const server = await setUpApiTest();

test('acceptance check 10: only an eligible club takes a roadside request', async () => {
  const rider = await server.createTestUser();
  const { id: clubId } = await createTestClub(rider);
  const input = { clubId, ...SOS_POSITION, issue: 'puncture' };
  await assertRefused(rider.api.createRoadsideRequest(input), 'ROADSIDE_NOT_ELIGIBLE');
  await assertRefused(rider.api.listRoadsideRequests({ clubId }), 'ROADSIDE_NOT_ELIGIBLE');

  await markRoadsideEligible(server, clubId);
  const request = await rider.api.createRoadsideRequest(input);
  assert.equal(request.status, 'open');
  assert.match(request.placeLabel, /Bengaluru/);
});

test('a rider sees only their own requests, with the operator’s status and helpline', async () => {
  const [admin, member] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, member);
  await markRoadsideEligible(server, clubId);
  const input = { id: randomUUID(), clubId, ...SOS_POSITION, issue: 'fuel' };
  const request = await member.api.createRoadsideRequest(input);
  assert.deepEqual(await member.api.createRoadsideRequest(input), request);
  await assertRefused(admin.api.createRoadsideRequest(input), 'ID_CONFLICT');
  assert.deepEqual(await admin.api.listRoadsideRequests({ clubId }), {
    items: [],
    nextCursor: null,
    helpline: '1033',
  });

  await server.db.executeStatement(sql`UPDATE clubs SET roadside_helpline = '1800 123 4567'`);
  await server.db.executeStatement(sql`UPDATE roadside_requests SET status = 'assigned'`);
  const { items, helpline } = await member.api.listRoadsideRequests({ clubId });
  assert.deepEqual([items, helpline], [[{ ...request, status: 'assigned' }], '1800 123 4567']);
});
