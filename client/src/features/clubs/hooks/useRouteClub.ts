import type { Club } from '@ghatline/domain/clubs/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '../../../api/useApiQuery';

/** The club of the current `/club/[id]` route. */
export function useRouteClub(): { clubId: string; clubQuery: UseQueryResult<Club> } {
  const { id: clubId } = useLocalSearchParams<{ id: string }>();
  return { clubId, clubQuery: useApiQuery('getClub', { clubId }) };
}
