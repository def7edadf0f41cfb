import { formatCount } from '@ghatline/domain/common/format';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { usePorts } from '../../../ports/Ports';
import { useUnsyncedCount } from '../../expenses/sync/writeQueueStore';
import { flushDistance } from '../../tracking/tracker/trackerControls';
import { useSignOut } from '../hooks/useSignOut';

function getConfirmationTexts(
  unsyncedCount: number,
  hasUnreportedDistance: boolean,
): Record<'title' | 'message' | 'confirmLabel', string> {
  if (hasUnreportedDistance) {
    return {
      title: 'Sign out and lose distance?',
      message:
        'Part of your ride’s distance is only on this phone. Stay signed in until you’re online, or it won’t count.',
      confirmLabel: 'Sign out anyway',
    };
  }
  if (unsyncedCount > 0) {
    return {
      title: 'Sign out and lose expenses?',
      message: `This phone has ${formatCount(unsyncedCount, 'expense')} not synced yet. Stay signed in until you’re online, or you lose what you entered.`,
      confirmLabel: 'Sign out anyway',
    };
  }
  return {
    title: 'Sign out?',
    message: 'Your clubs and rides stay in your account. You’ll need a new code to sign in again.',
    confirmLabel: 'Sign out',
  };
}

export function SignOutRow(): ReactNode {
  const ports = usePorts();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  const distanceFlush = useMutation({
    mutationFn: () => flushDistance(ports),
    onSuccess: (isReported) => isReported && signOut(),
  });
  const hasUnreportedDistance = distanceFlush.data === false;

  function openConfirmation(): void {
    distanceFlush.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={openConfirmation} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        {...getConfirmationTexts(unsyncedCount, hasUnreportedDistance)}
        isDestructive={unsyncedCount > 0 || hasUnreportedDistance}
        isLoading={distanceFlush.isPending}
        onConfirm={hasUnreportedDistance ? signOut : () => distanceFlush.mutate()}
      />
    </>
  );
}
