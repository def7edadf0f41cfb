import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { getDemoClub } from '../../dev/demo/clubCatalog';
import { getDemoRider } from '../../dev/demo/demoContext';
import { loadDemoData } from '../../dev/demo/demoData';
import { loadDemoRiders } from '../../dev/demo/riders';
import { setUpApiTest } from '../support/apiTest';

const { databaseUrl, db, dependencies, timeSource } = await setUpApiTest();

test('a start on an old database renews the upcoming rides once, except a deleted club’s', async () => {
  await loadDemoData(dependencies, timeSource, databaseUrl);
  const riders = await loadDemoRiders(dependencies);
  async function listUpcomingTitles() {
    const { api } = getDemoRider({ riders }, 'Farhan Ali');
    const { items } = await api.listRides({ clubId: getDemoClub('Kaapi & Corners').id });
    return items.map(({ title }) => title).sort();
  }
  const expectedTitles = await listUpcomingTitles();
  assert.ok(expectedTitles.includes('Coffee country run'));

  await db.executeStatement(sql`UPDATE rides SET start_at = start_at - interval '10 weeks'`);
  const { id: clubId } = getDemoClub('Misal & Milestones');
  await getDemoRider({ riders }, 'Omkar Deshmukh').api.deleteClub({ clubId });
  assert.deepEqual(await listUpcomingTitles(), []);

  for (let startCount = 0; startCount < 2; startCount++) {
    await loadDemoData(dependencies, timeSource, databaseUrl);
    assert.deepEqual(await listUpcomingTitles(), expectedTitles);
  }
});
