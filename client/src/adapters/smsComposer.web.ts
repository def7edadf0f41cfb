import type { SmsComposer } from '../ports/SmsComposer';

export const smsComposer: SmsComposer = {
  // An RFC 5724 link, in the same tab: a browser blocks a new one after the countdown's delay.
  composeMessage(phones, text) {
    window.open(`sms:${phones.join(',')}?body=${encodeURIComponent(text)}`, '_self');
    return Promise.resolve();
  },
};
