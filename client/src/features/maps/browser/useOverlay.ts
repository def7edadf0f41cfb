import { FIRST_LABEL_LAYER_ID } from '@ghatline/domain/maps/mapStyle';
import type { GeoJSONSourceSpecification, LayerSpecification } from 'maplibre-gl';
import { useEffect } from 'react';
import { useMapContext } from './mapContext';

export interface Overlay {
  sourceId: string;
  data: GeoJSONSourceSpecification['data'];
  layers: LayerSpecification[];
}

/** Shows a GeoJSON source and its layers on the map, for as long as `overlay` keeps its identity. */
export function useOverlay(overlay: Overlay | null): void {
  const { map } = useMapContext();

  useEffect(() => {
    // A map has no style after it is removed, or while its WebGL context is lost.
    if (!overlay || !map.style) return;
    const { sourceId, data, layers } = overlay;
    map.addSource(sourceId, { type: 'geojson', data });
    for (const layer of layers) {
      // The topmost symbols are placed first, and so displace the base map's labels.
      map.addLayer(layer, layer.type === 'symbol' ? undefined : FIRST_LABEL_LAYER_ID);
    }
    return () => {
      if (!map.style) return;
      for (const layer of layers) map.removeLayer(layer.id);
      map.removeSource(sourceId);
    };
  }, [map, overlay]);
}
