import { getDemoClub } from '../../dev/demo/clubCatalog';
import { addTestMember, createTestClub } from '../support/clubs';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

const clubId = getDemoClub('Kaapi & Corners').id;
const path = `/club/${clubId}`;
const membersPath = `${path}?tab=members`;
const announcementsPath = `${path}/announcements`;
const outsiderPath = `/club/${getDemoClub('Monsoon Mile Tourers').id}`;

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
defineScene('clubs-requests-selected', {
  path: `${path}/requests`,
  async prepare({ page }) {
    for (const name of ['Sameer', 'Pooja']) await page.getByRole('checkbox', { name }).click();
  },
});

defineScreen('clubs-create', { path: '/club/new' }, ['offline']);
defineScene('clubs-create-invalid', { path: '/club/new', prepare: tapButtons('Create club') });
defineScreen('clubs-edit', { path: `${path}/edit` });

/** Each sheet's path, and the buttons that open it. */
const SHEETS = {
  'join-form': [outsiderPath, 'Ask to join'],
  options: [path, 'Club options'],
  delete: [path, 'Club options', 'Delete club'],
  leave: [path, 'Club options', 'Leave club'],
  member: [membersPath, 'Kiran Shetty'],
  'member-remove': [membersPath, 'Kiran Shetty', 'Remove from club'],
  decline: [`${path}/requests`, 'Decline Sameer'],
  announce: [announcementsPath, 'New announcement'],
  'announcement-options': [announcementsPath, 'Announcement options'],
};
for (const [name, [sheetPath, ...buttonNames]] of Object.entries(SHEETS)) {
  const scene = { path: sheetPath, prepare: tapButtons(...buttonNames) };
  defineScreen(`clubs-${name}`, scene, ['long-content']);
}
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
