import { type ComponentProps, type ReactNode, useState } from 'react';
import { ListRow, type ListRowContent } from '../ListRow';
import { ConfirmSheet } from './ConfirmSheet';

interface DestructiveRowProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'onClose'
> {
  row: ListRowContent;
}

/** A row that opens a `ConfirmSheet`. After `onConfirm`, the sheet stays until the row unmounts. */
export function DestructiveRow({ row, ...sheetProps }: DestructiveRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow {...row} isDestructive hasChevron={false} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet {...sheetProps} isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
