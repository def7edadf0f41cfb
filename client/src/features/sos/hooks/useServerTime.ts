import { getServerTimeMs } from '../../../api/serverClock';
import { useCurrentTime } from '../../rides/hooks/useCurrentTime';

/** The server's time, by which the age of a fix is judged. It renders again twice a minute. */
export function useServerTime(): number {
  useCurrentTime();
  return getServerTimeMs();
}
