import type { SmsTemplateKey } from '@ghatline/domain/notifications/smsTemplates';
import { PermanentSmsError, type SmsMessage, type SmsSender } from '../../ports/SmsSender';

export interface KannelSettings {
  /** The address of smsbox's sendsms port, without a path. */
  kannelUrl: string;
  kannelUsername: string;
  kannelPassword: string;
  smsSenderId: string;
  dltEntityId?: string;
  dltTemplateIds: Partial<Record<SmsTemplateKey, string>>;
}

const REQUEST_TIMEOUT_MS = 5000;
/** "0: Accepted for delivery" and "3: Queued for later delivery". */
const ACCEPTED_BODY_PATTERN = /^[03]:/;
/** The default alphabet of GSM 03.38 and its extension table. */
const GSM7_TEXT_PATTERN = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const CODINGS = { gsm7: '0', ucs2: '2' };

function buildQuery(settings: KannelSettings, phone: string, message: SmsMessage): string {
  const query = new URLSearchParams({
    username: settings.kannelUsername,
    password: settings.kannelPassword,
    from: settings.smsSenderId,
    to: phone,
    text: message.text,
    coding: GSM7_TEXT_PATTERN.test(message.text) ? CODINGS.gsm7 : CODINGS.ucs2,
    charset: 'UTF-8',
  });
  if (settings.dltEntityId) {
    const templateId = settings.dltTemplateIds[message.templateKey];
    query.set(
      'meta-data',
      `?smpp?dlt_entity_id=${settings.dltEntityId}&dlt_template_id=${templateId}`,
    );
  }
  return query.toString();
}

/** No error quotes the URL or the response body: they can hold the password, a code or a number. */
export function createKannelSmsSender(
  settings: KannelSettings,
  timeoutMs = REQUEST_TIMEOUT_MS,
): SmsSender {
  return {
    async send(phone, message) {
      const response = await fetch(
        `${settings.kannelUrl}/cgi-bin/sendsms?${buildQuery(settings, phone, message)}`,
        { signal: AbortSignal.timeout(timeoutMs), redirect: 'error' },
      );
      const { status } = response;
      const body = await response.text();
      if (status === 202 && ACCEPTED_BODY_PATTERN.test(body)) return;

      const description = `Kannel did not accept template ${message.templateKey}: status ${status}`;
      throw status >= 400 && status < 500
        ? new PermanentSmsError(description)
        : new Error(description);
    },
  };
}
