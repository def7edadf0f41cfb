import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDigiLockerClient } from '@ghatline/server/adapters/digilocker/lockerClient';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { assertRefused } from '../../support/assertions';
import { createConnectedRider, createTestPdf, LICENCE_FILE, setUpLockerTest } from './lockerTest';

const { locker, server } = await setUpLockerTest();

async function createDocument(overrides = {}) {
  locker.files = [{ ...LICENCE_FILE, ...overrides }];
  const { api, token } = await createConnectedRider(server);
  return { api, token, documentId: (await api.listDocuments({})).items[0].id };
}

test('the list holds each viewable riding document once, and follows the locker', async () => {
  locker.files = [
    { ...LICENCE_FILE, doctype: 'TWIPC', uri: 'insurer-TWIPC-5902', mime: 'application/pdf' },
    { ...LICENCE_FILE, doctype: 'ADHAR', uri: 'uidai-ADHAR-1111' },
    { ...LICENCE_FILE, doctype: 'RVCER', uri: 'transport-RVCER-2222', mime: 'application/xml' },
    { ...LICENCE_FILE, doctype: 'RVCER', uri: 'transport-RVCER-KA00MX7316', mime: undefined },
    { name: 'An item without a doctype' },
    LICENCE_FILE,
    LICENCE_FILE,
  ];
  const { api } = await createConnectedRider(server);
  const { items } = await api.listDocuments({});
  assert.deepEqual(
    items.map((item) => `${item.type} ${item.numberSuffix}`),
    ['licence 4821', 'rc 7316', 'insurance 5902'],
  );

  locker.files = [LICENCE_FILE];
  await assertRefused(api.getDocumentFile({ documentId: items[1].id }), 'NOT_FOUND');
  assert.deepEqual(
    (await api.listDocuments({})).items.map((item) => item.id),
    [items[0].id],
  );
  locker.files = [];
  assert.deepEqual((await api.listDocuments({})).items, []);
});

test('a file passes through uncached, and no token or number is stored or logged in clear', async () => {
  const { token, documentId } = await createDocument();
  const response = await fetch(`${server.url}/documents/${documentId}/file`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  assert.equal(response.headers.get('Cache-Control'), 'no-store');
  assert.deepEqual(new Uint8Array(await response.arrayBuffer()), LICENCE_FILE.content);

  const rows = await server.db.queryRows(
    sql`SELECT * FROM document_refs JOIN locker_connections USING (user_id)`,
  );
  const storedText = JSON.stringify([rows, server.logLines]);
  for (const secret of ['KA00/2016', ...locker.accessTokens, ...locker.refreshTokens]) {
    assert.ok(!storedText.includes(secret), `${secret} is stored`);
  }
});

test('a PDF is rendered in its own colours, up to 10 pages', async () => {
  const { api, documentId } = await createDocument({ content: await createTestPdf(11) });
  const { pages, pageCount } = await api.getDocumentPages({ documentId });
  assert.deepEqual([pages.length, pageCount, pages[0].width, pages[0].height], [10, 11, 1800, 180]);
  const { dominant } = await sharp(Buffer.from(pages[0].dataUrl.split(',')[1], 'base64')).stats();
  assert.ok(dominant.r > 240 && dominant.b < 16, JSON.stringify(dominant));
});

test('an image is one page, and a damaged file is refused', async () => {
  const image = sharp({ create: { width: 30, height: 20, channels: 3, background: 'red' } });
  const { api, documentId } = await createDocument({
    mime: 'image/jpg',
    contentType: 'image/jpg',
    content: await image.jpeg().toBuffer(),
  });
  const { pages } = await api.getDocumentPages({ documentId });
  assert.deepEqual(
    pages.map((page) => [page.width, page.height]),
    [[30, 20]],
  );

  for (const contentType of ['application/pdf', 'image/jpeg', 'text/html']) {
    locker.files = [{ ...LICENCE_FILE, contentType, content: Buffer.from('damaged') }];
    await assertRefused(api.getDocumentPages({ documentId }), 'DOCUMENT_UNREADABLE');
  }
});

test('401 and 403 mean reconnect; an outage, a bad body or a wrong hmac means try again', async () => {
  const { api, documentId } = await createDocument();
  for (const [status, expectedCode] of [
    [401, 'LOCKER_RECONNECT'],
    [403, 'LOCKER_RECONNECT'],
    [500, 'LOCKER_UNAVAILABLE'],
    [200, 'LOCKER_UNAVAILABLE'],
  ]) {
    locker.intercept = (_request, response) =>
      response.status(status).type('pdf').set({ hmac: 'AAAA' }).send(LICENCE_FILE.content);
    await assertRefused(api.listDocuments({}), expectedCode);
    await assertRefused(api.getDocumentFile({ documentId }), expectedCode);
  }
  locker.intercept = undefined;
  assert.equal((await api.getDocumentFile({ documentId })).contentType, 'application/pdf');
});

test('a file over 10 MB is refused, and a request without an answer times out', async () => {
  const { api, documentId } = await createDocument({ content: Buffer.alloc(10 * 1024 * 1024 + 1) });
  await assertRefused(api.getDocumentFile({ documentId }), 'LOCKER_UNAVAILABLE');

  locker.intercept = () => undefined;
  await assertRefused(
    createDigiLockerClient(locker.settings, 50).list('token'),
    'LOCKER_UNAVAILABLE',
  );
});
