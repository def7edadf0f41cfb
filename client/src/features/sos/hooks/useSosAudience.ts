import type { SosAudience } from '@ghatline/domain/sos/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useSosStore } from '../sending/sosStore';

/** Keeps the phone's copy of who an SOS goes to current, and returns that copy. */
export function useSosAudience(): Pick<UseQueryResult<SosAudience>, 'data' | 'error' | 'refetch'> {
  // The SOS store persists it, and an older copy in the query cache would replace that one.
  const { data, error, refetch } = useApiQuery(
    'getSosAudience',
    {},
    { meta: { isPersisted: false } },
  );
  useEffect(() => {
    if (data) useSosStore.setState({ audience: data });
  }, [data]);
  return { data: useSosStore((state) => state.audience) ?? undefined, error, refetch };
}
