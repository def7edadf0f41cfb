import type { ApiResult } from '@ghatline/domain/contract/apiClient';
import type { EndpointName, RequestInput } from '@ghatline/domain/contract/endpoints';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../ports/Ports';
import { createQueryOptions } from './queryOptions';
import { useIsSubscribed } from './useIsSubscribed';

/** Reads an endpoint through the cache. A covered screen refetches when it is focused again. */
export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  options?: Omit<UseQueryOptions<ApiResult<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ApiResult<Name>> {
  const { apiClient } = usePorts();
  const subscribed = useIsSubscribed();
  return useQuery({ ...createQueryOptions(apiClient, name, input), subscribed, ...options });
}
