import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';

interface SheetFooterProps {
  /** The height of the sheet's content minus the height of the area in which it scrolls. */
  overflowHeight: number;
  children: ReactNode;
}

/** Has a border only while content scrolls beneath it. */
export function SheetFooter({ overflowHeight, children }: SheetFooterProps): ReactNode {
  const borderClass = overflowHeight > 1 ? 'border-border' : 'border-transparent';
  return (
    <View className={joinClassNames('gap-3 border-t px-4 py-3', borderClass)}>{children}</View>
  );
}
