import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { setUpApiTest } from '../support/apiTest';
import { createTestClub } from '../support/clubs';
import { insertTestDeal } from '../support/deals';

const CHECK_VIOLATION = { code: '23514' };

const server = await setUpApiTest();
const page = readFileSync(new URL('../../docs/operations.md', import.meta.url), 'utf8');
const executedHeadings = new Set();

/** Runs the statement under a heading of the page, and quotes `variables` as psql does. */
function runStatement(heading, variables = {}) {
  const [, statement] = /```sql(.*?)```/s.exec(page.split(`### ${heading}`)[1]);
  executedHeadings.add(heading);
  const text = statement.replace(/:'(\w+)'/g, (_match, name) => pg.escapeLiteral(variables[name]));
  return server.db.queryRows(raw(text));
}

test('the operator adds, lists and withdraws a deal', async () => {
  server.timeSource.setTime('2030-03-31T23:00+05:30');
  const { api } = await server.createTestUser();
  const [{ id }] = await runStatement('Add a deal');
  assert.deepEqual(
    (await api.listDeals({})).items.map((deal) => deal.id),
    [id],
  );

  await runStatement('Withdraw a deal', { deal_id: id });
  assert.deepEqual((await api.listDeals({})).items, []);

  await insertTestDeal(server, { code: 'CURRENT' });
  await insertTestDeal(server, { code: 'EXPIRED', expiresAt: '2020-01-01' });
  assert.deepEqual(
    (await runStatement('List current deals')).map((deal) => deal.code),
    ['CURRENT'],
  );
});

test('the operator makes a club eligible, sets its helpline and works a request', async () => {
  const rider = await server.createTestUser();
  const { id: clubId } = await createTestClub(rider, { name: 'Operator Test Riders' });
  const input = { clubId, lat: 12.97, lng: 77.59, issue: 'puncture' };
  await assert.rejects(rider.api.createRoadsideRequest(input));

  const [club] = await runStatement('Find a club', { club_name: 'operator test' });
  await runStatement('Mark a club eligible', { club_id: club.id });
  await runStatement("Set a club's helpline", { club_id: club.id });
  await rider.api.createRoadsideRequest(input);
  const [request] = await runStatement('List waiting requests');
  assert.deepEqual([request.phone, request.issue], [rider.phone, 'puncture']);

  for (const [heading, expectedStatus] of [
    ['Assign a request', 'assigned'],
    ['Close a request', 'closed'],
    ['Assign a request', 'closed'],
  ]) {
    await runStatement(heading, { request_id: request.id });
    const { items, helpline } = await rider.api.listRoadsideRequests({ clubId });
    assert.deepEqual([items[0].status, helpline], [expectedStatus, '1800 000 0000']);
  }
  assert.deepEqual(await runStatement('List waiting requests'), []);

  for (const statement of [
    sql`UPDATE roadside_requests SET status = 'done'`,
    sql`UPDATE clubs SET roadside_helpline = 'call Ravi'`,
  ]) {
    await assert.rejects(server.db.executeStatement(statement), CHECK_VIOLATION);
  }
});

test('the tests above run every statement of the page', () => {
  assert.equal(executedHeadings.size, page.match(/```sql/g).length);
});

test('constraints refuse a bad deal', async () => {
  for (const overrides of [
    { partner: ' ' },
    { category: 'Food' },
    { city: '' },
    { text: 'x'.repeat(301) },
    { code: 'TIFFIN20 ' },
    { expiresAt: 'infinity' },
  ]) {
    await assert.rejects(insertTestDeal(server, overrides), CHECK_VIOLATION);
  }
});
