import type { Place } from '@ghatline/domain/maps/placeSchemas';
import type { ReactNode } from 'react';
import { useNearbyCoordinate } from '../../location/hooks/useNearbyCoordinate';
import { PlaceSearchModal } from './PlaceSearchModal';
import { SuggestedPlaces } from './SuggestedPlaces';

interface CityPickerProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (city: Place) => void;
}

export function CityPicker({ isOpen, onClose, onSelect }: CityPickerProps): ReactNode {
  const origin = useNearbyCoordinate();
  if (!isOpen) return null;

  function selectCity(city: Place): void {
    onSelect(city);
    onClose();
  }

  return (
    <PlaceSearchModal
      title="Choose a city"
      scope="cities"
      origin={origin}
      onSelect={selectCity}
      onClose={onClose}
    >
      <SuggestedPlaces title="Suggested" origin={origin} citiesOnly onSelect={selectCity} />
    </PlaceSearchModal>
  );
}
