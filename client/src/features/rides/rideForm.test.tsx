import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { NetworkError } from '../../api/NetworkError';
import { CreateRideScreen } from './screens/CreateRideScreen';

jest.mock('../../platform/generateUuid', () => ({
  generateUuid: jest.requireActual('node:crypto').randomUUID,
}));

const waypoints = [
  { lat: 12.97, lng: 77.59, label: 'Bengaluru' },
  { lat: 12.3, lng: 76.64, label: 'Mysuru' },
];

test('a draft survives leaving the form and a failed save, and the retry repeats its id', async () => {
  const createRide = jest
    .fn()
    .mockRejectedValueOnce(new NetworkError('connection reset'))
    .mockImplementation(async (input) => ({ ...input, id: 'created', capacity: 100 }));
  const { getPathname } = renderScreen(null, {
    routes: { 'ride/new': CreateRideScreen, 'ride/[id]': () => null },
    ports: { locationProvider: { getLastKnownPosition: async () => waypoints[0] } },
    apiClient: {
      createRide,
      listClubs: async () => ({ items: [] }),
      searchPlaces: async ({ q }) => ({
        items: waypoints
          .filter(({ label }) => label === q)
          .map((place) => ({ ...place, kind: 'city', description: 'Karnataka' })),
      }),
      calculateRoute: async () => ({
        plannedKm: 136.2,
        isApproximate: true,
        durationMinutes: 170,
        routePolyline: '',
        legs: [],
      }),
    },
  });

  act(() => router.push('/ride/new'));
  pressButton('Choose the start');
  for (const { label } of waypoints) {
    fireEvent.changeText(screen.getByLabelText('Search for a place'), label);
    fireEvent.press(await screen.findByText(label));
  }
  expect(await screen.findByText('about 135 km · 3 h')).toBeOnTheScreen();

  pressButton('Close');
  act(() => router.push('/ride/new'));
  pressButton('Save ride');
  expect(await screen.findByText(/Can’t reach Ghatline/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'Save ride', disabled: false }));
  await waitFor(() => expect(getPathname()).toBe('/ride/created'));

  const [[firstInput], [secondInput]] = createRide.mock.calls;
  expect(firstInput).toMatchObject({ id: expect.any(String), title: 'Ride to Mysuru', waypoints });
  expect(secondInput).toEqual(firstInput);

  act(() => router.push('/ride/new'));
  expect(await screen.findByRole('button', { name: 'Choose the start' })).toBeOnTheScreen();
});
