import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Place } from '@ghatline/domain/maps/placeSchemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { PlaceList } from './PlaceList';

interface SuggestedPlacesProps {
  title: string;
  origin: Coordinate | undefined;
  citiesOnly?: boolean;
  /** Places that the screen already lists. */
  excludedPlaces?: Place[];
  onSelect: (place: Place) => void;
}

export function SuggestedPlaces({
  title,
  origin,
  citiesOnly,
  excludedPlaces = [],
  onSelect,
}: SuggestedPlacesProps): ReactNode {
  const suggestions = useApiQuery(
    'suggestPlaces',
    { lat: origin?.lat, lng: origin?.lng, citiesOnly },
    { staleTime: 'static' },
  );
  const excludedLabels = excludedPlaces.map(({ label }) => label);
  return (
    <QueryView query={suggestions} skeleton={<ListSkeleton leading="tile" />}>
      {({ items }) => {
        const places = items.filter(({ label }) => !excludedLabels.includes(label));
        return (
          places.length > 0 && (
            <>
              <SectionHeader title={title} />
              <PlaceList places={places} onSelect={onSelect} />
            </>
          )
        );
      }}
    </QueryView>
  );
}
