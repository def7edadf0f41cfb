import { useCurrentUser } from '../../../session/sessionStore';
import { findPendingLocationSharing, useTrackerStore } from './trackerStore';

/** The rider's `locationSharing` setting as it applies on this phone. */
export function useLocationSharing(): boolean {
  const { locationSharing } = useCurrentUser();
  return useTrackerStore(findPendingLocationSharing) ?? locationSharing;
}
