import type { ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ isOpen, onClose, onDiscard }: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
