import type { SmsSender } from '@ghatline/server/ports/SmsSender';

export interface RecordedSms {
  phone: string;
  text: string;
}

export interface FakeSmsSender extends SmsSender {
  /** Accepted messages, oldest first. */
  messages: RecordedSms[];
  /** Runs before a message is accepted. Throw from it to simulate a gateway failure. */
  onSend?: (message: RecordedSms) => void | Promise<void>;
}

export function createFakeSmsSender(): FakeSmsSender {
  const sender: FakeSmsSender = {
    messages: [],
    async send(phone, { text }) {
      await sender.onSend?.({ phone, text });
      sender.messages.push({ phone, text });
    },
  };
  return sender;
}
