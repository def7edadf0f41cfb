import { getElapsedMs, MINUTE_MS } from '@ghatline/domain/common/time';
import {
  MAX_RECENT_PUSH_COUNT,
  type Push,
  PUSH_RETENTION_MS,
} from '@ghatline/domain/notifications/pushes';
import { getServerTimeMs } from '../../../api/serverClock';
import type { Notifier } from '../../../ports/Notifier';
import { createPersistedStore } from '../../../session/createPersistedStore';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

const pushStore = createPersistedStore<{ raisedPushes: Pick<Push, 'id' | 'sentAt'>[] }>('pushes', {
  raisedPushes: [],
});

/** The ids of the raised pushes that the server may still hold. */
export function listKnownPushIds(): string[] {
  const { raisedPushes } = pushStore.getState();
  const maxAgeMs = PUSH_RETENTION_MS + CLOCK_TOLERANCE_MS;
  return raisedPushes
    .filter(({ sentAt }) => getElapsedMs(sentAt, getServerTimeMs()) < maxAgeMs)
    .map(({ id }) => id);
}

/** Raises `push`, unless it has already arrived by the socket or in another reply. */
export async function raisePush(notifier: Notifier, push: Push): Promise<void> {
  const { id, sentAt } = push;
  const { raisedPushes } = pushStore.getState();
  if (raisedPushes.some((raised) => raised.id === id)) return;
  pushStore.setState({
    raisedPushes: [...raisedPushes, { id, sentAt }].slice(-MAX_RECENT_PUSH_COUNT),
  });
  await notifier.showNotification(push);
}
