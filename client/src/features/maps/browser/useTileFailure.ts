import { BASE_SOURCE_ID } from '@ghatline/domain/maps/mapStyle';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { useRetryWhileOnline } from './useRetryWhileOnline';

/** Returns whether a base map tile failed to load, and requests the tiles again until none does. */
export function useTileFailure(map: MapLibreMap | undefined): boolean {
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const subscription = map?.on('error', (event) => {
      if (!('tile' in event)) return reportError(event.error);
      setHasFailed(true);
      // MapLibre draws no frame after a failed tile, and fires `load` and `idle` only in a frame.
      map.triggerRepaint();
    });
    return () => subscription?.unsubscribe();
  }, [map]);

  useRetryWhileOnline(hasFailed, () => {
    setHasFailed(false);
    map?.refreshTiles(BASE_SOURCE_ID);
  });

  return hasFailed;
}
