import { definePermissionTable } from './permissionTable';

export const placeTable = definePermissionTable({
  name: 'places',
  createScenario: async (server) => ({ callers: { rider: await server.createTestUser() } }),
  rows: {
    searchPlaces: { getInput: () => ({ q: 'Hosur' }), expected: { others: 200 } },
    suggestPlaces: { expected: { others: 200 } },
    reverseGeocode: { getInput: () => ({ lat: 12.74, lng: 77.83 }), expected: { others: 200 } },
  },
});
