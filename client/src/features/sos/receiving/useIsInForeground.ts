import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsInForeground(): boolean {
  return useSyncExternalStore(
    (listener) => focusManager.subscribe(listener),
    () => focusManager.isFocused(),
  );
}
