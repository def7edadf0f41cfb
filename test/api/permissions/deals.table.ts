import { definePermissionTable } from './permissionTable';

export const dealTable = definePermissionTable({
  name: 'deals',
  createScenario: async (server) => ({ callers: { rider: await server.createTestUser() } }),
  rows: { listDeals: { expected: { others: 200 } } },
});
