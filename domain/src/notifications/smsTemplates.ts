import { removeDiacritics, truncateText } from '../common/text';

/** Each template is registered with the carriers' DLT platform exactly as it stands here. */
export const smsTemplates = {
  signInCode: '{code} is your Ghatline code. It works for 10 minutes. Do not share it.',
  rideCancelled: 'Ghatline: {title} on {startTime} is cancelled.',
  rideChanged:
    'Ghatline: {title} changed. Starts {startTime}. Meet {meetingTime} at {meetingPoint}.',
  ridePromoted:
    'Ghatline: you are off the waitlist for {title}, {startTime}. Meet {meetingTime} at {meetingPoint}.',
  sosAlert:
    'Ghatline SOS: {name} needs help. {place}, {fixAge}. Live location: {publicUrl}/s?t={token}',
  sosAlertWithoutFix:
    'Ghatline SOS: {name} needs help. Location unknown. It will appear at {publicUrl}/s?t={token}',
  sosResolved: 'Ghatline: {name} is safe. The SOS is over.',
  sosCancelled: 'Ghatline: {name} cancelled the SOS. It was a false alarm.',
  sosSenderDeleted:
    'Ghatline: the SOS sent {sentTime} is closed, as the rider deleted their account. Call them to check that they are safe.',
} as const;

export type SmsTemplateKey = keyof typeof smsTemplates;

type VariableName<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | VariableName<Rest>
  : never;

export type SmsVariables<Key extends SmsTemplateKey> = Record<
  VariableName<(typeof smsTemplates)[Key]>,
  string
>;

/** The DLT limit for one variable. */
const MAX_VARIABLE_LENGTH = 30;

/** One character outside GSM-7 cuts a segment from 160 characters to 70. */
function formatVariable(value: string): string {
  const plainText = removeDiacritics(value)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—·]/g, '-')
    .replace(/\s+/g, ' ');
  return truncateText(plainText, MAX_VARIABLE_LENGTH).trim();
}

/** Fills a template. `{publicUrl}` is registered as fixed text, so it is never shortened. */
export function renderSms<Key extends SmsTemplateKey>(
  templateKey: Key,
  variables: SmsVariables<Key>,
): { templateKey: Key; text: string } {
  const text = smsTemplates[templateKey].replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = variables[name as keyof SmsVariables<Key>];
    return name === 'publicUrl' ? value : formatVariable(value);
  });
  return { templateKey, text };
}
