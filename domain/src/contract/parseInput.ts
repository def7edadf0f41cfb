import type { z } from 'zod';
import { ApiError } from './errors';

const MAX_REPORTED_ISSUES = 20;

/** `fields` holds the text for the rider beside each invalid field. */
export function createInputError(fields: Record<string, string>): ApiError {
  const fieldNames = Object.keys(fields).join(', ');
  return new ApiError('INVALID_INPUT', `invalid value for ${fieldNames}`, { fields });
}

export function assertNoFieldErrors(fields: Record<string, string>): void {
  if (Object.keys(fields).length > 0) throw createInputError(fields);
}

/** Parses `value`, or throws INVALID_INPUT with the first message of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw createInputError(fields);
}
