import { createClubWithCallers } from '../../support/clubs';
import { createTestRide } from '../../support/rides';
import { definePermissionTable } from './permissionTable';

const MEMBERS = { admin: 200, lead: 200, member: 200 };

function createCodeRow(expected) {
  return { getInput: ({ code }) => ({ code }), expected };
}

async function createClubScenario(server) {
  const { clubId, callers } = await createClubWithCallers(server);
  return { clubId, callers, ...(await callers.admin.api.getClubInvite({ clubId })) };
}

async function createRideScenario(server) {
  const { clubId, callers } = await createClubWithCallers(server);
  const { id: rideId } = await createTestRide(callers.lead, { clubId, visibility: 'club' });
  return { rideId, callers, ...(await callers.lead.api.getRideInvite({ rideId })) };
}

export const clubInviteTable = definePermissionTable({
  name: 'club invitation',
  createScenario: createClubScenario,
  rows: {
    previewInvite: createCodeRow({ others: 200 }),
    getInvitePage: createCodeRow({ others: 200 }),
    getInviteImage: createCodeRow({ others: 200 }),
    acceptInvite: createCodeRow({ banned: 403, others: 200 }),
    getClubInvite: {
      getInput: ({ clubId }) => ({ clubId }),
      expected: { ...MEMBERS, others: 403 },
    },
  },
});

export const rideInviteTable = definePermissionTable({
  name: 'club ride invitation',
  createScenario: createRideScenario,
  rows: {
    acceptInvite: createCodeRow({ ...MEMBERS, others: 403 }),
    getRideInvite: {
      getInput: ({ rideId }) => ({ rideId }),
      expected: { ...MEMBERS, others: 404 },
    },
  },
});
