import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import {
  clearRidePositions,
  getRidePositions,
  updateLiveStore,
  useRiderPosition,
} from './liveStore';

const rideId = 'ride';
const listNumbers = () => [...getRidePositions(rideId).keys()];

function receivePosition(participantNumber, { lat = 13, ageSeconds = 0 } = {}) {
  updateLiveStore({
    type: 'ping',
    rideId,
    positions: [[participantNumber, lat, 77, null, null, ageSeconds]],
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  clearRidePositions(rideId);
  receivePosition(1);
  receivePosition(2, { ageSeconds: 90 });
});

test('a ping renders only the subscriber of its own rider', () => {
  const readPosition = jest.fn(useRiderPosition);
  renderHook(() => readPosition(rideId, 1));
  act(() => receivePosition(2));
  expect(readPosition).toHaveBeenCalledTimes(1);
  act(() => receivePosition(1));
  expect(readPosition).toHaveBeenCalledTimes(2);
});

test('the age comes from the server, and a stop is timed from the last movement', () => {
  expect(Date.now() - getRidePositions(rideId).get(2).seenAtMs).toBe(90_000);
  for (const [lat, expectedStopMs] of [
    [13.0001, 90_000],
    [13.001, 0],
  ]) {
    receivePosition(2, { lat });
    const { seenAtMs, lastMove } = getRidePositions(rideId).get(2);
    expect(seenAtMs - lastMove.seenAtMs).toBe(expectedStopMs);
  }
});

test('sharing_off removes one rider, and the end of the ride removes all', () => {
  updateLiveStore({ type: 'sharing_off', rideId, userId: 'rider', participantNumber: 1 });
  expect(listNumbers()).toEqual([2]);
  updateLiveStore({ type: 'ride_state', rideId, state: 'completed' });
  expect(listNumbers()).toEqual([]);
});

test('a rider who stopped sharing during a disconnection is removed after it', () => {
  updateLiveStore({ type: 'ready' });
  receivePosition(2);
  jest.runOnlyPendingTimers();
  expect(listNumbers()).toEqual([2]);
});
