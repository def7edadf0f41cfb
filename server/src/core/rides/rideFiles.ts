import { decodePolyline } from '@ghatline/domain/maps/polyline';
import { buildCalendarEntry } from '@ghatline/domain/rides/calendarEntry';
import { getRideFileName } from '@ghatline/domain/rides/format';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import Mustache from 'mustache';
import type { UseCase } from '../common/UseCase';
import { getVisibleRide } from './rideAccess';

const GPX_TEMPLATE = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Ghatline" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>{{title}}</name></metadata>
  {{#waypoints}}
  <wpt lat="{{lat}}" lon="{{lng}}"><name>{{label}}</name></wpt>
  {{/waypoints}}
  <trk>
    <name>{{title}}</name>
    <trkseg>
      {{#points}}
      <trkpt lat="{{lat}}" lon="{{lng}}"/>
      {{/points}}
    </trkseg>
  </trk>
</gpx>
`;

export const exportRideGpx: UseCase<'exportRideGpx'> = async ({ database }, { rideId }, caller) => {
  const ride = await getVisibleRide(database, rideId, caller.userId);
  const points = decodePolyline((await database.rides.getRoute(rideId)).routePolyline);
  return {
    contentType: 'application/gpx+xml',
    fileName: getRideFileName(ride, 'gpx'),
    content: Mustache.render(GPX_TEMPLATE, { ...ride, points }),
  };
};

export const exportRideCalendar: UseCase<'exportRideCalendar'> = async (
  { database, settings, timeSource },
  { rideId },
  { userId },
) => {
  const ride = await getVisibleRide(database, rideId, userId);
  const [start] = ride.waypoints;
  const calendar = new ICalCalendar({ prodId: '//Ghatline//Rides//EN' });
  calendar.createEvent({
    id: `${ride.id}@ghatline`,
    stamp: timeSource.getCurrentTime(),
    summary: ride.title,
    ...buildCalendarEntry(ride),
    location: start && { title: start.label, geo: { lat: start.lat, lon: start.lng } },
    url: `${settings.appUrl}/ride/${ride.id}`,
    status: ride.state === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return {
    contentType: 'text/calendar',
    fileName: getRideFileName(ride, 'ics'),
    content: `${calendar.toString()}\r\n`,
  };
};
