import { type ReactNode, useId, useMemo } from 'react';
import { buildRouteOverlay } from '../browser/overlays';
import { useOverlay } from '../browser/useOverlay';
import { useMapTheme } from '../hooks/useMapTheme';
import { useRouteSections } from '../hooks/useRouteSections';
import type { RouteLineProps } from './mapProps';

export function RouteLine({ route }: RouteLineProps): ReactNode {
  const sourceId = useId();
  const { colors } = useMapTheme();
  const sections = useRouteSections(route);
  const overlay = useMemo(
    () => buildRouteOverlay(sourceId, sections, colors),
    [sourceId, sections, colors],
  );
  useOverlay(overlay);
  return null;
}
