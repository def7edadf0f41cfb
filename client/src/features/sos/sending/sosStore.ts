import { findAlertFix, type SosFix } from '@ghatline/domain/sos/fix';
import { isAlertLive } from '@ghatline/domain/sos/policy';
import type { SosAlert, SosAudience, SosEndState } from '@ghatline/domain/sos/schemas';
import type { Fix } from '@ghatline/domain/tracking/pings';
import { getServerTimeMs } from '../../../api/serverClock';
import { createPersistedStore } from '../../../session/createPersistedStore';

export interface OwnAlert {
  id: string;
  /** By the server's clock. */
  raisedAt: string;
  /** Whether the server is known to have the alert. */
  isDelivered: boolean;
  fix: SosFix | null;
  /** The `fixAt` of the last fix that the server received. */
  reportedFixAt?: string;
}

interface SosState {
  /** Kept apart from the query cache, which may drop an entry, for the SMS composer. */
  audience: SosAudience | null;
  ownAlert: OwnAlert | null;
  /** The ends that the server has not confirmed, oldest first. */
  pendingEnds: { alertId: string; state: SosEndState }[];
}

export const useSosStore = createPersistedStore<SosState>('sos', {
  audience: null,
  ownAlert: null,
  pendingEnds: [],
});

/** Null `changes` remove the alert. It does nothing unless `alertId` is the current alert. */
export function updateOwnAlert(alertId: string, changes: Partial<OwnAlert> | null): void {
  const { ownAlert } = useSosStore.getState();
  if (ownAlert?.id === alertId)
    useSosStore.setState({ ownAlert: changes && { ...ownAlert, ...changes } });
}

export function toSosFix({ lat, lng, timestampMs }: Fix): SosFix {
  return { lat, lng, fixAt: new Date(getServerTimeMs(timestampMs)).toISOString() };
}

/** Follows the server's copy of the rider's alert, which another device may have sent or ended. */
export function applyServerAlert(alert: SosAlert): void {
  const { id, createdAt: raisedAt } = alert;
  const { ownAlert, pendingEnds } = useSosStore.getState();
  const isLive = isAlertLive(alert, getServerTimeMs());
  if (ownAlert) {
    updateOwnAlert(id, isLive ? { isDelivered: true } : null);
  } else if (isLive && !pendingEnds.some(({ alertId }) => alertId === id)) {
    const fix = findAlertFix(alert);
    useSosStore.setState({
      ownAlert: { id, raisedAt, isDelivered: true, fix, reportedFixAt: fix?.fixAt },
    });
  }
}
