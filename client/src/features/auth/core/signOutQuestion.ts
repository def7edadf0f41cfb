import { formatCount } from '@ghatline/domain/common/format';
import type { SosEndState } from '@ghatline/domain/sos/schemas';

/** The state on this phone that a sign-out discards. */
interface PendingState {
  ownAlert: { isDelivered: boolean } | null;
  pendingEndState: SosEndState | undefined;
  unsyncedExpenseCount: number;
  hasUnreportedDistance: boolean;
}

interface Warning {
  title: string;
  message: string;
}

const SOS_END_LABELS: Record<SosEndState, string> = {
  resolved: 'I’m safe',
  cancelled: 'False alarm',
};

/** Ordered by severity, except for distance, which is detected only after a first confirmation. */
function listWarnings({
  ownAlert,
  pendingEndState,
  unsyncedExpenseCount,
  hasUnreportedDistance,
}: PendingState): Warning[] {
  const warnings: Warning[] = [];
  if (hasUnreportedDistance) {
    warnings.push({
      title: 'Sign out and lose distance?',
      message: 'Part of your ride’s distance is only on this phone, and won’t count.',
    });
  }
  if (ownAlert?.isDelivered) {
    warnings.push({
      title: 'Sign out during your SOS?',
      message: 'Your SOS is still on, and the people helping you will lose your live location.',
    });
  } else if (ownAlert) {
    warnings.push({
      title: 'Sign out and lose your SOS?',
      message: 'Your SOS hasn’t been sent yet, and we’ll stop trying to send it.',
    });
  } else if (pendingEndState) {
    const label = SOS_END_LABELS[pendingEndState];
    warnings.push({
      title: `Sign out and lose “${label}”?`,
      message: `Your “${label}” hasn’t been sent yet, so people may still think you need help.`,
    });
  }
  if (unsyncedExpenseCount > 0) {
    warnings.push({
      title: 'Sign out and lose expenses?',
      message: `This phone has ${formatCount(unsyncedExpenseCount, 'expense')} not synced yet, which you’ll lose.`,
    });
  }
  return warnings;
}

/** The confirmation's title is that of the first warning, and its message lists all of them. */
export function buildSignOutQuestion(
  state: PendingState,
): Warning & { confirmLabel: string; isDestructive: boolean } {
  const warnings = listWarnings(state);
  if (!warnings[0]) {
    return {
      title: 'Sign out?',
      message:
        'Your clubs and rides stay in your account. You’ll need a new code to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: false,
    };
  }
  const advice = `Stay signed in until you’re ${state.ownAlert ? 'safe' : 'online'}.`;
  return {
    title: warnings[0].title,
    message: [...warnings.map(({ message }) => message), advice].join(' '),
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}
