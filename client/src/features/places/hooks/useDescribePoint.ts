import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Place } from '@ghatline/domain/maps/placeSchemas';
import { usePorts } from '../../../ports/Ports';

const UNNAMED_POINT = {
  label: 'Dropped pin',
  description: '',
  kind: 'point',
  district: null,
  state: null,
} as const;

/** The returned function never rejects: a point is still usable when the server cannot name it. */
export function useDescribePoint(): (coordinate: Coordinate) => Promise<Place> {
  const { apiClient } = usePorts();
  return async ({ lat, lng }) => {
    const page = await apiClient.reverseGeocode({ lat, lng }).catch(() => null);
    return page?.items[0] ?? { ...UNNAMED_POINT, lat, lng };
  };
}
