import { randomUUID } from 'node:crypto';
import { getDemoClub } from '../../dev/demo/clubCatalog';
import { addTestMember, createTestClub } from '../support/clubs';
import { defineScene, defineScreen } from './support/scenes';
import { scrollToText, tapButtons } from './support/steps';

const clubId = getDemoClub('Kaapi & Corners').id;
const path = `/club/${clubId}`;
const membersPath = `${path}?tab=members`;
const announcementsPath = `${path}/announcements`;
const outsiderClubId = getDemoClub('Monsoon Mile Tourers').id;
const outsiderPath = `/club/${outsiderClubId}`;

function typeSearch(query) {
  return ({ page }) => page.getByRole('textbox').fill(query);
}

function createNewClubScene(suffix = '') {
  return {
    login: 'emptyRider',
    path: async ({ api }) =>
      `/club/${(await createTestClub({ api }, { name: 'Sunday Throttle', privacy: 'approval' })).id}${suffix}`,
  };
}

defineScreen('clubs-list', { path: '/clubs' });
defineScene('clubs-list-newcomer', { login: 'emptyRider', path: '/clubs' });
defineScene('clubs-list-requested', {
  async path({ api }) {
    await api.joinClub({ clubId: outsiderClubId, answers: ['600 km'] });
    return '/clubs';
  },
  prepare: scrollToText('Monsoon Mile Tourers'),
});
defineScene('clubs-search', { path: '/clubs', prepare: typeSearch('ridres') });
defineScene('clubs-search-empty', { path: '/clubs', prepare: typeSearch('qqqqzz') });

const PATH_SUFFIXES = {
  detail: '',
  members: '?tab=members',
  about: '?tab=about',
  requests: '/requests',
  announcements: '/announcements',
  'audit-log': '/audit-log',
};
for (const [name, suffix] of Object.entries(PATH_SUFFIXES)) {
  defineScreen(`clubs-${name}`, { path: path + suffix });
  defineScene(`clubs-${name}-empty`, createNewClubScene(suffix));
}
defineScene('clubs-detail-as-member', { login: 'member', path });
defineScene('clubs-detail-scrolled', { path, prepare: scrollToText('Coffee country run') });
defineScene('clubs-detail-missing', { path: `/club/${randomUUID()}`, expectsHttpError: true });
defineScene('clubs-members-search-empty', { path: membersPath, prepare: typeSearch('qqqqzz') });
defineScene('clubs-milestones', { path: `${path}?tab=about`, prepare: scrollToText('10 members') });
defineScreen('clubs-banned', {
  async path({ api, server }) {
    const rider = await server.createTestUser({ name: 'Rakesh Verma' });
    await addTestMember({ api }, clubId, rider);
    await api.removeMember({ clubId, userId: rider.id, ban: true });
    return `${path}/banned`;
  },
});
defineScene('clubs-banned-empty', createNewClubScene('/banned'));
defineScreen('clubs-outsider', { path: outsiderPath }, ['long-content']);
defineScene('clubs-outsider-invited', { path: `${outsiderPath}?invitedTo=ride` });

/** What the admin does with the rider's request, for each status of a rider who is not a member. */
const ADMIN_DECISIONS = {
  pending: () => undefined,
  declined: (api, ids) =>
    api.declineMembers({
      clubId: ids.clubId,
      userIds: [ids.userId],
      reason: 'We’re full until March.',
    }),
  banned: (api, ids) => api.removeMember({ ...ids, ban: true }),
};
for (const [status, decideRequest] of Object.entries(ADMIN_DECISIONS)) {
  defineScene(`clubs-outsider-${status}`, {
    async path({ api, server }) {
      const admin = await server.createTestUser();
      const { id } = await createTestClub(admin, { name: 'Sunday Throttle', privacy: 'approval' });
      await api.joinClub({ clubId: id });
      const { items } = await admin.api.listClubMembers({ clubId: id, status: 'pending' });
      await decideRequest(admin.api, { clubId: id, userId: items[0].userId });
      return `/club/${id}`;
    },
  });
}

defineScene('clubs-requests-selected', {
  path: `${path}/requests`,
  async prepare({ page }) {
    for (const name of ['Sameer', 'Pooja']) await page.getByRole('checkbox', { name }).click();
  },
});

defineScreen('clubs-create', { path: '/club/new' }, ['offline']);
defineScene('clubs-create-invalid', { path: '/club/new', prepare: tapButtons('Create club') });
defineScreen('clubs-edit', { path: `${path}/edit` });
defineScene('clubs-edit-questions', {
  path: `${path}/edit`,
  prepare: scrollToText('For new riders'),
});
defineScene('clubs-edit-as-member', { login: 'member', path: `${path}/edit` });

/** Each sheet's path, and the buttons that open it. */
const SHEETS = {
  'join-form': [outsiderPath, 'Ask to join'],
  options: [path, 'Club options'],
  delete: [path, 'Club options', 'Delete club'],
  leave: [path, 'Club options', 'Leave club'],
  member: [membersPath, 'Kiran Shetty'],
  'member-remove': [membersPath, 'Kiran Shetty', 'Remove from club'],
  decline: [`${path}/requests`, 'Decline Sameer'],
  'announcement-options': [announcementsPath, 'Announcement options'],
};
for (const [name, [sheetPath, ...buttonNames]] of Object.entries(SHEETS)) {
  const scene = { path: sheetPath, prepare: tapButtons(...buttonNames) };
  defineScreen(`clubs-${name}`, scene, ['long-content']);
}
defineScene('clubs-join-form-invalid', {
  path: outsiderPath,
  prepare: tapButtons('Ask to join', 'Send request'),
});
defineScene('clubs-options-as-member', {
  login: 'member',
  path,
  prepare: tapButtons('Club options'),
});
defineScene('clubs-member-as-member', {
  login: 'member',
  path: membersPath,
  prepare: tapButtons('Kiran Shetty'),
});
defineScene('clubs-member-role-change', {
  async path({ api }) {
    const { items } = await api.listClubMembers({ clubId, status: 'pending' });
    await api.approveMembers({ clubId, userIds: items.map(({ userId }) => userId) });
    return membersPath;
  },
  async prepare({ page }) {
    await typeSearch('Aditya Rao')({ page });
    await tapButtons('Aditya Rao')({ page });
    await page.getByRole('dialog').getByRole('radio', { name: /^Lead/ }).click();
    await scrollToText('View profile')({ page });
  },
});
defineScene('clubs-announce', { path: announcementsPath, prepare: tapButtons('New announcement') });
defineScene('clubs-announce-long-content', {
  path: announcementsPath,
  state: 'long-content',
  async prepare({ api, page }) {
    const { pinnedAnnouncement } = await api.getClub({ clubId });
    await tapButtons('New announcement')({ page });
    await page.getByRole('textbox', { name: 'Message' }).fill(pinnedAnnouncement.text);
  },
});
defineScene('clubs-announcement-delete', {
  path: announcementsPath,
  prepare: tapButtons('Announcement options', 'Delete'),
});
defineScene('clubs-leave-alone', {
  ...createNewClubScene(),
  prepare: tapButtons('Club options', 'Leave club'),
});
defineScreen(
  'clubs-hand-over',
  {
    login: 'emptyRider',
    async path({ api, server }) {
      const { id } = await createTestClub({ api }, { name: 'Sunday Throttle' });
      for (const name of ['Bala Nair', 'Chitra Rao']) {
        await addTestMember({ api }, id, await server.createTestUser({ name }));
      }
      return `/club/${id}`;
    },
    prepare: tapButtons('Club options', 'Leave club'),
  },
  ['long-content'],
);
