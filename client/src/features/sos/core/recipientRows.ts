import type { SosAlert, SosRecipient } from '@ghatline/domain/sos/schemas';

/** More would push the contacts off the screen, so they share one row. */
const MAX_NAMED_RIDER_COUNT = 3;

interface RecipientRows {
  confirmedCount: number;
  /** Riders whose app has not confirmed the alert. */
  namedRiders: SosRecipient[];
  /** Of the other unconfirmed riders, those who got the SMS and those who did not. */
  textedCount: number;
  waitingCount: number;
  contacts: SosRecipient[];
}

export function hasNoRecipients({ recipients, group }: SosAlert): boolean {
  return recipients?.length === 0 && group?.riderCount === 0;
}

export function groupRecipients({ recipients = [], group }: SosAlert): RecipientRows {
  const { riderCount = 0, confirmedCount = 0 } = group ?? {};
  const riders = recipients.filter(
    ({ kind, status }) => kind === 'rider' && status !== 'confirmed',
  );
  const areNamed = riders.length <= MAX_NAMED_RIDER_COUNT;
  const namedRiders = areNamed ? riders : [];
  const textedCount = areNamed ? 0 : riders.filter(({ status }) => status === 'sent').length;
  return {
    confirmedCount,
    namedRiders,
    textedCount,
    waitingCount: riderCount - confirmedCount - namedRiders.length - textedCount,
    contacts: recipients.filter(({ kind }) => kind === 'contact'),
  };
}
