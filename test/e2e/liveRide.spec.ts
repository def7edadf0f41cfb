import { MINUTE_MS } from '@ghatline/domain/common/time';
import { decodePolyline } from '@ghatline/domain/maps/polyline';
import { formatStep } from '@ghatline/domain/maps/routeFormat';
import { BENGALURU, createActiveTestRide, createTestRide, MYSURU } from '../support/rides';
import { createLiveTestRide, createPing, sendTestPings } from '../support/tracking';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { createLocationOptions, moveTo } from './support/location';

function getMarker(page, name) {
  return page.getByRole('img', { name });
}

/** Timers keep their real pace, so the socket's heartbeat does not expire. */
async function advanceClocks(server, page, durationMs) {
  server.timeSource.advanceTime(durationMs);
  await page.evaluate((offsetMs) => {
    const getTimeMs = Date.now;
    Date.now = () => getTimeMs() + offsetMs;
  }, durationMs);
}

test('acceptance check 4: a silent rider is stale after 60 s and offline after 5 min', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createLiveTestRide(server, 2);
  const page = await openApp(riders[0], `/ride/${rideId}/live`, createLocationOptions(BENGALURU));
  await expect(getMarker(page, 'Your position')).toBeVisible();
  await riders[1].api.sendPing(createPing(rideId, 1.2));
  await expect(getMarker(page, 'Rider, Seen now')).toBeVisible();

  await advanceClocks(server, page, MINUTE_MS);
  await expect(getMarker(page, 'Rider, Stale')).toContainText('1 min ago');
  await expectAccessible(page);

  await advanceClocks(server, page, 4 * MINUTE_MS);
  await expect(getMarker(page, 'Rider, Offline')).toContainText('5 min ago');
  // The container of the map's controls spans the map, and must let a drag through.
  const map = page.getByTestId('map');
  await map.dragTo(map, { targetPosition: { x: 120, y: 300 }, steps: 4 });
  await expect(getButton(page, 'Follow me')).toBeVisible();
  await getButton(page, 'Show 2 riders').click();
  await expect(page.getByText('1 offline')).toBeVisible();
  await expect(getButton(page, riders[1].name)).toContainText('Offline');
  await expectAccessible(page);
});

test('two riders see each other move, and one vanishes when sharing goes off', async ({
  server,
  openApp,
}) => {
  const meera = await server.createTestUser({ name: 'Meera Hegde', locationSharing: true });
  const farhan = await server.createTestUser({ name: 'Farhan Ali', locationSharing: false });
  const { id: rideId } = await createActiveTestRide(meera, [farhan]);
  const getPoint = (northKm) => createPing(rideId, northKm);
  const [meeraPage, farhanPage] = await Promise.all([
    openApp(meera, `/ride/${rideId}/live`, createLocationOptions(getPoint(0))),
    openApp(farhan, '/', createLocationOptions(getPoint(1))),
  ]);
  const expectPixelsApart = async (minimum, maximum) => {
    for (const [page, name] of [
      [meeraPage, 'Farhan'],
      [farhanPage, 'Meera'],
    ]) {
      await expect(async () => {
        const own = await getMarker(page, 'Your position').boundingBox();
        const other = await getMarker(page, name).boundingBox();
        const distance = Math.abs(own.y + own.height / 2 - other.y - other.height / 2);
        expect(distance).toBeGreaterThan(minimum);
        expect(distance).toBeLessThan(maximum);
      }).toPass({ timeout: 30_000 });
    }
  };

  await getButton(farhanPage, 'Live ride').click();
  const sharingSwitch = farhanPage.getByRole('switch', { name: 'Share my location' });
  await expect(getMarker(farhanPage, 'Meera')).toBeVisible();
  await expect(getMarker(meeraPage, 'Farhan')).toBeHidden();
  await sharingSwitch.click();
  await getButton(farhanPage, 'Turn on').click();
  // A kilometre is 76 pixels at the zoom of an approximate route.
  await expectPixelsApart(66, 86);

  await Promise.all([moveTo(meeraPage, getPoint(-0.25)), moveTo(farhanPage, getPoint(1.25))]);
  await expectPixelsApart(104, 124);

  await sharingSwitch.click();
  await expect(farhanPage.getByText('Location not shared')).toBeVisible();
  await expect(getMarker(meeraPage, 'Farhan')).toBeHidden();
  await expect(getMarker(farhanPage, 'Meera')).toBeVisible();

  await getButton(farhanPage, 'Finish my ride').click();
  await getButton(farhanPage.getByRole('dialog'), 'Finish my ride').click();
  await expect(farhanPage).toHaveURL(`/app/ride/${rideId}`);
  await getButton(meeraPage, 'Show 2 riders').click();
  await expect(meeraPage.getByText('Finished')).toBeVisible();
});

