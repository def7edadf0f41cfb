import type { Size } from '@ghatline/domain/maps/projection';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A browser lays out a covered screen with no size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
