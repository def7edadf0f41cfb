import { formatRouteSummary } from '@ghatline/domain/maps/routeFormat';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNearbyCoordinate } from '../../location/hooks/useNearbyCoordinate';
import { ExpandableRouteMap } from '../../maps/components/ExpandableRouteMap';
import { MapView } from '../../maps/components/MapView';
import { RouteMap } from '../../maps/components/RouteMap';
import type { RoutePlan } from '../core/routePlan';
import type { RoutePreview } from './useRoutePreview';

const REGION_ZOOM = 7;
const LABEL_PADDING = { top: 40 };
const LABEL_CLASS_NAME =
  'absolute right-2 top-2 min-h-8 max-w-[94%] flex-row items-center gap-2 rounded-xl border border-border bg-surface px-3';

interface RoutePreviewMapProps extends Pick<RoutePlan, 'waypoints'> {
  preview: RoutePreview;
  onChooseOnMap: () => void;
}

export function RoutePreviewMap({
  waypoints,
  preview: { route, status },
  onChooseOnMap,
}: RoutePreviewMapProps): ReactNode {
  const center = useNearbyCoordinate();

  if (waypoints.includes(null)) {
    return (
      <View>
        {center && !waypoints.some(Boolean) ? (
          <MapView
            accessibilityLabel="Map"
            camera={{ center, zoom: REGION_ZOOM }}
            padding={LABEL_PADDING}
            className="h-40"
          />
        ) : (
          <RouteMap waypoints={waypoints} padding={LABEL_PADDING} className="h-40" />
        )}
        <Touchable className="absolute inset-0" onPress={onChooseOnMap}>
          <View className={LABEL_CLASS_NAME}>
            <MaxFontScaleContext value={1.3}>
              <IconText icon={MapPin} variant="smallLabel" color="foreground" iconColor="primary">
                Tap the map to choose
              </IconText>
            </MaxFontScaleContext>
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <View>
      <ExpandableRouteMap
        title="Route"
        waypoints={waypoints}
        route={route}
        padding={LABEL_PADDING}
        className="h-40"
      />
      {(route !== undefined || status === 'loading') && (
        <View aria-live="polite" className={LABEL_CLASS_NAME}>
          {status === 'loading' ? <Spinner /> : <Icon icon={RouteIcon} size={16} color="muted" />}
          <Text
            variant="smallLabel"
            color={status === 'current' ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            className="shrink"
          >
            {route ? formatRouteSummary(route) : 'Finding the route'}
          </Text>
        </View>
      )}
    </View>
  );
}
