import type { SmsTemplateKey } from '@ghatline/domain/notifications/smsTemplates';

export interface SmsMessage {
  /** Indian carriers drop a text that does not name the registered template it matches. */
  templateKey: SmsTemplateKey;
  text: string;
}

/** The gateway refused the message, and would refuse it again. */
export class PermanentSmsError extends Error {}

export interface SmsSender {
  /** Resolves when the gateway has accepted the message, which is before it is delivered. */
  send(phone: string, message: SmsMessage): Promise<void>;
}
