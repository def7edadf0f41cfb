import { formatRouteDuration } from '@ghatline/domain/maps/routeFormat';
import { getWaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import { isRideOpen } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { openInMaps } from '../../../platform/openInMaps';
import { WaypointSymbol } from '../../maps/components/WaypointSymbol';
import { RouteEstimateNote } from '../components/RouteEstimateNote';
import { describeAudience, formatWaypointKind } from '../core/rideLabels';

export function RouteStops({ ride }: { ride: Ride }): ReactNode {
  return (
    <>
      <SectionHeader title="Route" detail={formatRouteDuration(ride)} />
      <ListCard>
        {ride.waypoints.map((waypoint, index) => {
          const kind = getWaypointKind(index, ride.waypoints.length);
          return (
            <ListRow
              key={index}
              leading={<WaypointSymbol kind={kind} />}
              title={waypoint.label}
              subtitle={formatWaypointKind(kind, index)}
              accessibilityLabel={`Open ${waypoint.label} in maps`}
              trailing={<Icon icon={ExternalLink} color="muted" />}
              onPress={() => void openInMaps(waypoint)}
            />
          );
        })}
      </ListCard>
      {ride.isApproximate && isRideOpen(ride) && <RouteEstimateNote />}
      {isRideOpen(ride) && (
        <IconText icon={ride.visibility === 'public' ? Globe : Lock}>
          {describeAudience(ride)}
        </IconText>
      )}
    </>
  );
}
