import type { Place } from '@ghatline/domain/maps/placeSchemas';
import { getWaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { PlacePicker } from '../../places/components/PlacePicker';
import { formatWaypointKind } from '../core/rideLabels';
import type { RouteEdit, RoutePlan } from '../core/routePlan';
import { RenameWaypointSheet } from './RenameWaypointSheet';

export interface OverlayState {
  /** `search` and `map` choose the place of the waypoint at `index`. `newStop` inserts one there. */
  view: 'menu' | 'rename' | 'search' | 'map' | 'newStop';
  index: number;
}

interface WaypointOverlayProps extends OverlayState, Pick<RoutePlan, 'waypoints'> {
  onEdit: (edit: RouteEdit) => void;
  onStateChange: (state: OverlayState | null) => void;
}

export function WaypointOverlay({
  view,
  index,
  waypoints,
  onEdit,
  onStateChange,
}: WaypointOverlayProps): ReactNode {
  const label = waypoints[index]?.label ?? '';
  const kind = getWaypointKind(index, waypoints.length);
  const closeOverlay = (): void => onStateChange(null);

  function selectPlace(place: Place): void {
    const waypoint = { lat: place.lat, lng: place.lng, label: place.label };
    if (view === 'newStop') {
      onEdit({ type: 'addStop', waypoint });
      return closeOverlay();
    }
    onEdit({ type: 'replace', index, waypoint });
    // The picker stays open while the other end of the route is still missing.
    const nextIndex = waypoints.findIndex((other, otherIndex) => !other && otherIndex !== index);
    onStateChange(nextIndex < 0 ? null : { view, index: nextIndex });
  }

  if (view === 'rename') {
    return (
      <RenameWaypointSheet
        label={label}
        onRename={(newLabel) => onEdit({ type: 'rename', index, label: newLabel })}
        onClose={closeOverlay}
      />
    );
  }

  if (view === 'menu') {
    const actions = [
      {
        label: 'Change place',
        icon: MapPin,
        onPress: () => onStateChange({ view: 'search', index }),
      },
      { label: 'Rename', icon: Pencil, onPress: () => onStateChange({ view: 'rename', index }) },
      index > 0 && {
        label: 'Move up',
        icon: ArrowUp,
        onPress: () => onEdit({ type: 'move', index, offset: -1 }),
      },
      index < waypoints.length - 1 && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => onEdit({ type: 'move', index, offset: 1 }),
      },
      waypoints.length > 2 && {
        label: 'Remove',
        icon: X,
        isDestructive: true,
        onPress: () => onEdit({ type: 'remove', index }),
      },
    ];
    return (
      <ActionSheet
        isOpen
        title={label}
        subtitle={formatWaypointKind(kind, index)}
        actions={actions.filter((action) => action !== false)}
        onClose={closeOverlay}
      />
    );
  }

  return (
    <PlacePicker
      isOpen
      title={view === 'newStop' ? 'Add a stop' : `Choose the ${kind}`}
      near={view === 'newStop' ? waypoints[index - 1] : (waypoints[index] ?? waypoints[index - 1])}
      startsOnMap={view === 'map'}
      onSelect={selectPlace}
      onClose={closeOverlay}
    />
  );
}
