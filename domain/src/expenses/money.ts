import { z } from 'zod';
import { normalizeDigits } from '../common/digits';
import { formatNumber } from '../common/format';

const PAISE_PER_RUPEE = 100;
export const MAX_AMOUNT_MINOR = 1_000_000 * PAISE_PER_RUPEE;

const NOT_POSITIVE_TEXT = 'Enter an amount above ₹0';
const TOO_LARGE_TEXT = `Enter at most ${formatMoney(MAX_AMOUNT_MINOR)}`;

const CURRENCY_PATTERN = /^(?:₹|inr|rupees?|r[se]\.?)\s*|\s*(?:₹|inr|rupees?|rs\.?|\/[-–=])$/gi;
const NUMBER_PATTERN = /^(?=.*\d)([\d, ]*)(?:\.(\d*))?$/;
/** No grouping, Indian grouping (1,00,000) or international grouping (100,000). */
const GROUPING_PATTERN = /^(?:\d*|[1-9]\d?(?:[, ]\d\d)*[, ]\d{3}|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/** "₹1,00,000.50", or "₹500" for whole rupees. The sign is dropped. */
export function formatMoney(amountMinor: number): string {
  const rupees = formatNumber(Math.floor(Math.abs(amountMinor) / PAISE_PER_RUPEE));
  const paise = Math.abs(amountMinor) % PAISE_PER_RUPEE;
  return paise === 0 ? `₹${rupees}` : `₹${rupees}.${String(paise).padStart(2, '0')}`;
}

/** "100000.50". It has no commas, which typing another digit would misplace. */
export function formatEditableAmount(amountMinor: number): string {
  return formatMoney(amountMinor).replace(/[₹,]/g, '');
}

export function sumAmounts(items: readonly { amountMinor: number }[]): number {
  return items.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

const paiseSchema = z
  .int('Enter an amount with at most 2 decimal places')
  .max(MAX_AMOUNT_MINOR, TOO_LARGE_TEXT);
export const amountMinorSchema = paiseSchema.positive(NOT_POSITIVE_TEXT);
export const shareMinorSchema = paiseSchema.nonnegative('A share can’t be negative');

type ParsedAmount = { amountMinor: number; error?: never } | { amountMinor?: never; error: string };

/** Reads rupees as people type them into paise, without floating point. Empty text is 0. */
export function parseAmount(text: string): ParsedAmount {
  const bareText = normalizeDigits(text).trim().replace(CURRENCY_PATTERN, '');
  if (bareText === '') return { amountMinor: 0 };
  if (/^[-−–]/.test(bareText)) return { error: NOT_POSITIVE_TEXT };

  const [, rupees, paise = ''] = NUMBER_PATTERN.exec(bareText) ?? [];
  if (rupees === undefined) return { error: 'Enter an amount such as 450 or 1,659.84' };
  if (!GROUPING_PATTERN.test(rupees)) {
    const separatorName = rupees.includes(',') ? 'comma' : 'space';
    return { error: `Check the ${separatorName}. Paise go after a dot, as in 86.40` };
  }
  if (paise.length > 2) return { error: 'Use at most 2 decimal places' };
  const amountMinor = Number(rupees.replace(/\D/g, '') + paise.padEnd(2, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { error: TOO_LARGE_TEXT } : { amountMinor };
}

/** A form field of rupees, whose value is a positive number of paise. */
export const amountTextSchema = z
  .string()
  .transform((text, context) => {
    const { amountMinor, error } = parseAmount(text);
    if (error !== undefined) context.addIssue(error);
    return amountMinor ?? z.NEVER;
  })
  .pipe(amountMinorSchema);
