import { addTestMember, createClubWithCallers } from '../../support/clubs';
import { createRideInput, createTestRide, joinTestRide } from '../../support/rides';
import { definePermissionTable } from './permissionTable';

const clubsByServer = new WeakMap();

/** No ride endpoint changes a membership, so every scenario shares one club. */
async function getSharedClub(server) {
  if (!clubsByServer.has(server)) {
    const { clubId, callers } = await createClubWithCallers(server);
    for (const kind of ['creator', 'rideLead', 'sweep', 'participant']) {
      const role = kind === 'creator' ? 'lead' : 'member';
      callers[kind] = await addTestMember(
        callers.admin,
        clubId,
        await server.createTestUser(),
        role,
      );
    }
    const target = await addTestMember(callers.admin, clubId, await server.createTestUser());
    clubsByServer.set(server, { clubId, callers, target });
  }
  return clubsByServer.get(server);
}

async function createRideScenario(server, visibility) {
  const { clubId, callers, target } = await getSharedClub(server);
  const { creator, rideLead, sweep, participant } = callers;
  const ride = await createTestRide(creator, { clubId, visibility: 'club' });
  const rideId = ride.id;
  await joinTestRide(ride, [rideLead, sweep, participant, target]);
  await creator.api.setParticipantRole({ rideId, userId: rideLead.id, role: 'lead' });
  await creator.api.setParticipantRole({ rideId, userId: sweep.id, role: 'sweep' });
  if (visibility !== 'club') await creator.api.updateRide({ rideId, visibility });
  return { clubId, rideId, callers, userId: target.id };
}

function mapStatus(status, ...callerKinds) {
  return Object.fromEntries(callerKinds.map((kind) => [kind, status]));
}

const PARTICIPANTS = ['creator', 'rideLead', 'sweep', 'participant'];
const HIDDEN = mapStatus(404, 'pending', 'removed', 'banned', 'outsider');
const MEMBERS_ONLY = { ...HIDDEN, others: 200 };
const CREATOR_ONLY = { ...HIDDEN, creator: 200, others: 403 };
const MANAGERS_ONLY = { ...CREATOR_ONLY, ...mapStatus(200, 'rideLead', 'lead', 'admin') };
const PARTICIPANTS_ONLY = { ...mapStatus(200, ...PARTICIPANTS), others: 404 };

function createRow(expected, getFields = (_scenario) => ({})) {
  return {
    getInput: (scenario) => ({ rideId: scenario.rideId, ...getFields(scenario) }),
    expected,
  };
}

function createReadRows(expected) {
  const row = createRow(expected);
  return { getRide: row, getRideRoute: row, exportRideGpx: row, exportRideCalendar: row };
}

const getTarget = ({ userId }) => ({ userId });
const getTargets = ({ userId }) => ({ userIds: [userId] });

export const clubRideTable = definePermissionTable({
  name: 'club ride',
  createScenario: (server) => createRideScenario(server, 'club'),
  rows: {
    ...createReadRows(MEMBERS_ONLY),
    listRides: { expected: { others: 200 } },
    listRideRequests: createRow(MANAGERS_ONLY),
    createRide: {
      getInput: ({ clubId }) => createRideInput({ clubId }),
      expected: { ...mapStatus(200, 'admin', 'lead', 'creator'), others: 403 },
    },
    updateRide: createRow(MANAGERS_ONLY, () => ({ title: 'Renamed' })),
    startRide: createRow(MANAGERS_ONLY),
    endRide: {
      async getInput({ rideId, callers }) {
        await callers.creator.api.startRide({ rideId });
        return { rideId };
      },
      expected: MANAGERS_ONLY,
    },
    cancelRide: createRow(CREATOR_ONLY),
    handOverRide: createRow(CREATOR_ONLY, getTarget),
    takeOverRide: createRow({ ...HIDDEN, admin: 200, others: 403 }),
    joinRide: createRow(MEMBERS_ONLY),
    leaveRide: createRow({ ...MEMBERS_ONLY, creator: 409 }),
    updateParticipation: createRow({ ...PARTICIPANTS_ONLY, ...HIDDEN, others: 403 }),
    approveParticipants: createRow(MANAGERS_ONLY, getTargets),
    declineParticipants: createRow(MANAGERS_ONLY, getTargets),
    setParticipantRole: createRow(MANAGERS_ONLY, ({ userId }) => ({ userId, role: 'sweep' })),
    removeParticipant: createRow(MANAGERS_ONLY, getTarget),
    setCheckIn: createRow({ ...MANAGERS_ONLY, sweep: 200 }, getTarget),
  },
});

export const privateRideTable = definePermissionTable({
  name: 'private ride',
  createScenario: (server) => createRideScenario(server, 'private'),
  rows: {
    ...createReadRows(PARTICIPANTS_ONLY),
    joinRide: createRow(PARTICIPANTS_ONLY),
    updateRide: createRow({ ...PARTICIPANTS_ONLY, sweep: 403, participant: 403 }),
    takeOverRide: createRow({ ...mapStatus(403, ...PARTICIPANTS), others: 404 }),
  },
});

export const publicRideTable = definePermissionTable({
  name: 'public ride',
  createScenario: (server) => createRideScenario(server, 'public'),
  rows: {
    ...createReadRows({ others: 200 }),
    joinRide: createRow({ banned: 403, others: 200 }),
    updateRide: createRow({
      ...mapStatus(200, 'creator', 'rideLead', 'lead', 'admin'),
      others: 403,
    }),
  },
});
