import { formatDuration } from '@ghatline/domain/common/format';
import { isRideOpen } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { openInMaps } from '../../../platform/openInMaps';
import { WaypointSymbol } from '../../maps/components/WaypointSymbol';
import { describeAudience } from '../core/rideLabels';

export function RouteStops({ ride }: { ride: Ride }): ReactNode {
  const lastIndex = ride.waypoints.length - 1;
  return (
    <>
      <SectionHeader title="Route" detail={`${formatDuration(ride.durationMinutes)} of riding`} />
      <Card padding="rows">
        <DividedList>
          {ride.waypoints.map((waypoint, index) => {
            const kind = index === 0 ? 'start' : index === lastIndex ? 'end' : 'stop';
            return (
              <ListRow
                key={index}
                leading={<WaypointSymbol kind={kind} />}
                title={waypoint.label}
                subtitle={{ start: 'Start', stop: `Stop ${index}`, end: 'End' }[kind]}
                accessibilityLabel={`Open ${waypoint.label} in maps`}
                trailing={<Icon icon={ExternalLink} color="muted" />}
                onPress={() => void openInMaps(waypoint)}
              />
            );
          })}
        </DividedList>
      </Card>
      {isRideOpen(ride) && (
        <IconText icon={ride.visibility === 'public' ? Globe : Lock} className="justify-center">
          {describeAudience(ride)}
        </IconText>
      )}
    </>
  );
}
