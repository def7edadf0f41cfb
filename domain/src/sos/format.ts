import type { SosAlert } from './schemas';

/** "Meera Hegde needs help" */
export function formatAlertHeadline({ name, state }: Pick<SosAlert, 'name' | 'state'>): string {
  return `${name} ${state === 'active' ? 'needs help' : 'is safe'}`;
}

export const END_STATE_TEXTS = {
  resolved: 'The SOS is over, and their location is no longer shared.',
  cancelled: 'The SOS was a false alarm. No help is needed.',
};

export const EXPIRED_ALERT_TEXTS = {
  title: 'This SOS has expired',
  message: 'A location is shared for 24 hours at most. Call the rider to check on them.',
};