test('with no signal, Start still guides and speaks, and reaches the server later', async ({
  server,
  openApp,
}) => {
  const lead = await server.createTestUser({ locationSharing: true });
  const { id: rideId, title } = await createTestRide(lead);
  const route = await lead.api.getRideRoute({ rideId });
  const [, firstStep, secondStep] = route.legs[0].steps;
  const page = await openApp(lead, '/', createLocationOptions(BENGALURU));
  await page.waitForFunction(() => localStorage['ghatline.queries']?.includes('getRideRoute'));
  const spokenTexts = [];
  await page.exposeFunction('recordSpeech', (text) => spokenTexts.push(text));
  await page.evaluate(() => void (speechSynthesis.speak = ({ text }) => window.recordSpeech(text)));

  await page.context().setOffline(true);
  await getButton(page, title).click();
  await getButton(page, 'Start ride').click();
  await expect(page.getByText('Connection lost')).toBeVisible();
  const getInstruction = (name) => page.getByRole('heading', { name });
  await expect(getInstruction(formatStep(firstStep, 'approximate'))).toBeVisible();
  await expect(page.getByText(`${Math.round(route.plannedKm)} km to go`)).toBeVisible();

  await moveTo(page, decodePolyline(route.routePolyline)[firstStep.polylineIndex + 1]);
  await expect(getInstruction(secondStep.instruction)).toBeVisible();
  await expect.poll(() => spokenTexts).toHaveLength(2);
  await getButton(page, 'Mute directions').click();
  await moveTo(page, MYSURU);
  await expect(getInstruction('You’ve arrived')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getButton(page, 'End ride')).toBeVisible();
  await expect(page.getByText('Connection lost')).toBeHidden();
  expect(spokenTexts).toEqual(Array(2).fill(expect.stringMatching(/^In about \d+ kilometres?, /)));
});

test('End ride points out an absentee, and leads to the summary', async ({ server, openApp }) => {
  const [lead, rider, absentee] = await Promise.all(
    [true, true, false].map((locationSharing) => server.createTestUser({ locationSharing })),
  );
  const { id: rideId } = await createActiveTestRide(lead, [rider, absentee]);
  await rider.api.beginTracking({ rideId });
  await sendTestPings(rider, rideId, 120);
  server.timeSource.advanceTime(150 * MINUTE_MS);

  const page = await openApp(lead, `/ride/${rideId}`, { permissions: [] });
  await getButton(page, 'Live ride').click();
  const settingsPrompt = page.getByRole('dialog', { name: 'Allow location' });
  await expect(settingsPrompt).toContainText('settings');
  await getButton(settingsPrompt, 'Not now').click();

  await expect
    .poll(async () => (await lead.api.getRide({ rideId })).participants[1].hasPinged)
    .toBe(true);
  await getButton(page, 'End ride').click();
  const unseenRider = page.getByRole('checkbox', { name: 'Not checked in, never on the map' });
  await expect(unseenRider).toHaveText([new RegExp(absentee.name)]);
  await unseenRider.click();
  await getButton(page.getByRole('dialog'), 'End ride').click();

  await expect(page).toHaveURL(`/app/ride/${rideId}`);
  await expect(getVisibleText(page, /^120 kmDistance2 h 3\d minTime2Riders$/)).toBeVisible();
  await expect(getVisibleText(page, 'First ride')).toBeVisible();
  await expectAccessible(page);
});
