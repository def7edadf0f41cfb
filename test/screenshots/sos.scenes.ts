import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { getDemoClub } from '../../dev/demo/clubCatalog';
import { createUseCaseClient } from '../../dev/demo/demoContext';
import { getButton, goToRoute } from '../e2e/support/app';
import { createLocationOptions } from '../e2e/support/location';
import { generateTestPhone } from '../support/testInstance';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

const POSITION = { lat: 12.9985, lng: 77.5712 };
const contextOptions = createLocationOptions(POSITION);
const clubId = getDemoClub('Kaapi & Corners').id;
const roadsidePath = `/club/${clubId}/roadside`;
const contactsPath = '/emergency-contacts';

function startCountdown(page) {
  return getButton(page, 'Hold to send SOS').dispatchEvent('click');
}

async function sendDemoAlert(server, input = { lat: 13.0105, lng: 77.5645 }) {
  const [userId] = await server.db.queryValues(
    sql`SELECT id FROM users WHERE name LIKE 'Farhan Ali%'`,
  );
  const senderApi = createUseCaseClient(server.dependencies, userId);
  const { id: alertId } = await senderApi.sendSosAlert(input);
  return { alertId, senderApi };
}

async function openSosPage({ page, server }, alertId) {
  const { linkToken } = await server.dependencies.database.sos.findAlert(alertId);
  await page.goto(`/s?t=${linkToken}`);
}

defineScreen('sos-ready', { path: '/sos', contextOptions });
defineScene('sos-ready-empty', { login: 'emptyRider', path: '/sos' });
defineScene('sos-location-denied', {
  path: '/sos',
  contextOptions: { permissions: [] },
  prepare: tapButtons('Allow'),
});

defineScene('sos-countdown', {
  path: '/sos',
  contextOptions,
  async prepare({ page }) {
    await page.getByText('Nikhil Hegde').waitFor();
    // Playwright's paused clock would also stop the zero-delay timers that axe needs.
    await page.evaluate(() => {
      const nowMs = performance.now();
      const startTimer = window.setTimeout;
      performance.now = () => nowMs;
      window.setTimeout = (handler, delayMs) => (delayMs > 2500 ? 0 : startTimer(handler, delayMs));
    });
    await startCountdown(page);
    await page.getByText('Sending in 3 seconds').waitFor();
    await page.evaluate(() => {
      const nowMs = performance.now() + 2900;
      performance.now = () => nowMs;
    });
  },
});

defineScreen(
  'sos-sent',
  {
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
  },
  ['offline', 'long-content'],
);

defineScene('sos-sent-empty', {
  login: 'emptyRider',
  async path({ api }) {
    await api.sendSosAlert({});
    return '/sos';
  },
});

defineScene('sos-not-sent', {
  path: '/sos',
  state: 'offline',
  contextOptions,
  async prepare({ page }) {
    await startCountdown(page);
    await page.getByText('Not sent yet').waitFor();
  },
});

defineScene('sos-not-sent-no-location', {
  path: '/sos',
  contextOptions: { permissions: [] },
  expectsHttpError: true,
  async prepare({ page }) {
    await page.getByText('Nikhil Hegde').waitFor();
    await page.route('**/sos', (route) => route.fulfill({ status: 503 }));
    await startCountdown(page);
    await page.getByText('Keep Ghatline open').waitFor();
  },
});

defineScreen(
  'sos-incoming',
  {
    contextOptions,
    path: async ({ server }) => `/sos/${(await sendDemoAlert(server)).alertId}`,
  },
  ['offline', 'long-content'],
);
// The socket delivers a live alert without the request, so these states need an unknown id.
for (const state of ['loading', 'error']) {
  defineScene(`sos-incoming-${state}`, { path: `/sos/${randomUUID()}`, state });
}
defineScene('sos-incoming-responding', {
  contextOptions,
  path: async ({ server }) => `/sos/${(await sendDemoAlert(server)).alertId}`,
  prepare: tapButtons('I’m on my way'),
});
defineScene('sos-incoming-no-location', {
  path: async ({ server }) => `/sos/${(await sendDemoAlert(server, {})).alertId}`,
});
defineScene('sos-incoming-ended', {
  async path({ server }) {
    const { alertId, senderApi } = await sendDemoAlert(server);
    await senderApi.resolveSosAlert({ alertId });
    return `/sos/${alertId}`;
  },
});

