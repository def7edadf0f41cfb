import { formatCount } from '@ghatline/domain/common/format';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useUnsyncedCount } from '../../expenses/sync/writeQueueStore';
import { useSignOut } from '../hooks/useSignOut';

function getConfirmationTexts(
  unsyncedCount: number,
): Record<'title' | 'message' | 'confirmLabel', string> {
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
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        {...getConfirmationTexts(unsyncedCount)}
        isDestructive={unsyncedCount > 0}
        onConfirm={signOut}
      />
    </>
  );
}
