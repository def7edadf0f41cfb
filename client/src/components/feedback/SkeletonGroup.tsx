import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Presents its `Skeleton` blocks to a screen reader as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps): ReactNode {
  return <View accessible role="progressbar" aria-label="Loading" {...viewProps} />;
}
