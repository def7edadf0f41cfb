import { buildMapStyle } from '@ghatline/domain/maps/mapStyle';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { usePorts } from '../../../ports/Ports';
import { useMapTheme } from '../hooks/useMapTheme';

interface BaseMapStyle {
  /** Null while the base map's version is being requested. */
  style: StyleSpecification | null;
  attribution: string | undefined;
}

export function useBaseMapStyle(): BaseMapStyle {
  const { serverUrl } = usePorts();
  const { theme } = useMapTheme();
  const { data, isPaused, isFetched, failureCount } = useApiQuery('getBaseMap', {});
  // The route and the markers are worth drawing even when the server cannot be reached.
  const isUnreachable = isPaused || isFetched || failureCount > 0;
  const version = data?.version ?? (isUnreachable ? 'unknown' : null);

  const style = useMemo(
    () => (version === null ? null : buildMapStyle({ theme, serverUrl, version })),
    [theme, serverUrl, version],
  );
  return { style, attribution: data?.attribution };
}
