import type { Coordinate } from '@ghatline/domain/common/geo';
import { encodePolyline } from '@ghatline/domain/maps/polyline';
import type { ReactNode } from 'react';
import type { Guidance } from '../../guidance/core/guidance';
import { RouteLine } from '../../maps/components/RouteLine';

const DASHED_LEGS = [{ offRoadRanges: [{ startIndex: 0, endIndex: 1 }] }];

interface RejoinRouteLineProps {
  guidance: Guidance;
  position: Coordinate;
}

/** The roads back to the route or, until they are known, a dashed straight line to it. */
export function RejoinLine({ guidance, position }: RejoinRouteLineProps): ReactNode {
  const { rejoinRoute, instruction, progress } = guidance;
  if (rejoinRoute) return <RouteLine route={rejoinRoute.route.source} />;
  if (instruction?.kind !== 'offRoute' || !progress) return null;
  const routePolyline = encodePolyline([progress.point, position]);
  return <RouteLine route={{ routePolyline, legs: DASHED_LEGS }} />;
}
