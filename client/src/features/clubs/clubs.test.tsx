import { ApiError } from '@ghatline/domain/contract/errors';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Redirect } from 'expo-router';
import { Share } from 'react-native';
import { findAndPressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { buildDiscoveryRows } from './core/clubLists';
import { PendingRequestsBanner } from './home/PendingRequestsBanner';
import { ClubRequestsScreen } from './screens/ClubRequestsScreen';
import { ClubScreen } from './screens/ClubScreen';

const club = {
  id: 'club-1',
  name: 'Kaapi & Corners',
  city: 'Bengaluru',
  privacy: 'approval',
  memberCount: 86,
  pendingCount: 0,
  completedRideCount: 42,
  totalKm: 8640,
  pinnedAnnouncement: null,
  membership: { role: 'member', status: 'active' },
};
const requests = ['Aditya', 'Pooja'].map((name) => ({
  userId: name,
  name,
  city: 'Pune',
  bikes: [],
  requestedAt: null,
}));

function renderRequests(approveMembers) {
  renderScreen(<ClubRequestsScreen />, {
    apiClient: {
      getClub: async () => club,
      listClubMembers: async () => ({ items: requests, nextCursor: null }),
      approveMembers,
    },
  });
}

test('a member shares the invitation through the phone’s share sheet, and cannot reset it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const invite = { code: 'K7MQX4HT', url: 'https://ghatline.test/i/K7MQX4HT' };
  renderScreen(<Redirect href={`/club/${club.id}`} />, {
    routes: { 'club/[id]': ClubScreen },
    apiClient: {
      getClub: async () => club,
      listRides: async () => ({ items: [], nextCursor: null }),
      getClubInvite: async () => invite,
    },
  });
  expect(await screen.findByText('8,640 km')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create ride' })).toBeNull();

  await findAndPressButton('Invite riders');
  expect(await screen.findByText('K7MQ X4HT')).toBeOnTheScreen();
  await findAndPressButton('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(invite.url) });
  expect(screen.queryByText('Reset invitation')).toBeNull();
});

test('an admin is told which request of a selection another admin decided first', async () => {
  renderRequests(async () => ({
    decidedUserIds: ['Aditya'],
    skipped: [{ userId: 'Pooja', explanation: 'Vikram already declined Pooja.' }],
  }));
  await findAndPressButton('Select all');
  await findAndPressButton('Approve 2');
  expect(
    await screen.findByText('Aditya approved. Vikram already declined Pooja.'),
  ).toBeOnTheScreen();
});

test('an admin is told who decided a single request first', async () => {
  const fields = { userIds: 'Vikram already approved Aditya.' };
  renderRequests(() => Promise.reject(new ApiError('REQUEST_ALREADY_DECIDED', '', { fields })));
  await findAndPressButton('Approve Aditya');
  expect(await screen.findByText(fields.userIds)).toBeOnTheScreen();
});

test('own clubs are loaded beyond their first page', async () => {
  const listClubs = async ({ cursor = '0' }) => ({
    items: [{ ...club, id: cursor, name: `Club ${cursor}`, pendingCount: 1 }],
    nextCursor: cursor === '2' ? null : String(Number(cursor) + 1),
  });
  renderScreen(<PendingRequestsBanner />, { apiClient: { listClubs } });
  expect(await screen.findByText('Club 2')).toBeOnTheScreen();
});

test('a distant club is never listed as nearby', () => {
  const listTitles = (distances) =>
    buildDiscoveryRows(distances.map((distanceKm) => ({ distanceKm, membership: null }))).map(
      ({ sectionTitle }) => sectionTitle,
    );
  expect(listTitles([2, 150, 735])).toEqual(['Nearby', undefined, 'Over 150 km away']);
  expect(listTitles([735])).toEqual(['Over 150 km away']);
  expect(listTitles([null])).toEqual(['All clubs']);
});
