import { z } from 'zod';

/** Lower case, because ids are compared as strings with the form that PostgreSQL returns. */
export const idSchema = z.guid('Must be a UUID').toLowerCase();

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(2100, 0, 1);

/** An ISO 8601 time with any offset, normalised to UTC. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .refine(
    (value) => Date.parse(value) >= MIN_TIMESTAMP_MS && Date.parse(value) < MAX_TIMESTAMP_MS,
    'Choose a date between 1970 and 2100',
  )
  .overwrite((value) => new Date(value).toISOString());

/** Control characters other than tab and line breaks, unpaired surrogates, and noncharacters. */
const UNSTORABLE_CHARACTER_PATTERN = /[^\P{Cc}\t\n\r]|[\p{Cs}\uFFFE\uFFFF]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

/** Trimmed text of at most `maxLength` characters. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      (value) => !UNSTORABLE_CHARACTER_PATTERN.test(value),
      'Remove the hidden control character',
    );
}

/** Text that must hold a visible character. `requiredText` is shown beside an empty field. */
export function createRequiredTextSchema(maxLength: number, requiredText: string): z.ZodString {
  return createTextSchema(maxLength).refine(
    (value) => VISIBLE_CHARACTER_PATTERN.test(value),
    requiredText,
  );
}

export const MAX_SEARCH_LENGTH = 80;

export const searchTextSchema = createTextSchema(MAX_SEARCH_LENGTH).optional();
