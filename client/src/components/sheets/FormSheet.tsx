import { type ReactNode, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that asks before it closes, while `hasChanges` is true. */
export function FormSheet({
  hasChanges,
  onClose,
  children,
  ...sheetProps
}: SheetProps & { hasChanges: boolean }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      isCloseGuarded={hasChanges}
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}
    >
      {children}
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </Sheet>
  );
}
