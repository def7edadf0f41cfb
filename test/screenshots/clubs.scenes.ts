import { getDemoClub } from '../../dev/demo/clubCatalog';
import { addTestMember, createTestClub } from '../support/clubs';
import { createTestRide } from '../support/rides';
import { defineScene, defineStateScenes } from './support/scenes';

const clubId = getDemoClub('Kaapi & Corners').id;
const path = `/club/${clubId}`;
const outsiderPath = `/club/${getDemoClub('Monsoon Mile Tourers').id}`;

function tapButtons(...names) {
  return async ({ page }) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

const MAIN_SCENES = {
  'clubs-list': { path: '/clubs' },
  'clubs-detail': { path },
  'clubs-members': { path: `${path}?tab=members` },
  'clubs-about': { path: `${path}?tab=about` },
  'clubs-requests': { path: `${path}/requests` },
  'clubs-announcements': { path: `${path}/announcements` },
  'clubs-audit-log': { path: `${path}/audit-log` },
  'clubs-banned': { path: `${path}/banned` },
  'clubs-edit': { path: `${path}/edit` },
};

for (const [name, scene] of Object.entries(MAIN_SCENES)) {
  defineScene(name, scene);
  defineStateScenes(name, scene);
}

defineScene('clubs-list-newcomer', { login: 'emptyRider', path: '/clubs' });
defineScene('clubs-search', {
  path: '/clubs',
  prepare: ({ page }) => page.getByRole('textbox').fill('ridres'),
});
defineScene('clubs-join-by-code', { path: '/clubs', prepare: tapButtons('Join by code') });
defineScene('clubs-create', { path: '/club/new' });
defineScene('clubs-outsider', { path: outsiderPath });
defineScene('clubs-join-form', { path: outsiderPath, prepare: tapButtons('Ask to join') });
defineScene('clubs-invite', { path, prepare: tapButtons('Invite riders') });
defineScene('clubs-options', { path, prepare: tapButtons('Club options') });
defineScene('clubs-delete', { path, prepare: tapButtons('Club options', 'Delete club') });
defineScene('clubs-member', { path: `${path}?tab=members`, prepare: tapButtons('Kiran Shetty') });
defineScene('clubs-member-remove', {
  path: `${path}?tab=members`,
  prepare: tapButtons('Kiran Shetty', 'Remove from club'),
});
defineScene('clubs-decline', { path: `${path}/requests`, prepare: tapButtons('Decline Sameer') });
defineScene('clubs-requests-selected', {
  path: `${path}/requests`,
  async prepare({ page }) {
    for (const name of ['Sameer', 'Pooja']) await page.getByRole('checkbox', { name }).click();
  },
});
defineScene('clubs-announce', {
  path: `${path}/announcements`,
  prepare: tapButtons('New announcement'),
});

async function createClubWithLongContent({ server, api }) {
  const club = await createTestClub(
    { api },
    {
      name: 'Thiruvananthapuram Long-Distance Motorcycle Touring Society',
      city: 'Thiruvananthapuram',
      lat: 8.52,
      lng: 76.94,
    },
  );
  const name = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Krishnamoorthy';
  await addTestMember({ api }, club.id, await server.createTestUser({ name }), 'lead');
  return `/club/${club.id}`;
}

defineScene('clubs-long-content', { login: 'emptyRider', path: createClubWithLongContent });
defineScene('clubs-hand-over', {
  login: 'emptyRider',
  path: createClubWithLongContent,
  prepare: tapButtons('Club options', 'Leave club'),
});

defineScene('invites-expired', { path: '/invite/A3A3A3A3' });
defineScene('invites-private-ride', {
  async path({ server }) {
    const creator = await server.createTestUser();
    const ride = await createTestRide(creator, { visibility: 'private' });
    return `/invite/${(await creator.api.getRideInvite({ rideId: ride.id })).code}`;
  },
});
defineScene('invites-landing-page', {
  path,
  prepare: async ({ page, api }) => page.goto((await api.getClubInvite({ clubId })).url),
});
