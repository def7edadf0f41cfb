import type { z } from 'zod';
import { ApiError } from './errors';

const MAX_REPORTED_ISSUES = 20;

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
  throw new ApiError('INVALID_INPUT', `invalid value for ${Object.keys(fields).join(', ')}`, {
    fields,
  });
}
