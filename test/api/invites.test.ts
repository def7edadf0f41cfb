import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { addTestMember, createTestClub } from '../support/clubs';
import { createActiveTestRide, createTestRide } from '../support/rides';
import { startTestServer } from '../support/testServer';

const server = await setUpApiTest();
const admin = await server.createTestUser();

async function createScenario(clubFields) {
  const { id: clubId } = await createTestClub(admin, clubFields);
  return {
    clubId,
    rider: await server.createTestUser(),
    ...(await admin.api.getClubInvite({ clubId })),
  };
}

async function fetchText(url) {
  return (await fetch(url)).text();
}

test('a code is accepted as people type or paste it, and never skips approval', async () => {
  const { clubId, rider, code, url } = await createScenario({ privacy: 'approval' });
  for (const text of [
    code.toLowerCase(),
    ` ${code.slice(0, 4)} ${code.slice(4)} `,
    `Join us!\n${url}\nSee you`,
  ]) {
    assert.equal((await rider.api.previewInvite({ code: text })).club.id, clubId);
    assert.deepEqual(await rider.api.acceptInvite({ code: text }), {
      kind: 'club',
      id: clubId,
      status: 'pending',
    });
  }
});

test('members share one code, which stops working when an admin rotates it', async () => {
  const { clubId, rider, code, url } = await createScenario();
  await addTestMember(admin, clubId, rider, 'lead');
  assert.deepEqual(await rider.api.getClubInvite({ clubId }), { code, url });
  await assertRefused(rider.api.getClubInvite({ clubId, rotate: true }), 'FORBIDDEN');

  const rotated = await admin.api.getClubInvite({ clubId, rotate: true });
  await assertRefused(rider.api.acceptInvite({ code }), 'INVITE_NOT_FOUND');
  assert.equal((await fetch(url)).status, 404);
  assert.equal((await rider.api.previewInvite({ code: rotated.code })).club.id, clubId);
});

test('the code of a private ride admits its holder, also after the start', async () => {
  const rider = await server.createTestUser();
  const { id: rideId, title } = await createActiveTestRide(admin, [], { visibility: 'private' });
  const { code, url } = await admin.api.getRideInvite({ rideId });

  assert.ok((await fetchText(url)).includes(title));
  assert.deepEqual(await rider.api.acceptInvite({ code }), {
    kind: 'ride',
    id: rideId,
    status: 'joined',
  });
  await assertRefused(rider.api.getRideInvite({ rideId, rotate: true }), 'FORBIDDEN');
  assert.notEqual((await admin.api.getRideInvite({ rideId, rotate: true })).code, code);
});

test('the code of a club ride shows an outsider the club, and nothing of the ride', async () => {
  const { clubId, rider } = await createScenario();
  const ride = await createTestRide(admin, { clubId, visibility: 'club' });
  const { code, url } = await admin.api.getRideInvite({ rideId: ride.id });

  const preview = await rider.api.previewInvite({ code });
  assert.deepEqual([preview.club.id, preview.isForRide, preview.ride], [clubId, true, undefined]);
  assert.ok(!(await fetchText(url)).includes(ride.title));
  await assertRefused(rider.api.acceptInvite({ code }), 'CLUB_RIDE_INVITE');

  await rider.api.joinClub({ clubId });
  assert.equal((await rider.api.acceptInvite({ code })).status, 'joined');
});

test('the landing page has Open Graph tags and a picture, and keeps the club’s text as text', async () => {
  const { url } = await createScenario({
    name: '<b>"A" & {{code}}</b>',
    description: '<script>x</script>',
  });
  const html = await fetchText(url);
  const tags = Object.fromEntries(
    [...html.matchAll(/property="og:(\w+)" content="([^"]*)"/g)].map((match) => match.slice(1)),
  );

  assert.equal(tags.title, 'Join &lt;b&gt;&quot;A&quot; &amp; {{code}}&lt;/b&gt;');
  assert.equal(tags.url, url);
  assert.doesNotMatch(html, /<b>|<script>/);
  const image = await sharp(await (await fetch(tags.image)).arrayBuffer()).metadata();
  assert.deepEqual([image.format, image.width, image.height], ['png', 1200, 630]);
});

test('only wrong codes count against a rider, whose concurrent guesses cannot exceed the limit', async () => {
  const { rider, code } = await createScenario();
  for (let count = 0; count < 20; count++) await rider.api.previewInvite({ code });

  const results = await Promise.allSettled(
    Array.from({ length: 25 }, () => rider.api.previewInvite({ code: 'A3A3A3A3' })),
  );
  assert.equal(results.filter(({ reason }) => reason.code === 'INVITE_NOT_FOUND').length, 15);
  const error = await assertRefused(rider.api.acceptInvite({ code }), 'RATE_LIMITED');
  assert.ok(error.retryAfterSeconds > 0);
});

test('guesses on the public page and its picture are limited by IP address', async (context) => {
  const limitedServer = await startTestServer({ environment: { IP_RATE_LIMIT_PER_HOUR: '2' } });
  context.after(() => limitedServer.stop());
  const statuses = [];
  for (const suffix of ['', '/preview.png', '', '/preview.png']) {
    statuses.push((await fetch(`${limitedServer.url}/i/A3A3A3A3${suffix}`)).status);
  }
  assert.deepEqual(statuses, [404, 404, 429, 429]);
});

test('the font that a public page names is served', async () => {
  const html = await (await fetch(`${server.url}/i/A3A3A3A3`)).text();
  const [, fontPath] = /@font-face[^}]*url\((.+?)\)/.exec(html);
  const response = await fetch(server.url + fontPath, { method: 'HEAD' });
  assert.equal(response.headers.get('Content-Type'), 'font/woff2');
});
