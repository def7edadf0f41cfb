import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApiAction } from '../../../api/useApiMutation';
import { showToast } from '../../../components/feedback/toastStore';

/**
 * Completes a connection with the locker's answer, which arrives in the route's parameters.
 * Returns whether that is in progress.
 */
export function useLockerCallback(): boolean {
  const { state, code } = useLocalSearchParams<{ state?: string; code?: string }>();
  const completion = useApiAction(async (_input: void, apiClient) => {
    if (state && code) await apiClient.completeLockerConnection({ state, code });
    else showToast('Your locker wasn’t connected');
  });
  const completeConnection = useEffectEvent(() =>
    completion.mutate(undefined, {
      onSettled: () => router.setParams({ state: undefined, code: undefined }),
    }),
  );
  useEffect(() => {
    if (state) completeConnection();
  }, [state]);
  return Boolean(state) && (completion.isIdle || completion.isPending);
}
