import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ghatline/domain/common/time';
import { CONFIRMATION_TIMEOUT_MS, SOS_COOLDOWN_MS } from '@ghatline/domain/sos/policy';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createClubWithCallers } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import {
  createActiveTestRide,
  createTestRide,
  getTimeFromNow,
  joinTestRide,
  MYSURU,
} from '../../support/rides';
import { createSosScenario, extractLiveLink, listSmsTexts, SOS_POSITION } from '../../support/sos';

const server = await setUpApiTest();
const listTexts = (recipient) => listSmsTexts(server.smsSender, recipient);
const listPushes = ({ id }) =>
  server.pushSender.messages.filter(({ path }) => path === `/sos/${id}`);
const listSortedIds = (riders) => riders.map(({ id }) => id).sort();
const fetchPage = async (link) => (await fetch(link)).text();

async function sendTestAlert(input = SOS_POSITION) {
  const scenario = await createSosScenario(server);
  const alert = await scenario.sender.api.sendSosAlert(input);
  await server.runDueJobs();
  const [smsText] = listTexts(scenario.contacts[0]);
  return { ...scenario, alert, alertId: alert.id, smsText, link: extractLiveLink(smsText) };
}

async function passConfirmationTimeout() {
  server.timeSource.advanceTime(CONFIRMATION_TIMEOUT_MS);
  await server.runDueJobs();
}

test('acceptance check 7: both contacts get an SMS, and the group a push, the event and an inbox entry', async () => {
  const { sender, lead, rider, ride, contacts } = await createSosScenario(server);
  const socket = await server.openSocket(rider);
  const alert = await sender.api.sendSosAlert(SOS_POSITION);
  await server.runDueJobs();

  assert.deepEqual([alert.state, alert.rideId, sender.locationSharing], ['active', ride.id, false]);
  for (const contact of contacts) {
    assert.match(
      listTexts(contact).join('\n'),
      /^Ghatline SOS: Meera Hegde needs help\. Near .*, just now\. .*\/s\?t=\w{30}$/,
    );
  }
  const [push] = listPushes(alert);
  assert.deepEqual(
    [push.priority, push.userIds.toSorted()],
    ['high', listSortedIds([lead, rider])],
  );
  assert.equal((await listNotificationsOfKind(lead, 'sos_alert')).length, 1);

  const { recipients, group, ...groupView } = await sender.api.getSosAlert({ alertId: alert.id });
  assert.deepEqual(recipients.map(({ status }) => status).sort(), [
    'sent',
    'sent',
    'waiting',
    'waiting',
  ]);
  assert.deepEqual(group, { names: [ride.title], riderCount: 2, confirmedCount: 0 });
  assert.equal(groupView.lat, SOS_POSITION.lat);
  assert.deepEqual((await socket.waitForMessage('sos')).alert, groupView);
  assert.deepEqual(await rider.api.getSosAlert({ alertId: alert.id }), groupView);
});

test('without another rider on a ride, the clubs are alerted, muted or not, and their admins and leads by SMS', async () => {
  const { clubId, callers } = await createClubWithCallers(server);
  const { admin, lead, member } = callers;
  await member.api.updateOwnMembership({ clubId, muted: true });
  await createActiveTestRide(lead);
  const alert = await lead.api.sendSosAlert({});
  await passConfirmationTimeout();
  assert.deepEqual(listPushes(alert)[0].userIds.toSorted(), listSortedIds([admin, member]));
  assert.deepEqual([listTexts(admin).length, listTexts(member).length], [1, 0]);
});

test('a check-in makes the ride the group, and a lead is offered only with a shown number', async () => {
  const { member, outsider } = (await createClubWithCallers(server)).callers;
  const { id: rideId, title } = await createTestRide(outsider);
  await joinTestRide({ id: rideId }, [member]);
  assert.equal((await member.api.getSosAudience({})).group.riderCount, 2);

  await member.api.setCheckIn({ rideId, userId: member.id, isCheckedIn: true });
  const { group, leads } = await member.api.getSosAudience({});
  assert.deepEqual([group, leads], [{ names: [title], riderCount: 1 }, []]);
  await outsider.api.updateParticipation({ rideId, phoneVisibility: 'all' });
  assert.equal((await member.api.getSosAudience({})).leads[0].phone, outsider.phone);
});

test('a participant whose app has not confirmed in 30 s gets the SMS, and later the end notification', async () => {
  const { sender, lead, rider, alertId } = await sendTestAlert();
  await lead.api.confirmSosAlert({ alertId });
  assert.deepEqual(listTexts(rider), []);
  await passConfirmationTimeout();
  await sender.api.resolveSosAlert({ alertId });
  await server.runDueJobs();
  assert.match(listTexts(rider).join('\n'), /^.*needs help.*\n.*is safe.*$/);
  assert.deepEqual(listTexts(lead), []);
});

