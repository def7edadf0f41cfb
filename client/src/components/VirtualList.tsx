import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';

const FocusedContent = memo(
  ({ children }: { isFocused: boolean; children: ReactElement }) => children,
  (_previousProps, { isFocused }) => !isFocused,
);

/** A FlashList that ignores new props while its screen is covered, since a render measures each row. */
export function VirtualList<Row>(props: FlashListProps<Row>): ReactNode {
  return (
    <FocusedContent isFocused={useIsFocused()}>
      <FlashList {...props} />
    </FocusedContent>
  );
}
