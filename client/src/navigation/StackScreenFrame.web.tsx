import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * Under a `card`, the stack sets `display: none` on the covered screen. A virtualized list then
 * measures each row as 0 high, and mounts all of them.
 */
export const STACK_PRESENTATION = 'transparentModal';

const FRAME_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
} as const;

/** Hides a covered screen, and keeps its layout and scroll position. */
export function StackScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FRAME_STYLE, contentVisibility }}>{children}</div>;
}
