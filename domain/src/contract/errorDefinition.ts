import { z } from 'zod';

export interface ErrorDefinition {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;
  /** What the app shows to the rider for this code. */
  displayText: string;
}

export type ErrorDefinitionMap = Record<Uppercase<string>, ErrorDefinition>;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
