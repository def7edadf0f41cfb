import type { Ports } from '@ghatline/client/src/ports/Ports';
import { createPolledLocationUpdates } from './polledLocationUpdates';

/** A phone uses its real location, by polling, since Expo Go cannot run the background task. */
export function createLocationFakes({ locationProvider }: Ports): Partial<Ports> {
  return { locationUpdates: createPolledLocationUpdates(locationProvider) };
}
