import type { ServerMessage } from '@ghatline/domain/contract/socketMessages';
import { create } from 'zustand';
import { resetOnSignOut } from '../../../session/sessionStore';
import {
  filterPositions,
  mergePositions,
  type RidePositions,
  type RiderPosition,
} from '../core/riderPositions';

/** The time that the server gets after `ready` to send the last positions again. */
const SNAPSHOT_TIMEOUT_MS = 3000;
const NO_POSITIONS: RidePositions = new Map();

/** The positions of each active ride, by ride id. They are never stored on the phone. */
const useLiveStore = create<Record<string, RidePositions>>(() => ({}));
resetOnSignOut(useLiveStore);

/** Includes the rider's own position while they share it. */
export function getRidePositions(rideId: string): RidePositions {
  return useLiveStore.getState()[rideId] ?? NO_POSITIONS;
}

/** Renders only when this one rider's position changes. */
export function useRiderPosition(
  rideId: string,
  participantNumber: number,
): RiderPosition | undefined {
  return useLiveStore((state) => state[rideId]?.get(participantNumber));
}

export function clearRidePositions(rideId: string): void {
  useLiveStore.setState({ [rideId]: NO_POSITIONS });
}

function retainPositions(rideId: string, isKept: (position: RiderPosition) => boolean): void {
  useLiveStore.setState({ [rideId]: filterPositions(getRidePositions(rideId), isKept) });
}

/** A rider who stopped sharing while this phone was disconnected is not in the new snapshot. */
function expireUnconfirmedPositions(): void {
  for (const [rideId, previousPositions] of Object.entries(useLiveStore.getState())) {
    const isConfirmed = (position: RiderPosition): boolean =>
      position !== previousPositions.get(position.participantNumber);
    setTimeout(() => retainPositions(rideId, isConfirmed), SNAPSHOT_TIMEOUT_MS);
  }
}

export function updateLiveStore(message: ServerMessage): void {
  if (message.type === 'ping') {
    const { rideId, positions } = message;
    useLiveStore.setState({
      [rideId]: mergePositions(getRidePositions(rideId), positions, Date.now()),
    });
  } else if (message.type === 'sharing_off') {
    const { rideId, participantNumber } = message;
    retainPositions(rideId, (position) => position.participantNumber !== participantNumber);
  } else if (message.type === 'ride_state' && message.state !== 'active') {
    clearRidePositions(message.rideId);
  } else if (message.type === 'ready') {
    expireUnconfirmedPositions();
  }
}
