import { after, beforeEach } from 'node:test';
import { createDigiLockerClient } from '@ghatline/server/adapters/digilocker/lockerClient';
import { PDFDocument, rgb } from 'pdf-lib';
import { startDigiLockerServer } from '../../fakes/digiLockerServer';
import { setUpApiTest } from '../../support/apiTest';

/** Each page is red, and ten times as wide as it is high. */
export async function createTestPdf(pageCount) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) {
    pdf.addPage([200, 20]).drawRectangle({ width: 200, height: 20, color: rgb(1, 0, 0) });
  }
  return pdf.save();
}

export const LICENCE_FILE = {
  name: 'Driving License',
  uri: 'in.gov.transport-DRVLC-KA00/2016/0004821',
  doctype: 'DRVLC',
  issuer: 'Test Transport Department',
  mime: ['application/pdf', 'application/xml'],
  contentType: 'application/pdf',
  content: await createTestPdf(2),
};

/** Starts a server whose DigiLocker adapter calls a local mock, which holds one licence. */
export async function setUpLockerTest() {
  const locker = await startDigiLockerServer();
  const server = await setUpApiTest({ lockerClient: createDigiLockerClient(locker.settings) });
  beforeEach(() => {
    Object.assign(locker, {
      files: [LICENCE_FILE],
      issuesRefreshTokens: true,
      intercept: undefined,
    });
    locker.accessTokens.clear();
    locker.refreshTokens.clear();
  });
  after(() => locker.stop());
  return { locker, server };
}

export async function getRedirectUrl(url) {
  return new URL((await fetch(url, { redirect: 'manual' })).headers.get('Location'));
}

/** Consents at the locker, and returns what the callback passes to the app. */
export async function authorizeLocker(rider, input = {}) {
  const { authorizationUrl } = await rider.api.startLockerConnection(input);
  const appUrl = await getRedirectUrl(await getRedirectUrl(authorizationUrl));
  return { screenUrl: appUrl.href.split('?')[0], ...Object.fromEntries(appUrl.searchParams) };
}

export async function createConnectedRider(server) {
  const rider = await server.createTestUser();
  await rider.api.completeLockerConnection(await authorizeLocker(rider));
  return rider;
}
