import { addMilliseconds, HOUR_MS } from '@ghatline/domain/common/time';
import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { findAndPressButton, pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { StartRideButton } from './components/StartRideButton';
import { RouteStops } from './detail/RouteStops';

function createRide(hoursUntilStart) {
  return {
    id: 'ride',
    state: 'planned',
    visibility: 'public',
    startAt: addMilliseconds(Date.now(), hoursUntilStart * HOUR_MS).toISOString(),
    durationMinutes: 180,
    waypoints: [
      { label: 'Cubbon Park (east gate)', lat: 12.9763, lng: 77.5929 },
      { label: 'Mysuru', lat: 12.2958, lng: 76.6394 },
    ],
    viewer: { userId: 'meera' },
    participants: [{ userId: 'meera', name: 'Meera Hegde', role: 'lead', status: 'joined' }],
  };
}

function renderStartButton(ride, permission) {
  const startRide = jest.fn();
  const readPermission = () => Promise.resolve(permission);
  const locationProvider = { getPermission: readPermission, requestPermission: readPermission };
  renderScreen(<StartRideButton ride={ride} />, {
    apiClient: { startRide },
    ports: { locationProvider },
  });
  return startRide;
}

test('Start becomes available by itself when its window opens', async () => {
  renderStartButton(createRide(2.02), 'granted');
  expect(screen.getByRole('button', { name: /^Start opens/ })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(0.04 * HOUR_MS));
  expect(screen.getByRole('button', { name: 'Start ride' })).toBeEnabled();
});

test('with location denied, Start leads to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const startRide = renderStartButton(createRide(1), 'denied');
  pressButton('Start ride');
  await findAndPressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(startRide).not.toHaveBeenCalled();
});

test('a stop opens in the platform’s maps app', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderScreen(<RouteStops ride={createRide(1)} />);
  pressButton(/^Open Cubbon Park/);
  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'android'
      ? 'geo:12.9763,77.5929?q=12.9763,77.5929(Cubbon%20Park%20east%20gate)'
      : 'https://maps.apple.com/?ll=12.9763,77.5929&q=Cubbon%20Park%20east%20gate',
  );
});
