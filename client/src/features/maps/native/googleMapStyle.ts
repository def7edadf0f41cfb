import type { MapColors } from '@ghatline/domain/maps/mapColors';
import type { MapStyleElement } from 'react-native-maps';

const HIDDEN = [{ visibility: 'off' }];

/** Gives Android's map the colours of our own base map, also without borders. */
export function buildGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.placeLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.minorRoad }] },
    {
      featureType: 'road.arterial',
      elementType: 'geometry',
      stylers: [{ color: colors.secondaryRoad }],
    },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{ color: colors.majorRoad }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
