import { z } from 'zod';
import { normalizeDigits } from '../common/digits';
import { MINUTE_MS } from '../common/time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_FAILED_CODE_ATTEMPTS = 5;

const COMPLETE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the code inside a pasted SMS, or else all the digits of `text`. */
export function extractSignInCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  return COMPLETE_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .max(320)
  .overwrite(extractSignInCode)
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH,
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`,
  );
