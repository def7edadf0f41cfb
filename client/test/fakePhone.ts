import { jest } from '@jest/globals';
import { createFakeRealtimeChannel } from './fakeRealtimeChannel';

const METRES_PER_DEGREE = 111_195.08;

function mockNativeModules(phone) {
  const { storage } = phone;
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void storage.set(key, value),
  }));
  jest.doMock('expo-task-manager', () => ({
    defineTask: (name, executor) => phone.tasks.set(name, executor),
  }));
  jest.doMock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    async startLocationUpdatesAsync(taskName, options) {
      if (!phone.hasPermission) throw new Error('location permission is missing');
      if (phone.isLocationEnabled) phone.updates = { taskName, options };
    },
    hasServicesEnabledAsync: async () => phone.isLocationEnabled,
    hasStartedLocationUpdatesAsync: async () => phone.updates !== null,
    stopLocationUpdatesAsync: async () => void (phone.updates = null),
  }));
  jest.doMock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 'default', HIGH: 'high' },
    AndroidAudioUsage: { ALARM: 'alarm' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
    scheduleNotificationAsync: async (request) => void phone.notifications.push(request),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  }));
}

/**
 * The system's side of storage, location updates and notifications, which outlives the app.
 * It needs Jest's fake timers.
 */
export function createFakePhone() {
  const phone = {
    storage: new Map(),
    tasks: new Map(),
    channels: new Map(),
    notifications: [],
    lastResponse: null,
    hasPermission: true,
    isLocationEnabled: true,
    updates: null,
    northM: 0,

    /** Loads the app's services afresh on its real native adapters, without any screen. */
    launchApp(apiClient, appState) {
      jest.resetModules();
      // Discards the timers of the previous launch, and keeps the time.
      jest.useFakeTimers({ now: Date.now() });
      mockNativeModules(phone);
      const { AppState } = jest.requireActual('react-native');
      const session = jest.requireActual('../src/session/sessionStore');
      const { waitForPersistedStores } = jest.requireActual('../src/session/createPersistedStore');
      const { startTrackingServices } = jest.requireActual(
        '../src/features/tracking/startTrackingServices',
      );
      const ports = {
        apiClient,
        realtimeChannel: createFakeRealtimeChannel(),
        locationUpdates: jest.requireActual('../src/adapters/locationUpdates').locationUpdates,
        notifier: jest.requireActual('../src/adapters/notifier').createNotifier(),
      };
      AppState.currentState = appState;
      session.useSessionStore.setState({
        token: 'token',
        user: { id: 'rider', locationSharing: true },
      });
      startTrackingServices(ports, waitForPersistedStores());
      return { ports, session, lockScreen: () => void (AppState.currentState = 'background') };
    },

    /** Moves north for `seconds`, and runs the location task with each fix while it is started. */
    async deliverFixes({ seconds, metresPerSecond = 20, intervalSeconds = 1 }) {
      for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += intervalSeconds) {
        await jest.advanceTimersByTimeAsync(intervalSeconds * 1000);
        phone.northM += metresPerSecond * intervalSeconds;
        const driftM = metresPerSecond === 0 ? 10 * Math.sin(elapsedSeconds) : 0;
        const latitude = 13 + (phone.northM + driftM) / METRES_PER_DEGREE;
        const coords = {
          latitude,
          longitude: 77,
          speed: metresPerSecond || -1,
          heading: -1,
          accuracy: 10,
        };
        const data = { locations: [{ coords, timestamp: Date.now() }] };
        await phone.tasks.get(phone.updates?.taskName)?.({ data, error: null });
      }
    },
  };
  return phone;
}
