import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createQueryRefresher } from '../api/queryRefresher';
import { useServerMessage } from '../api/realtime';

/** Refetches the visible data when the server reports a change, or may have while disconnected. */
export function useLiveRefresh(): void {
  const queryClient = useQueryClient();
  const scheduleRefresh = useMemo(() => createQueryRefresher(queryClient), [queryClient]);
  useServerMessage('ready', scheduleRefresh);
  useServerMessage('changed', scheduleRefresh);
}
