import type { Place } from '@ghatline/domain/maps/placeSchemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { resetOnSignOut } from '../../session/sessionStore';

const MAX_RECENT_PLACE_COUNT = 5;

interface RecentPlaceState {
  /** Latest first. */
  places: Place[];
}

export const useRecentPlaceStore = create<RecentPlaceState>()(
  persist((): RecentPlaceState => ({ places: [] }), {
    name: 'ghatline.recentPlaces',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
resetOnSignOut(useRecentPlaceStore);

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
