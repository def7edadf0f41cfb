import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { LiveRosterEntry } from '../../../ports/repositories/TrackingRepository';
import type { Dependencies } from '../../common/Dependencies';
import { createEventCache } from '../../common/eventCache';

/** A ride's joined riders by user id. */
export type LiveRoster = Map<string, LiveRosterEntry>;

/** Returns a function whose result reflects every event received before it resolves. */
export function createRosterCache({
  database,
  eventBus,
}: Pick<Dependencies, 'database' | 'eventBus'>): (rideId: string) => Promise<LiveRoster> {
  const cache = createEventCache(eventBus, {
    maxEntries: 10_000,
    ttlMs: MINUTE_MS,
    async loadValue(rideId) {
      const entries = await database.tracking.listRoster(rideId);
      return new Map(entries.map((entry) => [entry.userId, entry]));
    },
  });
  eventBus.addListener((event) => {
    switch (event.type) {
      case 'participant_changed':
      case 'ride_changed':
      case 'ride_state_changed':
      case 'sharing_stopped':
        cache.invalidateKey(event.rideId);
    }
  });

  return async (rideId) => {
    for (;;) {
      const loading = cache.getValue(rideId);
      const roster = await loading;
      // An event that arrived during the load may have withdrawn a consent that the load still saw.
      if (!eventBus.isConnected() || cache.getValue(rideId) === loading) return roster;
    }
  };
}
