import type { Coordinate } from '@ghatline/domain/common/geo';
import { encodePolyline } from '@ghatline/domain/maps/polyline';
import type { ReactNode } from 'react';
import type { Guidance } from '../../guidance/core/guidance';
import { RouteLine } from '../../maps/components/RouteLine';

const DASHED_LEGS = [{ offRoadRanges: [{ startIndex: 0, endIndex: 1 }] }];

interface WayBackLineProps {
  guidance: Guidance;
  position: Coordinate;
}

/** The roads back to the route or, until they are known, a dashed straight line to it. */
export function WayBackLine({ guidance, position }: WayBackLineProps): ReactNode {
  const { wayBack, instruction, progress } = guidance;
  if (wayBack) return <RouteLine route={wayBack.route.source} />;
  if (instruction?.kind !== 'offRoute' || !progress) return null;
  const routePolyline = encodePolyline([progress.point, position]);
  return <RouteLine route={{ routePolyline, legs: DASHED_LEGS }} />;
}
