import { formatKilometres } from '@ghatline/domain/common/format';
import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import type { Place, PlaceKind } from '@ghatline/domain/maps/placeSchemas';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Castle from 'lucide-react-native/icons/castle';
import Fuel from 'lucide-react-native/icons/fuel';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Signpost from 'lucide-react-native/icons/signpost';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { DividedList } from '../../../components/DividedList';
import { IconTile } from '../../../components/IconTile';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';

const KIND_ICONS: Record<PlaceKind, LucideIcon> = {
  city: Building,
  town: House,
  village: House,
  neighbourhood: Signpost,
  region: MapIcon,
  pass: MountainSnow,
  hill: Mountain,
  water: WavesHorizontal,
  park: Trees,
  fort: Castle,
  landmark: Landmark,
  fuel: Fuel,
  food: Utensils,
  hospital: Hospital,
  hotel: BedDouble,
  workshop: Wrench,
  point: MapPin,
};

interface PlaceListProps {
  places: Place[];
  /** When set, rows show their distance, which tells apart branches of one name. */
  origin?: Coordinate;
  onSelect: (place: Place) => void;
}

/** `origin` is accurate to about 1 km, so a shorter distance is left out. */
function formatSubtitle(place: Place, origin: Coordinate = place): string {
  const distanceKm = Math.round(calculateDistanceKm(origin, place));
  return joinFacts([place.description, distanceKm > 0 && formatKilometres(distanceKm)]);
}

export function PlaceList({ places, origin, onSelect }: PlaceListProps): ReactNode {
  return (
    <DividedList>
      {places.map((place) => (
        <ListRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          leading={<IconTile icon={KIND_ICONS[place.kind]} />}
          title={place.label}
          subtitle={formatSubtitle(place, origin)}
          hasChevron={false}
          onPress={() => onSelect(place)}
        />
      ))}
    </DividedList>
  );
}
