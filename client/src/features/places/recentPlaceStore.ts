import type { Place } from '@ghatline/domain/maps/placeSchemas';
import { createPersistedStore } from '../../session/createPersistedStore';

const MAX_RECENT_PLACE_COUNT = 5;

interface RecentPlaceState {
  /** Latest first. */
  places: Place[];
}

export const useRecentPlaceStore = createPersistedStore<RecentPlaceState>('recentPlaces', {
  places: [],
});

export function addRecentPlace(place: Place): void {
  useRecentPlaceStore.setState(({ places }) => {
    const otherPlaces = places.filter(
      ({ label, description }) => label !== place.label || description !== place.description,
    );
    return { places: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}

export function clearRecentPlaces(): void {
  useRecentPlaceStore.setState({ places: [] });
}
