import type { ApiClient, ApiResult } from '@ghatline/domain/contract/apiClient';
import type { EndpointName, RequestInput } from '@ghatline/domain/contract/endpoints';
import { ApiError } from '@ghatline/domain/contract/errors';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { showErrorToast, showToast } from '../components/feedback/toastStore';
import { resolveWithin } from '../platform/resolveWithin';
import { usePorts } from '../ports/Ports';
import { describeError } from './describeError';

const MAX_REFRESH_WAIT_MS = 2000;

/** These refusals mean that the screen offered an action on data that has since changed. */
const STALE_DATA_STATUSES = [403, 404, 409];

export interface MutationOptions<Input, Result> {
  /** Shown in a toast. */
  successText?: string | ((result: Result, input: Input) => string | undefined);
  /** Runs before the visible data refreshes, so navigate and close sheets here. */
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the error toast. */
  onError?: (error: Error, input: Input) => void;
}

export function showRequestError(error: unknown): void {
  showErrorToast(describeError(error));
}

/**
 * Runs a write of one or more requests. After a success it stays pending until the visible data
 * has refreshed, so that a button never returns to its old label in between.
 */
export function useApiAction<Input = void, Result = unknown>(
  runAction: (input: Input, apiClient: ApiClient) => Promise<Result>,
  { successText, onSuccess, onError = showRequestError }: MutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runAction(input, apiClient),
    async onSuccess(result, input) {
      const text = typeof successText === 'function' ? successText(result, input) : successText;
      if (text) showToast(text);
      onSuccess?.(result, input);
      await resolveWithin(queryClient.invalidateQueries(), MAX_REFRESH_WAIT_MS);
    },
    onError(error, input) {
      onError(error, input);
      if (error instanceof ApiError && STALE_DATA_STATUSES.includes(error.status)) {
        void queryClient.invalidateQueries();
      }
    },
  });
}

/** `useApiAction` for a single endpoint. */
export function useApiMutation<Name extends EndpointName>(
  name: Name,
  options?: MutationOptions<RequestInput<Name>, ApiResult<Name>>,
): UseMutationResult<ApiResult<Name>, Error, RequestInput<Name>> {
  return useApiAction((input, apiClient) => apiClient[name](input), options);
}
