import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';

/** A block in the shape of content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const hasRadius = className.includes('rounded');
  return (
    <View
      className={joinClassNames('bg-border opacity-70', !hasRadius && 'rounded-lg', className)}
    />
  );
}
