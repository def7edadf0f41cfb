import type { Fix } from '@ghatline/domain/tracking/pings';
import { isPingDue } from '../../tracking/core/trackedRide';
import type { LocationConsumer } from '../../tracking/location/locationService';
import { toSosFix, updateOwnAlert, useSosStore } from './sosStore';
import { synchronizeSos } from './synchronizeSos';

/** Reports the position during an alert, whatever the rider's sharing settings are. */
export function createSosConsumer(): LocationConsumer {
  let lastReport: { alertId: string; position: Fix } | null = null;
  return {
    needsLocation: () => useSosStore.getState().ownAlert !== null,
    subscribe: useSosStore.subscribe,

    async handleFixes({ apiClient }, position) {
      const { ownAlert } = useSosStore.getState();
      if (!ownAlert) return;
      const lastPosition = lastReport?.alertId === ownAlert.id ? lastReport.position : null;
      if (!isPingDue(lastPosition, position)) return;
      lastReport = { alertId: ownAlert.id, position };
      updateOwnAlert(ownAlert.id, { fix: toSosFix(position) });
      // This also retries an undelivered alert while the screen is locked and timers sleep.
      await synchronizeSos(apiClient);
    },
  };
}
