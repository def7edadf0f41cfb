import type * as MapLibre from 'maplibre-gl';
import { createContext, useContext } from 'react';

export type MapLibreModule = typeof MapLibre;

export interface MapContextValue {
  /** Handed down, because a static import would put MapLibre into the first bundle. */
  library: MapLibreModule;
  map: MapLibre.Map;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const value = useContext(MapContext);
  if (!value) throw new Error('MapMarker and RouteLine must be rendered inside MapView');
  return value;
}
