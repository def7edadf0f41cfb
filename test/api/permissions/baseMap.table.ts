import { createTestRide } from '../../support/rides';
import { definePermissionTable } from './permissionTable';

export const baseMapTable = definePermissionTable({
  name: 'base map',
  async createScenario(server) {
    const rider = await server.createTestUser();
    return { ride: await createTestRide(rider), callers: { rider } };
  },
  rows: {
    getBaseMap: { expected: { others: 200 } },
    getMapTile: { getInput: () => ({ z: 6, x: 45, y: 29 }), expected: { others: 200 } },
    getRouteThumbnail: {
      getInput: ({ ride }) => ({ thumbnailId: ride.thumbnailUrl.split('/').at(-1), size: 'small' }),
      expected: { others: 200 },
    },
  },
});
