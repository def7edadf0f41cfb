export interface SmsComposer {
  /** Opens the phone's SMS app with a message for the rider to send. Rejects if there is none. */
  composeMessage(phones: string[], text: string): Promise<void>;
}
