import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@ghatline/domain/contract/endpoints';
import { ApiError } from '@ghatline/domain/contract/errors';
import { setUpApiTest } from '../../support/apiTest';
import { createTestApiClient } from '../../support/testInstance';
import { loadPermissionTables } from './permissionTable';

const tables = await loadPermissionTables();
const server = await setUpApiTest();

async function getResponseStatus(endpointName, input, caller) {
  try {
    await createTestApiClient(server.url, caller?.token)[endpointName](input);
    return 200;
  } catch (error) {
    if (error instanceof ApiError) return error.status;
    throw error;
  }
}

test('every endpoint has a row in a permission table', () => {
  const coveredNames = new Set(tables.flatMap((table) => Object.keys(table.rows)));
  assert.deepEqual(
    Object.keys(endpoints).filter((name) => !coveredNames.has(name)),
    [],
  );
});

for (const table of tables) {
  let scenario;
  for (const [endpointName, row] of Object.entries(table.rows)) {
    test(`${table.name}: ${endpointName}`, async () => {
      const { method, isPublic } = endpoints[endpointName];
      const { others, ...expectedStatuses } = {
        ...(!isPublic && { anonymous: 401 }),
        ...row.expected,
      };
      const actualStatuses = {};

      scenario ??= await table.createScenario(server);
      for (const callerKind of ['anonymous', ...Object.keys(scenario.callers)]) {
        scenario ??= await table.createScenario(server);
        const input = (await row.getInput?.(scenario)) ?? {};
        const status = await getResponseStatus(endpointName, input, scenario.callers[callerKind]);
        actualStatuses[callerKind] = status;
        expectedStatuses[callerKind] ??= others;
        if (status === 200 && method !== 'GET') scenario = undefined;
      }
      if (method !== 'GET') scenario = undefined;
      assert.deepEqual(actualStatuses, expectedStatuses);
    });
  }
}
