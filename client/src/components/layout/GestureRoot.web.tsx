import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Nothing in a browser uses Gesture Handler: see SheetPanel.web.tsx. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1">{children}</View>;
}
