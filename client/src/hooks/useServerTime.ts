import { SECOND_MS } from '@ghatline/domain/common/time';
import { getServerTimeMs } from '../api/serverClock';
import { usePolledValue } from './usePolledValue';

const RENDER_INTERVAL_MS = 30 * SECOND_MS;

/** `getServerTimeMs` for a component, which then renders again twice a minute. */
export function useServerTime(): number {
  usePolledValue(() => Math.floor(getServerTimeMs() / RENDER_INTERVAL_MS), SECOND_MS);
  return getServerTimeMs();
}
