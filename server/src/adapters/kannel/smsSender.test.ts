import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { renderSms, smsTemplates } from '@ghatline/domain/notifications/smsTemplates';
import { parseKannelSettings } from '../../composition/kannelSettings';
import { PermanentSmsError } from '../../ports/SmsSender';
import { createKannelSmsSender } from './smsSender';

const PHONE = '+919845023456';
const MESSAGE = renderSms('sosResolved', { name: 'A&B +1' });

let reply;
let lastUrl;
const gateway = createServer((request, response) => {
  lastUrl = new URL(request.url, 'http://127.0.0.1');
  if (reply) response.writeHead(reply.status).end(reply.body);
}).listen(0, '127.0.0.1');
await once(gateway, 'listening');
after(() => gateway.close().closeAllConnections());

const environment = {
  KANNEL_URL: `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms`,
  KANNEL_USERNAME: 'ghatline',
  KANNEL_PASSWORD: 'secret&1',
  SMS_SENDER_ID: 'GHATLN',
  DLT_ENTITY_ID: '11',
  DLT_TEMPLATE_IDS: Object.keys(smsTemplates)
    .map((key) => `${key}=${key === 'sosResolved' ? 22 : 33}`)
    .join(', '),
};
const settings = parseKannelSettings(environment);
const sender = createKannelSmsSender(settings);

test('a request carries the text, its coding and its DLT ids', async () => {
  reply = { status: 202, body: '0: Accepted for delivery' };
  await sender.send(PHONE, MESSAGE);
  assert.equal(lastUrl.pathname, '/cgi-bin/sendsms');
  assert.deepEqual(Object.fromEntries(lastUrl.searchParams), {
    username: 'ghatline',
    password: 'secret&1',
    from: 'GHATLN',
    to: PHONE,
    text: MESSAGE.text,
    coding: '0',
    charset: 'UTF-8',
    'meta-data': '?smpp?dlt_entity_id=11&dlt_template_id=22',
  });

  reply = { status: 202, body: '3: Queued for later delivery' };
  await sender.send(PHONE, renderSms('sosResolved', { name: 'मीरा' }));
  assert.equal(lastUrl.searchParams.get('coding'), '2');
});

test('only a 4xx is permanent, and no error quotes the password or the number', async () => {
  for (const status of [400, 403, 503, 202, 200]) {
    reply = { status, body: `Refused ${PHONE}` };
    await assert.rejects(sender.send(PHONE, MESSAGE), (error) => {
      assert.doesNotMatch(inspect(error), /secret|9845023456/);
      return error instanceof PermanentSmsError === [400, 403].includes(status);
    });
  }
});

test('a gateway that does not answer times out', async () => {
  reply = null;
  await assert.rejects(createKannelSmsSender(settings, 50).send(PHONE, MESSAGE), {
    name: 'TimeoutError',
  });
});

test('a partial DLT registration is refused at start-up', () => {
  assert.throws(
    () => parseKannelSettings({ ...environment, DLT_TEMPLATE_IDS: 'signInCode=1' }),
    /no id for .*sosAlert/,
  );
  assert.throws(
    () => parseKannelSettings({ ...environment, DLT_ENTITY_ID: '' }),
    /DLT_ENTITY_ID is not set/,
  );
});