defineScene('sos-sign-out', {
  path: '/profile',
  state: 'offline',
  contextOptions,
  async prepare({ page }) {
    await goToRoute(page, '/sos');
    await startCountdown(page);
    await page.getByText('Not sent yet').waitFor();
    await goToRoute(page, '/profile');
    await getButton(page, 'Sign out').click();
    await page.getByText('Sign out and lose your SOS?').waitFor();
  },
});

defineScreen(
  'sos-page',
  {
    login: null,
    path: '/sign-in',
    async prepare({ page, server }) {
      const { alertId } = await sendDemoAlert(server);
      await openSosPage({ page, server }, alertId);
      await page.locator('.marker').waitFor();
    },
  },
  ['long-content'],
);
defineScene('sos-page-responding', {
  path: '/profile',
  async prepare(context) {
    const { alertId } = await sendDemoAlert(context.server);
    await context.api.respondToSosAlert({ alertId });
    await openSosPage(context, alertId);
    await context.page.locator('.marker').waitFor();
  },
});
defineScene('sos-page-no-location', {
  login: null,
  path: '/sign-in',
  prepare: async (context) =>
    openSosPage(context, (await sendDemoAlert(context.server, {})).alertId),
});
defineScene('sos-page-ended', {
  login: null,
  path: '/sign-in',
  async prepare(context) {
    const { alertId, senderApi } = await sendDemoAlert(context.server);
    await senderApi.resolveSosAlert({ alertId });
    await openSosPage(context, alertId);
  },
});
defineScene('sos-page-unknown-link', {
  expectsHttpError: true,
  login: null,
  path: '/sign-in',
  prepare: ({ page }) => page.goto('/s?t=unknown'),
});

defineScreen('emergency-contacts', { path: contactsPath });
defineScene('emergency-contacts-empty', { login: 'emptyRider', path: contactsPath });
defineScene('emergency-contacts-full', {
  async path({ api }) {
    for (const name of ['Amma', 'Dr Suma Rao', 'Vivek Hegde']) {
      await api.addEmergencyContact({ name, phone: generateTestPhone() });
    }
    return contactsPath;
  },
});
defineScene('emergency-contacts-invalid', {
  path: contactsPath,
  prepare: tapButtons('Add contact', 'Save contact'),
});
defineScene('emergency-contacts-edit', { path: contactsPath, prepare: tapButtons('Nikhil Hegde') });
defineScreen(
  'emergency-contacts-delete',
  { path: contactsPath, prepare: tapButtons('Nikhil Hegde', 'Delete contact') },
  ['long-content'],
);

defineScreen('roadside', {
  async path({ api, server }) {
    for (const [issue, status] of [
      ['fuel', 'closed'],
      ['breakdown', 'assigned'],
      ['puncture', 'open'],
    ]) {
      const { id } = await api.createRoadsideRequest({ clubId, ...POSITION, issue });
      await server.db.executeStatement(
        sql`UPDATE roadside_requests SET status = ${status} WHERE id = ${id}`,
      );
    }
    return roadsidePath;
  },
});
defineScene('roadside-empty', { login: 'member', path: roadsidePath });
defineScene('roadside-request', {
  path: roadsidePath,
  contextOptions,
  async prepare({ page }) {
    await getButton(page, 'Request help').click();
    await page.getByRole('radio', { name: 'Puncture' }).click();
  },
});
defineScene('roadside-accident', {
  path: roadsidePath,
  contextOptions,
  async prepare({ page }) {
    await getButton(page, 'Request help').click();
    await page.getByRole('radio', { name: 'Accident' }).click();
  },
});
defineScene('roadside-invalid', {
  path: roadsidePath,
  prepare: tapButtons('Request help', 'Send request'),
});
