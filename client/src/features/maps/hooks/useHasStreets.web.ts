import { useApiQuery } from '../../../api/useApiQuery';

export function useHasStreets(): boolean {
  return useApiQuery('getBaseMap', {}).data?.hasStreets ?? true;
}
