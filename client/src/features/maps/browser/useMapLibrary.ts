import { useCallback, useEffect, useState } from 'react';
import type { MapLibreModule } from './mapContext';
import { useRetryWhileOnline } from './useRetryWhileOnline';

/** Downloads MapLibre when the first map is shown. */
export function useMapLibrary(): { library: MapLibreModule | null; hasDownloadFailed: boolean } {
  const [library, setLibrary] = useState<MapLibreModule | null>(null);
  const [hasRejected, setHasRejected] = useState(false);
  const hasDownloadFailed = hasRejected && !library;

  const loadLibrary = useCallback(() => {
    import('maplibre-gl').then(setLibrary, () => setHasRejected(true));
  }, []);
  useEffect(loadLibrary, [loadLibrary]);
  useRetryWhileOnline(hasDownloadFailed, loadLibrary);

  return { library, hasDownloadFailed };
}
