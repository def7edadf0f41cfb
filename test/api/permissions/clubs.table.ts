import { createClubWithCallers, TEST_CLUB_INPUT } from '../../support/clubs';
import { createTestPhoto } from '../../support/images';
import { definePermissionTable } from './permissionTable';

const file = await createTestPhoto();

const ANY_RIDER = { others: 200 };
const ADMINS = { admin: 200, others: 403 };
const LEADS = { ...ADMINS, lead: 200 };
const MEMBERS = { ...LEADS, member: 200 };

function createClubRow(expected, getFields = () => ({})) {
  return {
    getInput: async ({ clubId, callers }) => ({ clubId, ...(await getFields(callers, clubId)) }),
    expected,
  };
}

async function postAnnouncement({ admin }, clubId) {
  const { id } = await admin.api.createAnnouncement({ clubId, text: 'Full gear on Sunday.' });
  return { announcementId: id, pinned: true };
}

export const clubTable = definePermissionTable({
  name: 'club',
  createScenario: createClubWithCallers,
  rows: {
    listClubs: { expected: ANY_RIDER },
    getClub: createClubRow(ANY_RIDER),
    listClubMilestones: createClubRow(ANY_RIDER),
    listClubMembers: createClubRow(MEMBERS),
    listAnnouncements: createClubRow(MEMBERS),
    exportClubMembers: createClubRow(ADMINS),
    listAuditEntries: createClubRow(ADMINS),
    getClubMember: createClubRow(ADMINS, ({ member }) => ({ userId: member.id })),
    updateClub: createClubRow(ADMINS, () => ({ name: 'Renamed' })),
    deleteClub: createClubRow(ADMINS),
    setClubEmblem: createClubRow(ADMINS, () => ({ file })),
    deleteClubEmblem: createClubRow(ADMINS),
    joinClub: createClubRow({ banned: 403, others: 200 }),
    leaveClub: createClubRow({ admin: 409, others: 200 }),
    updateOwnMembership: createClubRow({ ...MEMBERS, pending: 200 }, () => ({ muted: true })),
    approveMembers: createClubRow(ADMINS, ({ pending }) => ({ userIds: [pending.id] })),
    declineMembers: createClubRow(ADMINS, ({ pending }) => ({ userIds: [pending.id] })),
    changeMemberRole: createClubRow(ADMINS, ({ member }) => ({ userId: member.id, role: 'admin' })),
    removeMember: createClubRow(ADMINS, ({ member }) => ({ userId: member.id })),
    unbanMember: createClubRow(ADMINS, ({ banned }) => ({ userId: banned.id })),
    createAnnouncement: createClubRow(LEADS, () => ({ text: 'Tank up tonight.' })),
    updateAnnouncement: createClubRow(LEADS, postAnnouncement),
    deleteAnnouncement: createClubRow(ADMINS, postAnnouncement),
  },
});

export const clubRequestTable = definePermissionTable({
  name: 'club requests',
  createScenario: createClubWithCallers,
  rows: { listClubMembers: createClubRow(ADMINS, () => ({ status: 'pending' })) },
});

export const newClubTable = definePermissionTable({
  name: 'new club',
  createScenario: async (server) => ({ callers: { rider: await server.createTestUser() } }),
  rows: { createClub: { getInput: () => TEST_CLUB_INPUT, expected: ANY_RIDER } },
});
