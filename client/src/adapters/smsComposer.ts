import { sendSMSAsync } from 'expo-sms';
import type { SmsComposer } from '../ports/SmsComposer';

export const smsComposer: SmsComposer = {
  // Android never reports whether the message was sent, so the result is not used.
  async composeMessage(phones, text) {
    await sendSMSAsync(phones, text);
  },
};
