import { addTestMember, createClubWithCallers, createTestClub } from '../../support/clubs';
import { createTestRiders } from '../../support/rides';
import { addTestContacts, markRoadsideEligible, SOS_POSITION } from '../../support/sos';
import { generateTestPhone } from '../../support/testInstance';
import { definePermissionTable } from './permissionTable';

export const contactTable = definePermissionTable({
  name: 'emergency contacts',
  async createScenario(server) {
    const [owner, outsider] = await createTestRiders(server, 2);
    const [{ id: contactId }] = await addTestContacts(owner);
    return { contactId, callers: { owner, outsider } };
  },
  rows: {
    listEmergencyContacts: { expected: { others: 200 } },
    getSosAudience: { expected: { others: 200 } },
    listSosAlerts: { expected: { others: 200 } },
    sendSosAlert: { expected: { others: 200 } },
    addEmergencyContact: {
      getInput: () => ({ name: 'Asha', phone: generateTestPhone() }),
      expected: { others: 200 },
    },
    updateEmergencyContact: {
      getInput: ({ contactId }) => ({ contactId, name: 'Amma' }),
      expected: { owner: 200, others: 404 },
    },
    deleteEmergencyContact: {
      getInput: ({ contactId }) => ({ contactId }),
      expected: { owner: 200, others: 404 },
    },
  },
});

const getInput = ({ alertId }) => ({ alertId });
const senderOnly = { sender: 200, groupMember: 403, others: 404 };
const groupOnly = { sender: 403, groupMember: 200, others: 404 };

export const alertTable = definePermissionTable({
  name: 'SOS alert',
  async createScenario(server) {
    const [sender, groupMember, laterMember] = await createTestRiders(server, 3);
    const club = await createTestClub(sender);
    await addTestMember(sender, club.id, groupMember);
    const { id: alertId } = await sender.api.sendSosAlert({});
    await addTestMember(sender, club.id, laterMember);
    const { linkToken } = await server.dependencies.database.sos.findAlert(alertId);
    return { alertId, linkToken, callers: { laterMember, groupMember, sender } };
  },
  rows: {
    getSosPage: { getInput: ({ linkToken }) => ({ t: linkToken }), expected: { others: 200 } },
    getSosAlert: { getInput, expected: { laterMember: 404, others: 200 } },
    updateSosLocation: {
      getInput: ({ alertId }) => ({ alertId, ...SOS_POSITION }),
      expected: senderOnly,
    },
    resolveSosAlert: { getInput, expected: senderOnly },
    cancelSosAlert: { getInput, expected: senderOnly },
    confirmSosAlert: { getInput, expected: groupOnly },
    respondToSosAlert: { getInput, expected: groupOnly },
  },
});

const activeMembers = { admin: 200, lead: 200, member: 200, others: 403 };

export const roadsideTable = definePermissionTable({
  name: 'roadside assistance',
  async createScenario(server) {
    const scenario = await createClubWithCallers(server);
    await markRoadsideEligible(server, scenario.clubId);
    return scenario;
  },
  rows: {
    listRoadsideRequests: { getInput: ({ clubId }) => ({ clubId }), expected: activeMembers },
    createRoadsideRequest: {
      getInput: ({ clubId }) => ({ clubId, ...SOS_POSITION, issue: 'puncture' }),
      expected: activeMembers,
    },
  },
});
