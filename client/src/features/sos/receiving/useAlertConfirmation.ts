import { isTransientError } from '../../../api/errorPredicates';
import { useApiQuery } from '../../../api/useApiQuery';
import { useIsInForeground } from './useIsInForeground';

const RETRY_DELAY_MS = 3000;

/** Confirms only in the foreground: a rider whose phone is in a pocket should get the SMS too. */
export function useAlertConfirmation(alertId: string): void {
  const isInForeground = useIsInForeground();
  useApiQuery(
    'confirmSosAlert',
    { alertId },
    {
      enabled: isInForeground,
      staleTime: 'static',
      retry: (_failureCount, error) => isTransientError(error),
      retryDelay: RETRY_DELAY_MS,
    },
  );
}
