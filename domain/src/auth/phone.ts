import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { normalizeDigits } from '../common/digits';

const MAX_PHONE_INPUT_LENGTH = 40;

/** Returns the E.164 form of a mobile number, or null if `text` is not one. India is the default. */
export function parseMobileNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text), 'IN');
  // The mobile metadata has no landline patterns, so a valid number can receive an SMS.
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** "+91 98450 12345" */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Groups a partly typed number, as in "98450 123". Text that is more than a number is unchanged. */
export function groupPhoneDigits(text: string): string {
  const normalizedText = normalizeDigits(text).replace(/[\s()-]/g, '');
  return /^\+?\d*$/.test(normalizedText) ? formatIncompletePhoneNumber(normalizedText, 'IN') : text;
}

/** A mobile number as a rider types or pastes it, normalised to E.164. */
export const phoneSchema = z
  .string('Enter a mobile number')
  .trim()
  .min(1, 'Enter a mobile number')
  .max(MAX_PHONE_INPUT_LENGTH, 'That number is too long')
  .transform((text, context) => {
    const phone = parseMobileNumber(text);
    if (phone !== null) return phone;
    context.addIssue('That number cannot receive an SMS. Enter a 10-digit mobile number.');
    return z.NEVER;
  });
