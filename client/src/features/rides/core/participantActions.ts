import { canCheckInOthers, canManageRide, isRideOpen } from '@ghatline/domain/rides/policy';
import type { Participant, Ride } from '@ghatline/domain/rides/schemas';

export type ParticipantAction =
  'call' | 'undoCheckIn' | 'makeLead' | 'makeSweep' | 'makeRider' | 'remove';

export function canChangeCheckIn(ride: Ride, { userId, status }: Participant): boolean {
  return status === 'joined' && (userId === ride.viewer.userId || canCheckInOthers(ride));
}

export function listParticipantActions(ride: Ride, participant: Participant): ParticipantAction[] {
  if (!isRideOpen(ride)) return [];
  const { userId, role, status, phone, isCheckedIn } = participant;
  const isViewer = userId === ride.viewer.userId;
  const isCreator = userId === ride.creatorId;
  // The creator stops leading only when someone else is made the lead.
  const canChangeRole =
    canManageRide(ride) && status === 'joined' && !(isCreator && role === 'lead');
  const availability: [ParticipantAction, boolean][] = [
    ['call', phone !== null && !isViewer],
    ['undoCheckIn', isCheckedIn && canChangeCheckIn(ride, participant)],
    ['makeLead', canChangeRole && role !== 'lead'],
    ['makeSweep', canChangeRole && role !== 'sweep'],
    ['makeRider', canChangeRole && role !== 'rider'],
    ['remove', canManageRide(ride) && !isCreator && !isViewer],
  ];
  return availability.filter(([, isAvailable]) => isAvailable).map(([action]) => action);
}
