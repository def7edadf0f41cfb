import sql from 'sql-template-tag';
import { getDemoClub } from '../../dev/demo/clubCatalog';
import { createUseCaseClient } from '../../dev/demo/demoContext';
import { getButton } from '../e2e/support/app';
import { waitForMap } from '../e2e/support/map';
import { defineScene, defineStateScenes } from './support/scenes';

const POSITION = { lat: 12.9985, lng: 77.5712 };
const contextOptions = {
  permissions: ['geolocation'],
  geolocation: { latitude: POSITION.lat, longitude: POSITION.lng },
};
const clubId = getDemoClub('Kaapi & Corners').id;
const roadsidePath = `/club/${clubId}/roadside`;

/** Scenes share one server, where an alert that stayed active would cover every later scene. */
async function freezeAlertScene({ page, server }) {
  await page.route(
    ({ pathname }) => /^\/(sos\/|s$)/.test(pathname),
    (route) => route.fulfill({ status: 503 }),
  );
  await server.db.executeStatement(sql`DELETE FROM sos_alerts`);
  await server.db.executeStatement(sql`DELETE FROM notifications WHERE kind = 'sos_alert'`);
}

async function startCountdown({ page }) {
  await getButton(page, 'Hold to send SOS').dispatchEvent('click');
}

defineScene('sos-ready', { path: '/sos', contextOptions });
defineScene('sos-ready-empty', { login: 'emptyRider', path: '/sos' });
defineStateScenes('sos-ready', { path: '/sos', contextOptions });

defineScene('sos-countdown', {
  path: '/sos',
  contextOptions,
  async prepare({ page }) {
    await page.getByText('Nikhil Hegde').waitFor();
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 5000);
    await startCountdown({ page });
    await page.getByText('Sending SOS').waitFor();
    await page.clock.runFor(2800);
  },
});

defineScene('sos-sent', {
  contextOptions,
  async path({ api, server }) {
    const { id, recipients } = await api.sendSosAlert(POSITION);
    const lastRiderId = recipients.findLast(({ userId }) => userId).userId;
    await server.db.executeStatement(sql`
      INSERT INTO sos_confirmations (alert_id, user_id)
      SELECT id, unnest(array_remove(group_user_ids, ${lastRiderId})) FROM sos_alerts WHERE id = ${id}`);
    await server.runDueJobs();
    return '/sos';
  },
  async prepare(context) {
    await waitForMap(context.page);
    await freezeAlertScene(context);
  },
});

defineScene('sos-no-network', {
  path: '/sos',
  state: 'offline',
  contextOptions,
  async prepare({ page }) {
    await startCountdown({ page });
    await page.getByText('Not sent yet').waitFor();
  },
});

async function sendDemoAlert(server) {
  const [userId] = await server.db.queryValues(sql`SELECT id FROM users WHERE name = 'Farhan Ali'`);
  return createUseCaseClient(server.dependencies, userId).sendSosAlert({
    lat: 13.0105,
    lng: 77.5645,
  });
}

defineScene('sos-incoming', {
  contextOptions,
  path: async ({ server }) => `/sos/${(await sendDemoAlert(server)).id}`,
  async prepare(context) {
    await waitForMap(context.page);
    await freezeAlertScene(context);
  },
});

defineScene('sos-live-link', {
  login: null,
  path: '/sign-in',
  async prepare({ page, server }) {
    const { id } = await sendDemoAlert(server);
    const { linkToken } = await server.dependencies.database.sos.findAlert(id);
    const body = await (await page.goto(`/s?t=${linkToken}`)).text();
    await page.locator('.marker').waitFor();
    await freezeAlertScene({ page, server });
    await page.route(page.url(), (route) => route.fulfill({ body }));
  },
});

defineScene('emergency-contacts', { path: '/emergency-contacts' });
defineScene('emergency-contacts-add', {
  login: 'emptyRider',
  path: '/emergency-contacts',
  prepare: ({ page }) => getButton(page, 'Add contact').click(),
});
defineStateScenes('emergency-contacts', { path: '/emergency-contacts' });

defineScene('roadside-request', {
  path: roadsidePath,
  contextOptions,
  async prepare({ page }) {
    await getButton(page, 'Request help').click();
    await page.getByRole('radio', { name: 'Puncture' }).click();
  },
});
defineScene('roadside-status', {
  async path({ api }) {
    await api.createRoadsideRequest({ clubId, ...POSITION, issue: 'puncture' });
    return roadsidePath;
  },
});
defineStateScenes('roadside', { path: roadsidePath });
