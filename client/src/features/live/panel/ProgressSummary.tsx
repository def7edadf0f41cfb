import { formatKilometres, formatTime } from '@ghatline/domain/common/format';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { ReactNode } from 'react';
import { getServerTimeMs } from '../../../api/serverClock';
import { Text } from '../../../components/Text';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { calculateDistanceAhead, calculateRemainingMinutes } from '../../guidance/core/progress';
import { useGuidance } from '../../guidance/guidanceStore';

const DETAIL_PROPS = { variant: 'small', color: 'muted', numberOfLines: 1 } as const;

function Distance({ distanceKm, caption }: { distanceKm: number; caption: string }): ReactNode {
  return (
    <Text color="muted">
      <Text variant="title" isTabular>
        {formatKilometres(distanceKm)}
      </Text>{' '}
      {caption}
    </Text>
  );
}

export function ProgressSummary({ ride, route }: { ride: Ride; route: GuidedRoute }): ReactNode {
  const { progress } = useGuidance(ride.id);
  if (!progress || progress.hasArrived) {
    return (
      <>
        <Distance distanceKm={ride.plannedKm} caption="in all" />
        <Text {...DETAIL_PROPS}>{ride.title}</Text>
      </>
    );
  }

  const { legs, lengthKm, source } = route;
  const remainingMinutes = calculateRemainingMinutes(route, progress.alongKm);
  const arrivalTime = formatTime(getServerTimeMs() + remainingMinutes * MINUTE_MS);
  const legIndex = legs.slice(0, -1).findIndex(({ arrivalKm }) => arrivalKm > progress.alongKm);
  const [leg, nextStop] = [legs[legIndex], ride.waypoints[legIndex + 1]];
  return (
    <>
      <Distance distanceKm={calculateDistanceAhead(progress, lengthKm)} caption="to go" />
      {legs.length > 0 && (
        <Text {...DETAIL_PROPS}>
          Arrive {source.isApproximate ? 'about' : 'at'} {arrivalTime}
        </Text>
      )}
      {leg && nextStop && (
        <Text {...DETAIL_PROPS}>
          {formatKilometres(calculateDistanceAhead(progress, leg.endKm))} to {nextStop.label}
        </Text>
      )}
    </>
  );
}