test('a retry is the same alert, and a new one waits for the cooldown', async () => {
  const { sender, rider, contacts } = await createSosScenario(server);
  const input = { id: randomUUID(), ...SOS_POSITION };
  await Promise.all([sender.api.sendSosAlert(input), sender.api.sendSosAlert(input)]);
  await server.runDueJobs();
  assert.deepEqual([listTexts(contacts[0]).length, listPushes(input).length], [1, 1]);
  await assertRefused(rider.api.sendSosAlert(input), 'ID_CONFLICT');
  const { retryAfterSeconds } = await assertRefused(sender.api.sendSosAlert({}), 'SOS_COOLDOWN');
  assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 60);

  server.timeSource.advanceTime(SOS_COOLDOWN_MS);
  const { id: alertId } = await sender.api.sendSosAlert({});
  await sender.api.resolveSosAlert({ alertId });
  assert.deepEqual((await rider.api.listSosAlerts({})).items, []);
});

test('a rider who connects later gets the alert, and the sender sees that they are on their way', async () => {
  const { sender, rider, alertId } = await sendTestAlert();
  const [riderSocket, senderSocket] = await Promise.all([rider, sender].map(server.openSocket));
  assert.equal((await riderSocket.waitForMessage('sos')).alert.id, alertId);
  await rider.api.respondToSosAlert({ alertId });
  await senderSocket.waitForMessage('sos', ({ alert }) => alert.responders[0]?.userId === rider.id);
  await rider.api.confirmSosAlert({ alertId });
  assert.equal((await sender.api.getSosAlert({ alertId })).responders.length, 1);
});

test('an alert without a fix says so, and its page fills in later', async () => {
  const { sender, alertId, smsText, link } = await sendTestAlert({ lat: 0, lng: 0 });
  assert.match(smsText, /Location unknown/);
  assert.match(await fetchPage(link), /Location unknown/);

  await sender.api.updateSosLocation({ alertId, ...SOS_POSITION, fixAt: getTimeFromNow(DAY_MS) });
  await sender.api.updateSosLocation({ alertId, ...MYSURU });
  await sender.api.updateSosLocation({ alertId, ...SOS_POSITION, fixAt: getTimeFromNow(-HOUR_MS) });
  assert.match(await fetchPage(link), /Mysuru[^]*just now[^]*\?q=12\.29580,76\.63940/);
});

test('an old fix is marked with its age, a name stays text, and the link expires after 24 hours', async () => {
  const fixAt = getTimeFromNow(-12 * MINUTE_MS);
  const { sender, rider, alertId, smsText, link } = await sendTestAlert({ ...SOS_POSITION, fixAt });
  await sender.api.updateProfile({ name: '<b>Meera</b>' });
  assert.match(smsText, /12 min ago/);
  assert.match(await fetchPage(link), /&lt;b&gt;Meera[^]*Last known location, from 12 min ago/);
  assert.equal((await fetch(link.slice(0, -1))).status, 404);

  server.timeSource.advanceTime(DAY_MS);
  assert.doesNotMatch(await fetchPage(link), /12\.97|Meera/);
  assert.equal((await rider.api.getSosAlert({ alertId })).lat, null);
  await assertRefused(sender.api.updateSosLocation({ alertId, ...MYSURU }), 'SOS_ENDED');
  assert.ok(!server.logLines.join().includes(link.slice(-30)));
});

for (const [endpointName, expectedState, expectedText] of [
  ['resolveSosAlert', 'resolved', /The SOS is over/],
  ['cancelSosAlert', 'cancelled', /false alarm/],
]) {
  test(`${endpointName} tells everyone once, and hides the position`, async () => {
    const { sender, rider, contacts, alert, alertId, link } = await sendTestAlert();
    await sender.api[endpointName]({ alertId });
    const endedAlert = await sender.api.resolveSosAlert({ alertId });
    await passConfirmationTimeout();

    assert.deepEqual([endedAlert.state, endedAlert.lat], [expectedState, null]);
    assert.deepEqual(
      [...contacts, rider].map((recipient) => listTexts(recipient).length),
      [2, 2, 0],
    );
    assert.match(listTexts(contacts[1])[1], expectedText);
    assert.equal(listPushes(alert).length, 2);
    assert.match((await listNotificationsOfKind(rider, 'sos_ended'))[0].body, expectedText);
    const page = await fetchPage(link);
    assert.match(page, expectedText);
    assert.doesNotMatch(page, /12\.97/);
  });
}
