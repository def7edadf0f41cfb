import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { usePorts } from '../../../ports/Ports';
import { useUnsyncedCount } from '../../expenses/sync/writeQueueStore';
import { useSosStore } from '../../sos/sending/sosStore';
import { flushDistance } from '../../tracking/tracker/trackerControls';
import { buildSignOutQuestion } from '../core/signOutQuestion';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutRow(): ReactNode {
  const ports = usePorts();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const ownAlert = useSosStore((state) => state.ownAlert);
  const pendingEndState = useSosStore((state) => state.pendingEnds[0]?.state);
  const unsyncedExpenseCount = useUnsyncedCount();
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
      <ListRow icon={LogOut} title="Sign out" hasChevron={false} onPress={openConfirmation} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        {...buildSignOutQuestion({
          ownAlert,
          pendingEndState,
          unsyncedExpenseCount,
          hasUnreportedDistance,
        })}
        isLoading={distanceFlush.isPending}
        onConfirm={hasUnreportedDistance ? signOut : () => distanceFlush.mutate()}
      />
    </>
  );
}
