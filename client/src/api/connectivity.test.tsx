import { beforeEach, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { NativeModules, Platform } from 'react-native';
import { checkConnectivity, startConnectivityMonitor } from './connectivity';

// The library's JavaScript runs unchanged, on a mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

/** Only Android reports whether the system has validated the network. */
function setNetwork({ isValidated, isServerReachable }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable: Platform.OS === 'android' ? isValidated : undefined,
  });
  globalThis.fetch = () =>
    isServerReachable ? Promise.resolve({ ok: true }) : Promise.reject(new Error('unreachable'));
}

async function runCheck() {
  checkConnectivity();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  setNetwork({ isValidated: true, isServerReachable: true });
  startConnectivityMonitor('https://ghatline.test');
  await runCheck();
});

test('the app is online while the server answers, also on a network that is not validated', async () => {
  setNetwork({ isValidated: false, isServerReachable: true });
  await runCheck();
  expect(onlineManager.isOnline()).toBe(true);
});

test('the app stays offline on a validated network until the server answers', async () => {
  const onChange = jest.fn();
  const unsubscribe = onlineManager.subscribe(onChange);
  setNetwork({ isValidated: true, isServerReachable: false });
  await runCheck();
  await runCheck();
  setNetwork({ isValidated: true, isServerReachable: true });
  await runCheck();
  unsubscribe();
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
