import type { SosAlert } from './schemas';

/** "Meera Hegde needs help" */
export function formatAlertHeadline({ name, state }: Pick<SosAlert, 'name' | 'state'>): string {
  return `${name} ${state === 'active' ? 'needs help' : 'is safe'}`;
}

const END_STATE_TEXTS = {
  resolved: 'The SOS is over, and their location is no longer shared.',
  cancelled: 'The SOS was a false alarm. No help is needed.',
};

const EXPIRED_ALERT_TEXTS = {
  title: 'This SOS has expired',
  message: 'A location is shared for 24 hours at most. Call the rider to check on them.',
};

/** Deleting an account does not mean that the rider is safe. */
const DELETED_SENDER_TEXTS = {
  title: 'This SOS is closed',
  message: 'The rider has deleted their account. Call them if you haven’t heard that they’re safe.',
};

/** For an alert that is no longer live. */
export function describeAlertEnd(alert: Pick<SosAlert, 'name' | 'state' | 'isSenderDeleted'>): {
  title: string;
  message: string;
} {
  if (alert.state === 'active') return EXPIRED_ALERT_TEXTS;
  if (alert.isSenderDeleted) return DELETED_SENDER_TEXTS;
  return { title: formatAlertHeadline(alert), message: END_STATE_TEXTS[alert.state] };
}
