import type { Ports } from '@ghatline/client/src/ports/Ports';

/** A phone uses its real location. */
export function createLocationFakes(_ports: Ports): Partial<Ports> {
  return {};
}
