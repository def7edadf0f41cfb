import { addMilliseconds, DAY_MS } from '@ghatline/domain/common/time';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { DealsScreen } from './screens/DealsScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

function createDeal(code, dayCount) {
  const expiresAt = addMilliseconds(Date.now(), dayCount * DAY_MS).toISOString();
  return { id: code, partner: 'Tiffin Room', category: 'food', text: '20% off', code, expiresAt };
}

test('the rider’s city is the default, an expired deal is hidden, and a code is copied', async () => {
  const items = [createDeal('EXPIRED', -1), createDeal('TIFFIN20', 3)];
  const listDeals = jest.fn().mockResolvedValue({ items, nextCursor: null });
  const locationProvider = {
    getLastKnownPosition: () => Promise.resolve({ lat: 12.97, lng: 77.59 }),
  };
  renderScreen(<DealsScreen />, { apiClient: { listDeals }, ports: { locationProvider } });

  await screen.findByText('TIFFIN20');
  pressButton('Copy code TIFFIN20');
  await screen.findByText('Code copied');
  expect(setStringAsync).toHaveBeenCalledWith('TIFFIN20');
  expect(screen.queryByText('EXPIRED')).toBeNull();
  expect(listDeals).toHaveBeenCalledWith(expect.objectContaining({ city: 'Bengaluru' }));
});
