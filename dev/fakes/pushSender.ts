import type { PushMessage } from '@ghatline/domain/notifications/schemas';
import type { PushSender } from '@ghatline/server/ports/PushSender';

export interface RecordedPush extends PushMessage {
  userIds: string[];
}

export interface FakePushSender extends PushSender {
  /** Accepted messages, oldest first. */
  messages: RecordedPush[];
  /** Runs before a message is accepted. Throw from it to simulate a failure. */
  onSend?: (message: RecordedPush) => void | Promise<void>;
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    messages: [],
    async send(userIds, message) {
      await sender.onSend?.({ userIds, ...message });
      sender.messages.push({ userIds, ...message });
    },
  };
  return sender;
}
