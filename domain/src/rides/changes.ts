import { formatDayAndTime, formatTime } from '../common/format';
import type { Coordinate } from '../common/geo';
import { formatRoute } from './format';
import { getMeetingTime } from './schedule';
import type { Ride } from './schemas';

type RidePlan = Pick<
  Ride,
  'startAt' | 'meetAt' | 'meetingPoint' | 'waypoints' | 'plannedKm' | 'isApproximate'
>;

export function haveSamePositions(first: Coordinate[], second: Coordinate[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ lat, lng }, index) => lat === second[index]?.lat && lng === second[index].lng)
  );
}

/** A new name counts too: "Cubbon Park, east gate" is how a lead moves a meeting by 300 m. */
function hasMeetingPointChanged(before: RidePlan, after: RidePlan): boolean {
  return (
    before.meetingPoint !== after.meetingPoint ||
    !haveSamePositions(before.waypoints.slice(0, 1), after.waypoints.slice(0, 1))
  );
}

/** Whether a rider who misses the change would arrive at the wrong time or place. */
export function hasMeetingChanged(before: RidePlan, after: RidePlan): boolean {
  return (
    before.startAt !== after.startAt ||
    getMeetingTime(before) !== getMeetingTime(after) ||
    hasMeetingPointChanged(before, after)
  );
}

/** One sentence for each changed time and for a changed route, saying from what to what. */
export function describeRideChanges(before: RidePlan, after: RidePlan): string[] {
  const describeChange = (subject: string, format: (plan: RidePlan) => string): string =>
    format(before) === format(after)
      ? `${subject} changed slightly: check the ride.`
      : `${subject} changed from ${format(before)} to ${format(after)}.`;
  const formatMeetingTime = (plan: RidePlan): string => formatTime(getMeetingTime(plan));
  const sentences: string[] = [];

  if (before.startAt !== after.startAt) {
    sentences.push(describeChange('Start', (plan) => formatDayAndTime(plan.startAt)));
  }
  if ((before.meetAt ?? after.meetAt) && formatMeetingTime(before) !== formatMeetingTime(after)) {
    sentences.push(describeChange('Meeting time', formatMeetingTime));
  }
  if (hasMeetingPointChanged(before, after)) {
    sentences.push(describeChange('Meeting point', (plan) => plan.meetingPoint));
  }
  if (
    before.plannedKm !== after.plannedKm ||
    !haveSamePositions(before.waypoints, after.waypoints)
  ) {
    sentences.push(describeChange('Route', formatRoute));
  }
  return sentences;
}
