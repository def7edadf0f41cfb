import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { type Ports, usePorts } from '../ports/Ports';
import { prefetchOfflineData } from './prefetchOfflineData';

/** Lets the open screen load first, and merges a burst of changes. */
const START_DELAY_MS = 2 * SECOND_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;
/** A signal that comes and goes must not download everything at each reconnection. */
const RECONNECTION_GRACE_MS = 2 * MINUTE_MS;

function startOfflinePrefetch(ports: Ports): () => void {
  const { realtimeChannel } = ports;
  const changeTimesById = new Map<string, number>();
  let missedChangeTimeMs = Date.now() - RECONNECTION_GRACE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: typeof timer;
  let isStopped = false;

  function getChangeTimeMs(id: string): number {
    return Math.max(missedChangeTimeMs, changeTimesById.get(id) ?? 0);
  }

  function schedulePrefetch(): void {
    clearTimeout(retryTimer);
    timer ??= setTimeout(() => {
      timer = undefined;
      if (isStopped) return;
      prefetchOfflineData({ ...ports, getChangeTimeMs }).catch(() => {
        // While offline, the socket's `ready` message starts the next attempt.
        if (onlineManager.isOnline()) retryTimer = setTimeout(schedulePrefetch, RETRY_DELAY_MS);
      });
    }, START_DELAY_MS);
  }

  const unsubscribeFromMessages = realtimeChannel.subscribeToMessages((message) => {
    if (message.type === 'ready') missedChangeTimeMs = Date.now() - RECONNECTION_GRACE_MS;
    else if (message.type === 'changed' && 'id' in message)
      changeTimesById.set(message.id, Date.now());
    else return;
    schedulePrefetch();
  });
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') schedulePrefetch();
  });
  schedulePrefetch();

  return () => {
    isStopped = true;
    unsubscribeFromMessages();
    unsubscribeFromMutations();
  };
}

/** Keeps the rider's rides, expenses and clubs in the cache, whether or not they have been opened. */
export function useOfflinePrefetch(): void {
  const ports = usePorts();
  useEffect(() => startOfflinePrefetch(ports), [ports]);
}
