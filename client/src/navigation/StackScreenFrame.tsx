import type { ReactNode } from 'react';

export const STACK_PRESENTATION = 'card';

/** A native stack hides a covered screen and keeps its layout. */
export function StackScreenFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
