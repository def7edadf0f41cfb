import { z } from 'zod';

/** One HTTP endpoint. Server validation, typed client calls and OpenAPI all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a field of `input`. */
  path: string;
  summary: string;
  /** A public endpoint needs no session token. */
  isPublic?: true;
  /** Path parameters plus the query (GET, DELETE, uploads) or the JSON body, as one object. */
  input: z.ZodObject;
  /** Fields that this schema does not declare are removed from the response. */
  output: z.ZodType;
  /** When set, the request body is the raw bytes of `input.file`. */
  uploadLimitBytes?: number;
}

export type EndpointMap = Record<string, Endpoint>;

export const JSON_BODY_LIMIT_BYTES = 1024 * 1024;

export const emptySchema = z.object({});

export const bytesSchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array && value.length > 0,
  'Choose a file that is not empty',
);

/** The `output` of an endpoint whose response is a file or a page instead of JSON. */
export const fileOutputSchema = z.object({
  contentType: z.string(),
  content: z.custom<Uint8Array | string>(),
  /** When set, the response is an attachment with this name. */
  fileName: z.string().optional(),
  /** Additional response headers. Cache-Control is `no-store` unless it is set here. */
  headers: z.record(z.string(), z.string()).optional(),
  /** The HTTP status of a page that reports a failure. */
  status: z.number().optional(),
});

export type FileOutput = z.infer<typeof fileOutputSchema>;

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

export function hasJsonBody(endpoint: Endpoint): boolean {
  return !['GET', 'DELETE'].includes(endpoint.method) && endpoint.uploadLimitBytes === undefined;
}
