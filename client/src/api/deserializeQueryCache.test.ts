import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@ghatline/domain/contract/endpoints';
import { z } from 'zod';
import { deserializeQueryCache } from './deserializeQueryCache';

const HEALTH = { status: 'ok' };
const EMPTY_PAGE = { items: [], nextCursor: null };

function restoreCache(dataByName) {
  const queries = Object.entries(dataByName).map(([name, data]) => ({
    queryKey: [name, {}],
    state: { data },
  }));
  const { clientState } = deserializeQueryCache(JSON.stringify({ clientState: { queries } }));
  return Object.fromEntries(
    clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]),
  );
}

test('only the responses that no longer fit their output schema are discarded', () => {
  const validData = {
    checkHealth: HEALTH,
    listDeals: { pages: [EMPTY_PAGE], pageParams: [null] },
    coarsePosition: { lat: 12.97, lng: 77.59 },
  };
  const outdatedRide = { id: 'coorg', title: 'New Year in Coorg' };
  const outdatedData = {
    getRide: outdatedRide,
    listRides: {
      pages: [EMPTY_PAGE, { ...EMPTY_PAGE, items: [outdatedRide] }],
      pageParams: [null, '2'],
    },
    getLockerConnection: { status: 'linked' },
  };
  assert.deepEqual(restoreCache({ ...validData, ...outdatedData }), validData);
});

test('a response that lacks a new field is kept with the default of that field', (context) => {
  const { output } = endpoints.checkHealth;
  context.after(() => (endpoints.checkHealth.output = output));
  endpoints.checkHealth.output = output.extend({ version: z.string().nullable().default(null) });
  assert.deepEqual(restoreCache({ checkHealth: HEALTH }), {
    checkHealth: { ...HEALTH, version: null },
  });
});
