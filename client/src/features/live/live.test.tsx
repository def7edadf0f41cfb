import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { Linking } from 'react-native';
import { createFakeRealtimeChannel } from '../../../test/fakeRealtimeChannel';
import { nativeMapHandle } from '../../../test/nativeMapsMock';
import { findAndPressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createFix, createRoute, toCoordinate } from '../../../test/testRoutes';
import { NetworkError } from '../../api/NetworkError';
import { startGuidanceService } from '../guidance/guidanceService';
import { useSavedGuidanceStore } from '../guidance/guidanceStore';
import { useLocationStore } from '../tracking/location/locationService';
import { clearRidePositions, updateLiveStore } from '../tracking/positions/liveStore';
import { useTrackerStore } from '../tracking/tracker/trackerStore';
import { LiveRideScreen } from './screens/LiveRideScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: () => Promise.resolve(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: () => Promise.resolve() }));

const ROUNDABOUT = {
  maneuver: 'roundabout',
  instruction: 'At the roundabout, take the 3rd exit',
  roundaboutExit: 3,
};
// prettier-ignore
const CORNERS = [[0, 0], [0, 2, ROUNDABOUT], [1, 2]];
const ROUTE = createRoute([CORNERS]);
const RIDE = {
  ...ROUTE,
  id: 'ride',
  title: 'Coffee run',
  state: 'active',
  startedAt: new Date().toISOString(),
  joinedCount: 3,
  waypoints: [CORNERS[0], CORNERS[2]].map(toCoordinate),
  viewer: { userId: 'Meera', status: 'joined', role: 'lead' },
  participants: ['Meera', 'Farhan', 'Divya'].map((name, participantNumber) => ({
    userId: name,
    name,
    participantNumber,
    status: 'joined',
    role: participantNumber === 0 ? 'lead' : 'rider',
  })),
};

const calculateRoute = jest.fn();
startGuidanceService({ calculateRoute });

beforeEach(() => {
  for (const store of [useTrackerStore, useLocationStore, useSavedGuidanceStore]) {
    store.setState(store.getInitialState());
  }
  clearRidePositions(RIDE.id);
  speak.mockClear();
});

async function renderLiveRide(permission = 'granted') {
  const status = { state: 'active', sharing: true, hasFinished: false, distanceKm: 0 };
  renderScreen(<LiveRideScreen />, {
    apiClient: {
      getRide: async () => RIDE,
      getRideRoute: async () => ROUTE,
      beginTracking: async () => status,
      getTrackingStatus: async () => status,
    },
    ports: {
      realtimeChannel: createFakeRealtimeChannel(),
      locationProvider: { getPermission: async () => permission },
    },
  });
  const layout = { width: 390, height: 660 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function deliverFix(point, overrides) {
  await act(async () => useLocationStore.setState({ position: createFix(point, overrides) }));
}

function receivePing(participantNumber, northKm) {
  const { lat, lng } = toCoordinate([0, northKm]);
  const positions = [[participantNumber, lat, lng, 40, 0, 0]];
  act(() => updateLiveStore({ type: 'ping', rideId: RIDE.id, positions }));
}

function listSpokenTexts() {
  return speak.mock.calls.map(([text]) => text);
}

test('the screen stays awake, follows the rider, and speaks turns until muted', async () => {
  await renderLiveRide();
  await deliverFix([0, 1.75], { heading: 10 });
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(screen.getByLabelText('In 250 m, at the roundabout, take the 3rd exit')).toBeOnTheScreen();
  expect(nativeMapHandle.animateCamera.mock.lastCall[0].heading).toBe(10);

  fireEvent.press(screen.getByLabelText('Mute directions'));
  await deliverFix([0, 1.98]);
  expect(listSpokenTexts()).toEqual(['In 250 metres, at the roundabout, take the 3rd exit']);
});

test('with no screen, guidance points to the route, then gives roads once there is a signal', async () => {
  await renderLiveRide();
  screen.unmount();
  calculateRoute.mockRejectedValue(new NetworkError('calculateRoute'));
  for (let count = 0; count < 5; count++) await deliverFix([0.3, 1]);
  expect(listSpokenTexts().at(-1)).toBe('Off route. The route is 300 metres to your left');
  expect(calculateRoute).toHaveBeenCalledTimes(1);

  // prettier-ignore
  const corners = [[0.3, 1], [0.3, 1.2, { maneuver: 'left', instruction: 'Turn left' }], [0, 1.2]];
  calculateRoute.mockResolvedValue(createRoute([corners]));
  for (const timestampMs of [15_000, 16_000]) await deliverFix([0.3, 1], { timestampMs });
  expect(listSpokenTexts().at(-1)).toBe('In 200 metres, turn left');
});

test('a ping moves one marker, and renders no other', async () => {
  await renderLiveRide();
  receivePing(1, 0.5);
  receivePing(2, 1.5);
  for (const durationMs of [1000, 1000]) await act(() => jest.advanceTimersByTimeAsync(durationMs));
  const getMarkerProps = (name) => screen.getByLabelText(`${name}, Seen now`).props;
  const [farhanProps, divyaProps] = ['Farhan', 'Divya'].map(getMarkerProps);

  receivePing(1, 0.6);
  expect(getMarkerProps('Farhan').coordinate).not.toEqual(farhanProps.coordinate);
  expect(getMarkerProps('Farhan').tracksViewChanges).toBe(false);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(getMarkerProps('Divya').coordinate).toBe(divyaProps.coordinate);
});

test('an approximate position and a lost GPS signal are pointed out until a good fix', async () => {
  await renderLiveRide();
  await deliverFix([0, 1], { accuracyM: 2000 });
  expect(screen.getByText(/precise location/)).toBeOnTheScreen();
  await deliverFix([0, 1]);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText(/No GPS signal/)).toBeOnTheScreen();
  await deliverFix([0, 1.1]);
  expect(screen.queryByText(/GPS/)).toBeNull();
});

test('SOS is offered while the ride has not loaded', async () => {
  renderScreen(<LiveRideScreen />, {
    apiClient: { getRide: () => new Promise(() => undefined) },
    ports: { realtimeChannel: createFakeRealtimeChannel() },
  });
  expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
});

test('a denied permission leads to the phone’s settings, and nothing is tracked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderLiveRide('denied');
  await findAndPressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(useTrackerStore.getState().trackedRide).toBeNull();
});
