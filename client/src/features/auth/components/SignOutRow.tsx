import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="Your clubs and rides stay in your account. You’ll need a new code to sign in again."
        confirmLabel="Sign out"
        isDestructive={false}
        onConfirm={signOut}
      />
    </>
  );
}
