import type { Instant } from '@ghatline/domain/common/time';
import { findOwnEntry } from '@ghatline/domain/rides/participants';
import {
  canManageRide,
  hasJoinedRide,
  isRideOpen,
  isSignedUp,
} from '@ghatline/domain/rides/policy';
import { isCheckInOpen, isRideExpired } from '@ghatline/domain/rides/schedule';
import type { Ride, RideHeader } from '@ghatline/domain/rides/schemas';

export type MainAction =
  'join' | 'leave' | 'checkIn' | 'start' | 'end' | 'live' | 'rideAgain' | 'addExpense' | 'settleUp';

/** Live ride opens before the start too, so that guidance never depends on Start getting through. */
export function canOpenLiveRide(ride: RideHeader, now: Instant): boolean {
  return hasJoinedRide(ride) && (ride.state === 'active' || isCheckInOpen(ride, now));
}

/** The one or two actions that Ride detail pins. The last one is the primary. */
export function listMainActions(ride: Ride, now: Instant): MainAction[] {
  if (!isRideOpen(ride) || isRideExpired(ride, now)) {
    if (ride.expenseTotalMinor) return ['rideAgain', 'settleUp'];
    const hasRidden = ride.state === 'completed' && hasJoinedRide(ride);
    return hasRidden ? ['rideAgain', 'addExpense'] : ['rideAgain'];
  }
  const ownEntry = findOwnEntry(ride);
  const isRideDay = isCheckInOpen(ride, now);
  const actions: MainAction[] = [];

  if (!isSignedUp(ride)) actions.push('join');
  if (isRideDay && ownEntry?.status === 'joined' && !ownEntry.isCheckedIn) actions.push('checkIn');
  if (canManageRide(ride) && (isRideDay || ownEntry?.status === 'joined')) {
    actions.push(ride.state === 'active' ? 'end' : 'start');
  }
  if (canOpenLiveRide(ride, now) && !actions.includes('start')) {
    if (ride.state === 'active') actions.push('live');
    else actions.unshift('live');
  }
  return actions.length > 0 ? actions.slice(-2) : ['leave'];
}
