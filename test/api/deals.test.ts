import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addMilliseconds, HOUR_MS } from '@ghatline/domain/common/time';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { insertTestDeal } from '../support/deals';

const server = await setUpApiTest();
const { api } = await server.createTestUser({ city: 'Bengaluru' });
beforeEach(() => server.db.executeStatement(sql`DELETE FROM deals`));

async function listCodes(input = {}) {
  return (await api.listDeals(input)).items.map((deal) => deal.code).sort();
}

test('a city matches under any name or spelling, and defaults to the rider’s', async () => {
  const cities = [
    'Bengaluru',
    'bangalore',
    ' BENGALURU ',
    'Bangalore, Karnataka',
    'Mysore',
    'Zzyzx Camp',
  ];
  for (const [index, city] of cities.entries()) {
    await insertTestDeal(server, { city, code: `C${index}` });
  }
  for (const input of [{}, { city: '', category: '' }, { city: 'Bangalore' }]) {
    assert.deepEqual(await listCodes(input), ['C0', 'C1', 'C2', 'C3']);
  }
  assert.deepEqual(await listCodes({ city: 'Mysuru' }), ['C4']);
  assert.deepEqual(await listCodes({ city: 'zzyzx camp' }), ['C5']);
  assert.deepEqual(await listCodes({ city: 'Pune' }), []);
  assert.deepEqual(await listCodes({ city: '%' }), []);
});

test('deals are filtered by category', async () => {
  await insertTestDeal(server, { category: 'food', code: 'FOOD' });
  await insertTestDeal(server, { category: 'brand', code: 'BRAND' });
  assert.deepEqual(await listCodes({ category: 'brand' }), ['BRAND']);
  await assertRefused(api.listDeals({ category: 'fuel' }), 'INVALID_INPUT', 'category');
});

test('a deal disappears when it expires', async () => {
  await insertTestDeal(server, { expiresAt: addMilliseconds(Date.now(), HOUR_MS) });
  assert.deepEqual(await listCodes(), ['TIFFIN20']);
  server.timeSource.advanceTime(HOUR_MS);
  assert.deepEqual(await listCodes(), []);
});

test('pages are ordered by expiry and repeat no deal, also with times in microseconds', async () => {
  for (const day of [3, 1, 2]) {
    await insertTestDeal(server, {
      code: `D${day}`,
      expiresAt: `2090-01-0${day} 10:00:00.000400Z`,
    });
  }
  const firstPage = await api.listDeals({ limit: 2 });
  const lastPage = await api.listDeals({ limit: 2, cursor: firstPage.nextCursor });
  const codes = [...firstPage.items, ...lastPage.items].map((deal) => deal.code);
  assert.deepEqual([codes, lastPage.nextCursor], [['D1', 'D2', 'D3'], null]);
});
