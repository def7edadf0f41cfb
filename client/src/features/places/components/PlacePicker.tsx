import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Place } from '@ghatline/domain/maps/placeSchemas';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNearbyCoordinate } from '../../location/hooks/useNearbyCoordinate';
import { addRecentPlace, clearRecentPlaces, useRecentPlaceStore } from '../recentPlaceStore';
import { CurrentLocationRow } from './CurrentLocationRow';
import { MapPointPicker } from './MapPointPicker';
import { PlaceList } from './PlaceList';
import { PlaceSearchModal } from './PlaceSearchModal';
import { SuggestedPlaces } from './SuggestedPlaces';

interface PlacePickerProps {
  isOpen: boolean;
  title: string;
  /** Ranks the results and centres the map. The default is the rider's position or city. */
  near?: Coordinate | null;
  startsOnMap?: boolean;
  /** The caller then closes the picker, or changes `title` to ask for another place. */
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlacePicker({
  isOpen,
  title,
  near,
  startsOnMap = false,
  onSelect,
  onClose,
}: PlacePickerProps): ReactNode {
  const nearbyCoordinate = useNearbyCoordinate();
  const recentPlaces = useRecentPlaceStore((state) => state.places);
  const [isMapOpen, setIsMapOpen] = useState(startsOnMap);
  if (!isOpen) return null;

  const origin = near ?? nearbyCoordinate;
  const openMap = (): void => setIsMapOpen(true);
  const closeMap = startsOnMap ? onClose : (): void => setIsMapOpen(false);

  function selectPlace(place: Place): void {
    addRecentPlace(place);
    setIsMapOpen(startsOnMap);
    onSelect(place);
  }

  return (
    <PlaceSearchModal
      title={title}
      scope="places"
      origin={origin}
      onSelect={selectPlace}
      onClose={isMapOpen ? closeMap : onClose}
      emptyAction={
        <Button
          label="Choose on map"
          icon={MapIcon}
          variant="outline"
          size="medium"
          onPress={openMap}
        />
      }
      replacementScreen={
        isMapOpen && (
          <MapPointPicker
            key={title}
            title={title}
            origin={origin}
            onSelect={selectPlace}
            onBack={closeMap}
          />
        )
      }
    >
      <DividedList>
        <CurrentLocationRow onSelect={selectPlace} />
        <ListRow
          leading={<IconTile icon={MapIcon} tone="green" />}
          title="Choose on map"
          onPress={openMap}
        />
      </DividedList>
      {recentPlaces.length > 0 && (
        <>
          <SectionHeader title="Recent" action={{ label: 'Clear', onPress: clearRecentPlaces }} />
          <PlaceList places={recentPlaces} onSelect={selectPlace} />
        </>
      )}
      <SuggestedPlaces
        title="Worth the ride"
        origin={origin}
        excludedPlaces={recentPlaces}
        onSelect={selectPlace}
      />
    </PlaceSearchModal>
  );
}
