import { ApiError } from '@ghatline/domain/contract/errors';
import { afterEach, expect, jest, test } from '@jest/globals';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { sendSMSAsync } from 'expo-sms';
import { AccessibilityInfo, AppState } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { smsComposer } from '../../adapters/smsComposer';
import { NetworkError } from '../../api/NetworkError';
import { startLocationService, useLocationStore } from '../tracking/location/locationService';
import { SosHost } from './components/SosHost';
import { useCountdownStore } from './countdown/countdownStore';
import { IncomingAlertScreen } from './screens/IncomingAlertScreen';
import { SosScreen } from './screens/SosScreen';
import { createSosConsumer } from './sending/sosConsumer';
import { useSosStore } from './sending/sosStore';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })) }));
jest.mock('../../platform/generateUuid', () => ({ generateUuid: () => 'alert' }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const CONTACT = { name: 'Lakshmi Hegde', phone: '+919845023456' };
const NO_FIX = { lat: null, lng: null, fixAt: null };
const ALERT = {
  id: 'alert',
  state: 'active',
  expiresAt: '2099-01-01T00:00:00Z',
  responders: [],
  ...NO_FIX,
};

const messageListeners = new Set();
const notifier = { showNotification: jest.fn() };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const failWithoutNetwork = () => Promise.reject(new NetworkError('request'));
const fireButtonEvent = (eventName) =>
  fireEvent(
    screen.getByLabelText('Hold to send SOS', { includeHiddenElements: true }),
    eventName,
    {},
  );

async function renderSosScreen(handlers = {}, lastKnownFix = null) {
  const apiClient = {
    getSosAudience: async () => ({
      group: { names: [], riderCount: 0 },
      contacts: [CONTACT],
      leads: [],
    }),
    getSosAlert: async () => ALERT,
    confirmSosAlert: async () => ({}),
    updateSosLocation: async () => ALERT,
    sendSosAlert: jest.fn(async () => ALERT),
    ...handlers,
  };
  const locationProvider = {
    getPermission: async () => 'granted',
    getLastKnownPosition: async () => lastKnownFix,
    getCurrentPosition: () => new Promise(() => undefined),
  };
  const realtimeChannel = {
    subscribeToMessages(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
  };
  renderScreen(
    <>
      <SosScreen />
      <SosHost />
    </>,
    {
      apiClient,
      ports: { locationProvider, notifier, realtimeChannel, smsComposer },
      routes: { 'sos/index': SosScreen, 'sos/[id]': IncomingAlertScreen, rides: () => null },
    },
  );
  await advanceTime(10);
  return apiClient;
}

async function holdButton(durationMs) {
  fireButtonEvent('pressIn');
  await advanceTime(durationMs);
}

afterEach(async () => {
  await act(async () => {
    onlineManager.setOnline(true);
    useSosStore.setState(useSosStore.getInitialState());
    useLocationStore.setState(useLocationStore.getInitialState());
  });
  jest.clearAllMocks();
});

test('letting go in the last second sends nothing, after one haptic pulse a second', async () => {
  const { sendSosAlert } = await renderSosScreen();
  await holdButton(4900);
  fireButtonEvent('pressOut');
  await advanceTime(10_000);
  expect(impactAsync).toHaveBeenCalledTimes(5);
  expect(sendSosAlert).not.toHaveBeenCalled();
});

test('with a screen reader, one activation sends the alert, also without any fix', async () => {
  const { sendSosAlert } = await renderSosScreen();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
  fireButtonEvent('press');
  await advanceTime(11_000);
  expect(sendSosAlert.mock.calls).toEqual([[{ id: 'alert' }]]);
  expect(screen.getByText('Location unknown')).toBeOnTheScreen();
  expect(sendSMSAsync).not.toHaveBeenCalled();
});

test('a phone that wrongly reports offline opens the composer at once, and still reaches the server', async () => {
  await renderSosScreen({}, { lat: 12.9716, lng: 77.5946, timestampMs: Date.now() - 12 * 60_000 });
  act(() => onlineManager.setOnline(false));
  await holdButton(5010);
  expect(sendSMSAsync).toHaveBeenCalledWith(
    [CONTACT.phone],
    expect.stringMatching(/12\.97160, 77\.59460 .*12 min ago/),
  );
  expect(screen.getByText('SOS sent')).toBeOnTheScreen();
});

test('a phone that wrongly reports online opens the composer after 5 s, and retries the same alert', async () => {
  const { sendSosAlert } = await renderSosScreen();
  sendSosAlert.mockImplementationOnce(() =>
    new Promise((resolve) => setTimeout(resolve, 15_000)).then(failWithoutNetwork),
  );
  await holdButton(9900);
  expect(sendSMSAsync).not.toHaveBeenCalled();
  await advanceTime(200);
  expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  await advanceTime(14_000);
  expect(sendSosAlert.mock.calls).toEqual([[{ id: 'alert' }], [{ id: 'alert' }]]);
  expect(screen.getByText('SOS sent')).toBeOnTheScreen();
});

test('a rider who is safe before the signal returns sends no alert, and ends any that got through', async () => {
  const { sendSosAlert, resolveSosAlert } = await renderSosScreen({
    sendSosAlert: jest.fn(failWithoutNetwork),
    resolveSosAlert: jest.fn(failWithoutNetwork),
  });
  await holdButton(5010);
  await advanceTime(1600);
  fireEvent.press(screen.getByText('I’m safe'));
  await advanceTime(10);
  resolveSosAlert.mockRejectedValue(new ApiError('NOT_FOUND', 'alert does not exist'));
  await advanceTime(10_000);
  expect([sendSosAlert.mock.calls.length, resolveSosAlert.mock.calls.length]).toEqual([1, 2]);
  expect(useSosStore.getState()).toMatchObject({ ownAlert: null, pendingEnds: [] });
});

test('without fixes, an undelivered alert keeps the app open, and warns a rider who leaves it', async () => {
  await renderSosScreen({ sendSosAlert: failWithoutNetwork });
  await holdButton(5010);
  expect(screen.getByText(/^Keep Ghatline open/)).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(notifier.showNotification.mock.calls).toEqual([
    [expect.objectContaining({ path: '/sos' })],
  ]);

  act(() => useLocationStore.setState({ position: { lat: 12.97, lng: 77.59 } }));
  expect(screen.getByText('We’ll keep trying')).toBeOnTheScreen();
});

test('"I’m safe" without a signal says that nobody has been told', async () => {
  await renderSosScreen({ resolveSosAlert: failWithoutNetwork });
  await holdButton(5010);
  await advanceTime(1600);
  fireEvent.press(screen.getByText('I’m safe'));
  await advanceTime(10);
  expect(screen.getByText(/nobody knows yet\. Keep Ghatline open/)).toBeOnTheScreen();
});

test('a touch on "I’m safe" just as the alert is sent does not end it', async () => {
  await renderSosScreen();
  await holdButton(5010);
  fireEvent.press(screen.getByText('I’m safe'));
  expect(useSosStore.getState().ownAlert).not.toBeNull();
});

test('a held button keeps the touch from a native scroll view', async () => {
  await renderSosScreen();
  const { onStartShouldSetResponder } = screen.getByLabelText('Hold to send SOS').props;
  expect(onStartShouldSetResponder.testOnly_pressabilityConfig()).toMatchObject({
    cancelable: false,
    blockNativeResponder: true,
  });
});

test('a countdown whose button unmounts no longer asks to be held, and still sends', async () => {
  const { sendSosAlert } = await renderSosScreen();
  await holdButton(1000);
  act(() => router.replace('/rides'));
  await advanceTime(2000);
  expect(useCountdownStore.getState().countdown.isHeld).toBe(false);
  await advanceTime(2100);
  expect(sendSosAlert).toHaveBeenCalledTimes(1);
});

test('an app that enters the background during a countdown without holding sends at once', async () => {
  const { sendSosAlert } = await renderSosScreen();
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  fireButtonEvent('accessibilityAction');
  await act(async () => addEventListener.mock.calls[0][1]('background'));
  expect(sendSosAlert).toHaveBeenCalledTimes(1);
  await advanceTime(10_000);
  expect(sendSosAlert).toHaveBeenCalledTimes(1);
});

test('an incoming alert opens at each start of the app until it was shown in the foreground', async () => {
  const alert = {
    ...ALERT,
    userId: 'other',
    name: 'Arjun Rao',
    createdAt: new Date().toISOString(),
  };
  for (const [isFocused, expectedCount] of [
    [false, 1],
    [true, 1],
    [true, 0],
  ]) {
    focusManager.setFocused(isFocused);
    await renderSosScreen({ getSosAlert: async () => alert });
    act(() => messageListeners.forEach((listener) => listener({ type: 'sos', alert })));
    await advanceTime(10);
    expect(screen.queryAllByText('I’m on my way')).toHaveLength(expectedCount);
    screen.unmount();
  }
});

test('location updates start before the composer puts the app in the background', async () => {
  await renderSosScreen({ sendSosAlert: failWithoutNetwork });
  const locationUpdates = {
    setHandler: jest.fn(),
    start: () => new Promise((resolve) => setTimeout(resolve, 200)),
    stop: jest.fn(),
  };
  startLocationService({ locationUpdates }, [createSosConsumer()], Promise.resolve());
  await holdButton(5100);
  expect(sendSMSAsync).not.toHaveBeenCalled();
  await advanceTime(200);
  expect(sendSMSAsync).toHaveBeenCalledTimes(1);
});
