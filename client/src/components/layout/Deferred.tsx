import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame, in a render that a touch can interrupt. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
