import type { Ride } from '@ghatline/domain/rides/schemas';

/** By the status that joining leads to. */
export const JOIN_TEXTS = {
  joined: { action: 'Join ride', result: 'You’re in' },
  waitlisted: { action: 'Join waitlist', result: 'The ride is full, so you’re on the waitlist' },
  pending: { action: 'Ask to join', result: 'Request sent to the lead' },
};

export function getLeaveTexts(ride: Ride): { action: string; consequence: string; result: string } {
  if (ride.viewer.status === 'pending') {
    return {
      action: 'Withdraw request',
      consequence: 'The lead will no longer see your request.',
      result: 'Request withdrawn',
    };
  }
  if (ride.viewer.status === 'waitlisted') {
    return {
      action: 'Leave waitlist',
      consequence: 'If you join again, you go to the end of the waitlist.',
      result: 'You left the waitlist',
    };
  }
  return {
    action: 'Leave ride',
    consequence:
      ride.waitlistCount > 0
        ? 'Your place goes to the next rider on the waitlist.'
        : 'You give up your place, and stop getting its updates.',
    result: 'You left the ride',
  };
}
