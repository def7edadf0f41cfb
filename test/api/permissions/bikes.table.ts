import { createTestPhoto } from '../../support/images';
import { createTestRiders } from '../../support/rides';
import { definePermissionTable } from './permissionTable';

const BIKE_INPUT = { make: 'Jawa', model: '42', year: 2022 };
const OWNER_ONLY = { owner: 200, others: 404 };
const file = await createTestPhoto();

export const bikeTable = definePermissionTable({
  name: 'garage',
  async createScenario(server) {
    const [owner, outsider] = await createTestRiders(server, 2);
    const { id: bikeId } = await owner.api.addBike(BIKE_INPUT);
    return { bikeId, callers: { outsider, owner } };
  },
  rows: {
    listBikes: { expected: { others: 200 } },
    addBike: { getInput: () => BIKE_INPUT, expected: { others: 200 } },
    updateBike: { getInput: ({ bikeId }) => ({ bikeId, year: 2023 }), expected: OWNER_ONLY },
    deleteBike: { getInput: ({ bikeId }) => ({ bikeId }), expected: OWNER_ONLY },
    setBikePhoto: { getInput: ({ bikeId }) => ({ bikeId, file }), expected: OWNER_ONLY },
    deleteBikePhoto: { getInput: ({ bikeId }) => ({ bikeId }), expected: OWNER_ONLY },
  },
});
