import { findOwnEntry } from '@ghatline/domain/rides/participants';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { usePorts } from '../../../ports/Ports';
import { finishTracking, setSharing, startTracking } from './trackerControls';
import { useTrackerStore } from './trackerStore';

interface RideTracker {
  /** Opening Live ride starts an `idle` tracker. After `finished` or `parked`, only a tap does. */
  status: 'idle' | 'tracking' | 'finished' | 'parked';
  isSharing: boolean;
  startTracking: () => void;
  finishTracking: () => void;
  /** The server refuses `true` while the rider's `locationSharing` setting is off. */
  setSharing: (sharing: boolean) => void;
}

/** This phone's tracking of `ride`. A fix does not make it render. */
export function useRideTracker(ride: Ride): RideTracker {
  const ports = usePorts();
  const status = useTrackerStore(({ trackedRide, stoppedRide }) => {
    if (trackedRide?.rideId === ride.id) return 'tracking';
    if (stoppedRide?.rideId === ride.id && stoppedRide.reason !== 'closed')
      return stoppedRide.reason;
    return findOwnEntry(ride)?.hasFinished ? 'finished' : 'idle';
  });
  const isSharing = useTrackerStore(
    ({ trackedRide }) => trackedRide?.rideId === ride.id && trackedRide.isSharing,
  );
  return {
    status,
    isSharing,
    startTracking: () => startTracking(ports, ride),
    finishTracking: () => finishTracking(ports, ride.id),
    setSharing: (sharing) => setSharing(ports, ride.id, sharing),
  };
}
