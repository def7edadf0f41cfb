import { getDemoClub } from '../../dev/demo/clubCatalog';
import { createTestRide } from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

const UNKNOWN_CODE = 'A3A3A3A3';
const clubId = getDemoClub('Kaapi & Corners').id;
const clubPath = `/club/${clubId}`;

async function createRideInvite({ server }, { isCancelled = false } = {}) {
  const creator = await server.createTestUser({ name: 'Bala Nair' });
  const ride = await createTestRide(creator, { visibility: 'private' });
  const invite = await creator.api.getRideInvite({ rideId: ride.id });
  if (isCancelled) await creator.api.cancelRide({ rideId: ride.id });
  return invite;
}

function createLandingScene(getInvite) {
  let invite;
  return {
    // `path` runs before a long-content scene lengthens the stored texts.
    async path(context) {
      invite = await getInvite(context);
      return '/privacy';
    },
    prepare: ({ page }) => page.goto(invite.url),
  };
}

defineScreen('invites-sheet', {
  path: clubPath,
  prepare: tapButtons('Invite riders'),
  endpointName: 'getClubInvite',
});
defineScene('invites-reset', {
  path: clubPath,
  prepare: tapButtons('Invite riders', 'Reset invitation'),
});
defineScene('invites-join-by-code', { path: '/clubs', prepare: tapButtons('Join by code') });
defineScene('invites-join-by-code-invalid', {
  path: '/clubs',
  prepare: tapButtons('Join by code', 'Continue'),
});

defineScreen('invites-ride', {
  path: async (context) => `/invite/${(await createRideInvite(context)).code}`,
});
defineScene('invites-ride-cancelled', {
  path: async (context) =>
    `/invite/${(await createRideInvite(context, { isCancelled: true })).code}`,
});
defineScene('invites-expired', { path: `/invite/${UNKNOWN_CODE}`, expectsHttpError: true });

defineScreen(
  'invites-page-club',
  createLandingScene(({ api }) => api.getClubInvite({ clubId })),
  ['long-content'],
);
defineScreen('invites-page-ride', createLandingScene(createRideInvite), ['long-content']);
defineScene('invites-page-expired', {
  ...createLandingScene(async ({ api }) => {
    const { url, code } = await api.getClubInvite({ clubId });
    return { url: url.replace(code, UNKNOWN_CODE) };
  }),
  expectsHttpError: true,
});
