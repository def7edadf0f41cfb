import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { type Ports, usePorts } from '../ports/Ports';
import { prefetchOfflineData, type Resource } from './prefetchOfflineData';

/** Lets the open screen load first, and merges a burst of changes. */
const START_DELAY_MS = 2 * SECOND_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;
/** A signal that comes and goes must not download everything at each reconnection. */
const RECONNECTION_GRACE_MS = 2 * MINUTE_MS;

function startOfflinePrefetch(ports: Ports): () => void {
  const { realtimeChannel } = ports;
  const changeTimesByKey = new Map<string, number>();
  let missedChangeTimeMs = Date.now() - RECONNECTION_GRACE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: typeof timer;
  let graceTimer: typeof timer;
  let isStopped = false;

  function getChangeTimeMs(resource: Resource, id = ''): number {
    return Math.max(missedChangeTimeMs, changeTimesByKey.get(resource + id) ?? 0);
  }

  function handleChange(resource: Resource, id = ''): void {
    changeTimesByKey.set(resource, Date.now()).set(resource + id, Date.now());
    schedulePrefetch();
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

  /** Changes made while the socket was down are unknown, so every older copy is fetched again. */
  function handleConnection(): void {
    const connectionTimeMs = Date.now();
    missedChangeTimeMs = connectionTimeMs - RECONNECTION_GRACE_MS;
    schedulePrefetch();
    clearTimeout(graceTimer);
    graceTimer = setTimeout(() => {
      missedChangeTimeMs = connectionTimeMs;
      schedulePrefetch();
    }, RECONNECTION_GRACE_MS);
  }

  const unsubscribeFromMessages = realtimeChannel.subscribeToMessages((message) => {
    if (message.type === 'changed' && 'id' in message) handleChange(message.resource, message.id);
    if (message.type === 'ready') handleConnection();
  });
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // The rider may have just joined or created one, while the socket is down.
    handleChange('ride');
    handleChange('club');
  });
  schedulePrefetch();

  return () => {
    isStopped = true;
    clearTimeout(graceTimer);
    unsubscribeFromMessages();
    unsubscribeFromMutations();
  };
}

/** Keeps the rider's rides, expenses and clubs in the cache, whether or not they have been opened. */
export function useOfflinePrefetch(): void {
  const ports = usePorts();
  useEffect(() => startOfflinePrefetch(ports), [ports]);
}
