import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';

export function LockerMenu(): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnection = useApiMutation('disconnectLocker', {
    successText: 'Locker disconnected',
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Locker options"
        className="-mr-3"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="DigiLocker"
        actions={[
          {
            label: 'Disconnect locker',
            icon: Unplug,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Disconnect your locker?"
        message="Ghatline will no longer be able to show your documents. They stay in DigiLocker, and you can connect again at any time."
        confirmLabel="Disconnect"
        isLoading={disconnection.isPending}
        onConfirm={() => disconnection.mutate({})}
      />
    </>
  );
}
