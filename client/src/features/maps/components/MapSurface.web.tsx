import 'maplibre-gl/dist/maplibre-gl.css';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { FrameReservation } from '../browser/FrameReservation';
import { MapContext } from '../browser/mapContext';
import { useBaseMapStyle } from '../browser/useBaseMapStyle';
import { useMapInstance } from '../browser/useMapInstance';
import { useMapLibrary } from '../browser/useMapLibrary';
import { useTileFailure } from '../browser/useTileFailure';
import { useMapTheme } from '../hooks/useMapTheme';
import type { MapSurfaceProps } from './mapProps';
import { MapText } from './MapText';

const NOT_LOADED_TEXT = 'The map is waiting for a connection';
const UNSUPPORTED_TEXT = 'This browser can’t draw maps. Try another one.';

export function MapSurface(props: MapSurfaceProps): ReactNode {
  const { colors } = useMapTheme();
  const { library, hasDownloadFailed } = useMapLibrary();
  const { style, attribution } = useBaseMapStyle();
  const { containerRef, context, isUnsupported } = useMapInstance(library, style, props);
  const hasTileFailed = useTileFailure(context?.map);

  return (
    <>
      {/* It is no stacking context, so a marker with a `zIndex` is drawn above the attribution. */}
      <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />
      {context && (
        <MapContext value={context}>
          {!props.isInteractive && <FrameReservation {...props} />}
          {props.children}
        </MapContext>
      )}
      <View className="pointer-events-none absolute" style={props.padding}>
        {isUnsupported || hasDownloadFailed ? (
          <View className="flex-1 items-center justify-center gap-2 px-4">
            <Icon icon={MapIcon} size={24} color="muted" />
            <Text variant="small" color="muted" className="text-center">
              {isUnsupported ? UNSUPPORTED_TEXT : NOT_LOADED_TEXT}
            </Text>
          </View>
        ) : (
          <MapText
            color="muted"
            className="absolute bottom-1 left-2 rounded px-1"
            style={{ fontSize: 10, backgroundColor: colors.land }}
          >
            {hasTileFailed ? NOT_LOADED_TEXT : attribution}
          </MapText>
        )}
      </View>
    </>
  );
}
