import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Place } from '@ghatline/domain/maps/placeSchemas';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/ListRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { MapMarker } from '../../maps/components/MapMarker';
import { MapView } from '../../maps/components/MapView';
import { useDescribePoint } from '../hooks/useDescribePoint';

/** Shows a city and the towns within a morning's ride of it. */
const INITIAL_ZOOM = 8;

interface MapPointPickerProps {
  title: string;
  origin: Coordinate | undefined;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

/** The pin fills the upper half of its box, so that its tip is on the coordinate. */
function DroppedPin({ coordinate }: { coordinate: Coordinate }): ReactNode {
  return (
    <MapMarker coordinate={coordinate}>
      <View className="h-24 w-9 items-center">
        <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-white bg-primary">
          <Icon icon={MapPin} color="on-primary" />
        </View>
        <View className="h-3 w-0.5 bg-foreground" />
      </View>
    </MapMarker>
  );
}

export function MapPointPicker({
  title,
  origin,
  onSelect,
  onBack,
}: MapPointPickerProps): ReactNode {
  // A position that arrives later must not move the map under the rider's finger.
  const [initialCamera] = useState(origin ? { center: origin, zoom: INITIAL_ZOOM } : { fit: [] });
  const lookup = useMutation({ mutationFn: useDescribePoint() });
  const { variables: coordinate, data: place } = lookup;

  return (
    <Screen
      isInDialog
      title={title}
      onNavigate={onBack}
      body="fixed"
      footer={
        <MaxFontScaleContext value={1.3}>
          <View aria-live="polite" className="-my-2 min-h-16 justify-center">
            <ListRow
              leading={<IconTile icon={MapPin} tone={place ? 'green' : 'neutral'} />}
              title={
                place?.label ?? (coordinate ? 'Finding the place…' : 'Tap the map to drop a pin')
              }
              subtitle={place?.description}
            />
          </View>
          <Button
            label="Use this point"
            isDisabled={!coordinate}
            isLoading={lookup.isPending}
            onPress={() => place && onSelect(place)}
          />
        </MaxFontScaleContext>
      }
    >
      <MapView
        accessibilityLabel="Map. Tap to drop a pin."
        camera={coordinate ? null : initialCamera}
        isInteractive
        onPress={(point) => lookup.mutate(point)}
        className="flex-1"
      >
        {coordinate && <DroppedPin coordinate={coordinate} />}
      </MapView>
    </Screen>
  );
}
