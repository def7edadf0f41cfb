import { jest } from '@jest/globals';

/** Error classes are loaded at each call, since `launchApp` resets the module registry. */
export function createFakeTrackingServer() {
  const status = {
    state: 'active',
    startedAt: new Date().toISOString(),
    endedAt: null,
    sharing: false,
    hasFinished: false,
    distanceKm: 0,
  };
  const state = { status, isReachable: true, pings: [], pushes: [] };
  const handlers = {
    getTrackingStatus: () => ({ ...status }),
    startRide: ({ startedAt }) => Object.assign(status, { state: 'active', startedAt }),
    beginTracking: () => Object.assign(status, { sharing: true, hasFinished: false }),
    finishTracking: () => Object.assign(status, { sharing: false, hasFinished: true }),
    setSharing: ({ sharing }) => Object.assign(status, { sharing }),
    reportDistance: ({ distanceKm }) => Object.assign(status, { distanceKm }),
    updateProfile({ locationSharing }) {
      status.sharing &&= locationSharing;
      return { id: 'rider', locationSharing };
    },
    sendPing(ping) {
      const { ApiError } = jest.requireActual('@ghatline/domain/contract/errors');
      state.pings.push(ping);
      if (status.state !== 'active') throw new ApiError('INVALID_RIDE_STATE', '');
      return { pushes: state.pushes };
    },
  };
  const entries = Object.entries(handlers).map(([name, handleRequest]) => [
    name,
    jest.fn(async (input) => {
      const { NetworkError } = jest.requireActual('../src/api/NetworkError');
      if (!state.isReachable) throw new NetworkError(name);
      return handleRequest(input);
    }),
  ]);
  return Object.assign(state, { apiClient: Object.fromEntries(entries) });
}
