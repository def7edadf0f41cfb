import { definePermissionTable } from './permissionTable';

export const bikeTable = definePermissionTable({
  name: 'garage',
  createScenario: async (server) => ({ callers: { owner: await server.createTestUser() } }),
  rows: {
    listBikes: { expected: { others: 200 } },
    addBike: {
      getInput: () => ({ make: 'Jawa', model: '42', year: 2022 }),
      expected: { others: 200 },
    },
  },
});
