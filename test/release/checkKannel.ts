// Sends through Debian's Kannel. It is not part of `npm test`, which must not need that package.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { renderSms, smsTemplates } from '@ghatline/domain/notifications/smsTemplates';
import { createKannelSmsSender } from '@ghatline/server/adapters/kannel/smsSender';
import { parseKannelSettings } from '@ghatline/server/composition/kannelSettings';
import { PermanentSmsError } from '@ghatline/server/ports/SmsSender';
import { setUpApiTest } from '../support/apiTest';
import { addTestContacts, extractLiveLink, SOS_POSITION } from '../support/sos';
import { generateTestPhone } from '../support/testInstance';
import { startKannel } from './kannel';

const kannel = await startKannel();
const settings = parseKannelSettings({
  ...kannel.environment,
  DLT_ENTITY_ID: '1101000000000000001',
  DLT_TEMPLATE_IDS: Object.keys(smsTemplates)
    .map((key, index) => `${key}=110700${index}`)
    .join(),
});
const server = await setUpApiTest({ smsSender: createKannelSmsSender(settings) });
after(() => kannel.stop());

test('a sign-in code reaches the SMS centre, and signs the rider in', async () => {
  const phone = generateTestPhone();
  await server.api.requestSignInCode({ phone });
  const code = (await kannel.waitForSms(phone)).slice(0, 6);
  assert.equal((await server.api.verifySignInCode({ phone, code })).user.phone, phone);
});

for (const [coding, name] of [
  ['GSM-7', 'Meera Hegde & Co + 100% Riders'],
  ['UCS-2', 'ಮೀರಾ ಹೆಗಡೆ'],
]) {
  test(`an SOS in ${coding} reaches both contacts whole, with a link that works`, async () => {
    const sender = await server.createTestUser({ name });
    const contacts = await addTestContacts(sender);
    await sender.api.sendSosAlert(SOS_POSITION);
    for (const { phone } of contacts) {
      const text = await kannel.waitForSms(phone);
      assert.ok(text.startsWith(`Ghatline SOS: ${name} needs help.`), text);
      assert.equal((await fetch(extractLiveLink(text))).status, 200);
    }
  });
}

test('a wrong password is a permanent failure', async () => {
  const smsSender = createKannelSmsSender({ ...settings, kannelPassword: 'wrong' });
  await assert.rejects(
    smsSender.send(generateTestPhone(), renderSms('signInCode', { code: '123456' })),
    PermanentSmsError,
  );
});
