import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import { setUpApiTest } from '../../support/apiTest';
import { addTestMember, createTestClub } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import {
  BENGALURU,
  createTestRide,
  createTestRiders,
  joinTestRide,
  MANDYA,
  MYSURU,
} from '../../support/rides';
import { listSmsTexts } from '../../support/sos';

const server = await setUpApiTest();

const getSaturdayTime = (time) => `2099-01-03T${time}:00+05:30`;
const getSundayTime = (time) => `2099-01-04T${time}:00+05:30`;

beforeEach(() => server.timeSource.setTime(getSaturdayTime('12:00')));

async function createSundayRide(overrides = {}) {
  const [lead, rider, other] = await createTestRiders(server, 3);
  const times = { startAt: getSundayTime('06:00'), meetAt: getSundayTime('05:30') };
  const ride = await createTestRide(lead, { title: 'Palace run', ...times, ...overrides });
  await joinTestRide(ride, [rider, other]);
  return { rideId: ride.id, lead, rider, other };
}

async function advanceMinutes(minuteCount) {
  server.timeSource.advanceTime(minuteCount * MINUTE_MS);
  await server.runDueJobs();
}

test('a club hears once about a series, and never about a private ride', async () => {
  const [admin, member] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, member);
  const input = { clubId, startAt: getSundayTime('06:00') };
  await createTestRide(admin, { ...input, visibility: 'private' });
  await createTestRide(admin, { ...input, visibility: 'club', repeatCount: 4 });
  assert.deepEqual(
    (await listNotificationsOfKind(member, 'ride_created')).map(({ body }) => body),
    ['Kaapi & Corners · Sun 4 Jan, 6:00 am from Bengaluru. Repeats for 4 weeks.'],
  );
  assert.deepEqual(await listNotificationsOfKind(admin, 'ride_created'), []);
});

test('a changed time or route says from what to what', async () => {
  const { rideId, lead, rider } = await createSundayRide();
  await lead.api.updateRide({ rideId, notes: 'Easy pace' });
  await lead.api.updateRide({ rideId, startAt: getSundayTime('07:00') });
  await lead.api.updateRide({ rideId, waypoints: [BENGALURU, MANDYA] });

  const [routeNotification, timeNotification, ...others] = await listNotificationsOfKind(
    rider,
    'ride_changed',
  );
  assert.equal(
    timeNotification.body,
    'Start changed from Sun 4 Jan, 6:00 am to Sun 4 Jan, 7:00 am. Meeting time changed from 5:30 am to 6:30 am.',
  );
  assert.match(
    routeNotification.body,
    /from Bengaluru – Mysuru \(.+ km\) to Bengaluru – Mandya \(.+ km\)/,
  );
  assert.deepEqual(others, []);
});

test('reminders move with the ride, and the last one goes to the lead', async () => {
  const { rideId, lead, rider } = await createSundayRide();
  async function getReminderTitlesAt(time) {
    server.timeSource.setTime(time);
    await server.runDueJobs();
    const notifications = await Promise.all(
      [lead, rider].map((user) => listNotificationsOfKind(user, 'ride_reminder')),
    );
    return notifications.map(([latest]) => latest?.title.replace(' Palace run', ''));
  }
  await lead.api.updateRide({ rideId, startAt: getSundayTime('07:00') });

  assert.deepEqual(await getReminderTitlesAt(getSaturdayTime('18:55')), [undefined, undefined]);
  assert.deepEqual(await getReminderTitlesAt(getSaturdayTime('19:00')), ['Tomorrow:', 'Tomorrow:']);
  assert.deepEqual(await getReminderTitlesAt(getSundayTime('04:30')), ['Tomorrow:', 'Tomorrow:']);
  assert.deepEqual(await getReminderTitlesAt(getSundayTime('05:30')), [
    'In an hour:',
    'In an hour:',
  ]);
  assert.deepEqual(await getReminderTitlesAt(getSundayTime('07:00')), [
    'Time to start',
    'In an hour:',
  ]);
});

test('a cancellation that is unread after 10 minutes goes by SMS, through a gateway failure', async () => {
  const { rideId, lead, rider, other } = await createSundayRide();
  await lead.api.updateRide({ rideId, startAt: getSundayTime('07:00') });
  await lead.api.cancelRide({ rideId, reason: 'Heavy rain' });
  assert.match((await listNotificationsOfKind(other, 'ride_cancelled'))[0].body, /Heavy rain/);
  await other.api.markNotificationsRead({});
  await advanceMinutes(9);
  assert.deepEqual(listSmsTexts(server.smsSender, rider), []);

  server.smsSender.onSend = () => Promise.reject(new Error('gateway is unreachable'));
  await advanceMinutes(1);
  server.smsSender.onSend = undefined;
  await advanceMinutes(1);
  assert.deepEqual(listSmsTexts(server.smsSender, rider), [
    'Ghatline: Palace run on Sun 4 Jan, 7:00 am is cancelled.',
  ]);
  assert.deepEqual(
    [...listSmsTexts(server.smsSender, lead), ...listSmsTexts(server.smsSender, other)],
    [],
  );
});

test('a rider gets at most 3 SMS for one ride', async () => {
  const { rideId, lead, rider, other } = await createSundayRide({ capacity: 2 });
  for (const change of [
    () => rider.api.leaveRide({ rideId }),
    () => lead.api.updateRide({ rideId, waypoints: [MANDYA, MYSURU] }),
    () => lead.api.updateRide({ rideId, startAt: getSundayTime('07:00') }),
    () => lead.api.updateRide({ rideId, startAt: getSundayTime('08:00') }),
  ]) {
    await change();
    await advanceMinutes(10);
  }
  const [promotion, newPoint, newTime, ...others] = listSmsTexts(server.smsSender, other);
  assert.match(promotion, /off the waitlist for Palace run/);
  assert.match(newPoint, /at Mandya/);
  assert.match(newTime, /7:00 am/);
  assert.deepEqual(others, []);
});

test('no SMS follows a change more than a day ahead, or a new destination', async () => {
  const distant = await createSundayRide({ startAt: getSundayTime('13:00') });
  await distant.lead.api.cancelRide({ rideId: distant.rideId });
  const { rideId, lead, rider } = await createSundayRide();
  await lead.api.updateRide({ rideId, waypoints: [BENGALURU, MANDYA] });
  await advanceMinutes(10);
  assert.deepEqual(
    [...listSmsTexts(server.smsSender, distant.rider), ...listSmsTexts(server.smsSender, rider)],
    [],
  );
});
