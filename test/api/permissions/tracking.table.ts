import { createLiveTestRide, createPing } from '../../support/tracking';
import { definePermissionTable } from './permissionTable';

async function createScenario(server, visibility) {
  const { rideId, riders } = await createLiveTestRide(server, 3);
  const [lead, participant, formerParticipant] = riders;
  await formerParticipant.api.leaveRide({ rideId });
  await lead.api.updateRide({ rideId, visibility });
  const outsider = await server.createTestUser({ locationSharing: true });
  return { rideId, callers: { outsider, formerParticipant, participant, lead } };
}

function createRows(joinedOnly, viewersOnly) {
  const createRow = (fields = {}) => ({
    getInput: ({ rideId }) => ({ rideId, ...fields }),
    expected: joinedOnly,
  });
  return {
    getTrackingStatus: createRow(),
    beginTracking: createRow(),
    finishTracking: createRow(),
    setSharing: createRow({ sharing: true }),
    reportDistance: createRow({ distanceKm: 0 }),
    sendPing: { getInput: ({ rideId }) => createPing(rideId), expected: joinedOnly },
    getRideCompletion: {
      async getInput({ rideId, callers }) {
        await callers.lead.api.endRide({ rideId });
        return { rideId };
      },
      expected: viewersOnly,
    },
  };
}

const JOINED = { lead: 200, participant: 200 };

export const publicLiveRideTable = definePermissionTable({
  name: 'public live ride',
  createScenario: (server) => createScenario(server, 'public'),
  rows: {
    getStats: { expected: { others: 200 } },
    ...createRows({ ...JOINED, others: 403 }, { others: 200 }),
  },
});

export const privateLiveRideTable = definePermissionTable({
  name: 'private live ride',
  createScenario: (server) => createScenario(server, 'private'),
  rows: createRows({ ...JOINED, others: 404 }, { ...JOINED, others: 404 }),
});
