import { isAlertLive } from '@ghatline/domain/sos/policy';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServerMessage } from '../../../api/realtime';
import { getServerTimeMs } from '../../../api/serverClock';
import { createPersistedStore } from '../../../session/createPersistedStore';
import { useCurrentUser } from '../../../session/sessionStore';

const MAX_SHOWN_ALERT_COUNT = 100;

/** An alert takes over the screen once. After that, Home and the inbox lead to it. */
const shownAlertStore = createPersistedStore<{ alertIds: string[] }>('shownAlerts', {
  alertIds: [],
});

function wasAlertShown(alertId: string): boolean {
  return shownAlertStore.getState().alertIds.includes(alertId);
}

export function markAlertShown(alertId: string): void {
  if (wasAlertShown(alertId)) return;
  shownAlertStore.setState(({ alertIds }) => ({
    alertIds: [...alertIds, alertId].slice(-MAX_SHOWN_ALERT_COUNT),
  }));
}

/** Opens each new alert of another rider over the current screen, once `isPaused` is false. */
export function useIncomingAlerts(isPaused: boolean): void {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const [queuedAlertIds, setQueuedAlertIds] = useState<string[]>([]);
  // Not persisted, so an alert that opened only in the background opens again after a restart.
  const openedAlertIdsRef = useRef(new Set<string>());
  const isAlertNew = (alertId: string): boolean =>
    !openedAlertIdsRef.current.has(alertId) && !wasAlertShown(alertId);

  useServerMessage('sos', ({ alert }) => {
    if (alert.userId === user.id) return;
    const isLive = isAlertLive(alert, getServerTimeMs());
    const isNew = isLive && isAlertNew(alert.id);
    queryClient.setQueryData(['getSosAlert', { alertId: alert.id }], alert);
    if (isNew || !isLive) void queryClient.invalidateQueries({ queryKey: ['listSosAlerts'] });
    if (isNew) setQueuedAlertIds((alertIds) => [...alertIds, alert.id]);
  });

  const openAlert = useEffectEvent((alertId: string) => {
    setQueuedAlertIds((alertIds) => alertIds.filter((id) => id !== alertId));
    if (!isAlertNew(alertId)) return;
    openedAlertIdsRef.current.add(alertId);
    router.push(`/sos/${alertId}`);
  });

  const [nextAlertId] = queuedAlertIds;
  useEffect(() => {
    if (nextAlertId && !isPaused) openAlert(nextAlertId);
  }, [nextAlertId, isPaused]);
}
