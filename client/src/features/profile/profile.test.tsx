import { calculateRiderStats } from '@ghatline/domain/tracking/stats';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { GarageScreen } from './screens/GarageScreen';
import { ProfileScreen } from './screens/ProfileScreen';

const bike = {
  id: 'bike-1',
  make: 'TVS',
  model: 'Ronin',
  year: 2023,
  regNumber: null,
  photoUrl: '/photos/1',
};
const listBikes = async () => ({ items: [bike], nextCursor: null });

test('the profile shows totals, months, bikes and the progress of each achievement', async () => {
  const startedAt = '2027-01-02T01:00:00.000Z';
  const achievements = [{ code: 'first_ride', earnedAt: startedAt }];
  renderScreen(<ProfileScreen />, {
    apiClient: {
      getStats: async () =>
        calculateRiderStats([{ startedAt, distanceKm: 64 }], achievements, startedAt),
      listBikes,
      listClubs: async () => ({
        items: ['active', 'pending'].map((status) => ({ membership: { status } })),
      }),
    },
  });
  for (const text of [
    'Ronin',
    'Bengaluru · 1 club',
    '1 of 5',
    '64 of 100',
    '64 of 1,000',
    '1 of 10',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Jan 2027: 64 km')).toBeOnTheScreen();
});

test('editing a bike normalises its registration number and removes its photo', async () => {
  const updateBike = jest.fn(async () => bike);
  const deleteBikePhoto = jest.fn(async () => bike);
  renderScreen(<GarageScreen />, { apiClient: { listBikes, updateBike, deleteBikePhoto } });
  fireEvent.press(await screen.findByText('Ronin'));
  fireEvent.changeText(await screen.findByLabelText(/Registration number/), 'ka01ab1234');
  pressButton('Remove photo');
  pressButton('Save bike');

  expect(await screen.findByText('Bike saved')).toBeOnTheScreen();
  expect(updateBike).toHaveBeenCalledWith(expect.objectContaining({ regNumber: 'KA 01 AB 1234' }));
  expect(deleteBikePhoto).toHaveBeenCalledWith({ bikeId: bike.id });
});
