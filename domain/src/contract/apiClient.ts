import { type Endpoint, fileOutputSchema, hasJsonBody, PATH_PARAMETER_PATTERN } from './endpoint';
import {
  type EndpointName,
  type Endpoints,
  endpoints,
  type Output,
  type RequestInput,
} from './endpoints';
import { errorBodySchema } from './errorDefinition';
import { ApiError, isErrorCode } from './errors';

export interface HttpRequest {
  method: Endpoint['method'];
  /** The path and query string, relative to the server's URL. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Adds the server's URL and the session token to a request, and sends it. */
export type HttpTransport = (request: HttpRequest) => Promise<Response>;

export interface DownloadedFile {
  contentType: string;
  bytes: Uint8Array;
}

export type ApiResult<Name extends EndpointName> =
  typeof fileOutputSchema extends Endpoints[Name]['output']
    ? Endpoints[Name]['output'] extends typeof fileOutputSchema
      ? DownloadedFile
      : Output<Name>
    : Output<Name>;

export type ApiClient = {
  [Name in EndpointName]: (input: RequestInput<Name>) => Promise<ApiResult<Name>>;
};

export function buildRequest(endpoint: Endpoint, input: object = {}): HttpRequest {
  const { method } = endpoint;
  const fields = new Map<string, unknown>(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  function takeField(name: string): unknown {
    const value = fields.get(name);
    fields.delete(name);
    return value;
  }

  const path = endpoint.path.replace(PATH_PARAMETER_PATTERN, (_match, name: string) =>
    encodeURIComponent(String(takeField(name))),
  );
  if (hasJsonBody(endpoint)) {
    const body = JSON.stringify(Object.fromEntries(fields));
    return { method, path, headers: { 'Content-Type': 'application/json' }, body };
  }

  const body = takeField('file') as Uint8Array<ArrayBuffer> | undefined;
  const query = [...fields].map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return {
    method,
    path: query.length > 0 ? `${path}?${query.join('&')}` : path,
    headers: body ? { 'Content-Type': 'application/octet-stream' } : {},
    body,
  };
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy in front of the server answers with a body that is not our error format.
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (!body.success) {
    return new ApiError('SERVICE_UNAVAILABLE', `unexpected body with status ${response.status}`);
  }
  const { code, message, fields } = body.data.error;
  return new ApiError(isErrorCode(code) ? code : 'INTERNAL_ERROR', message, {
    fields,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}

async function readResult(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (!response.ok) throw await readApiError(response);
  if (endpoint.output !== fileOutputSchema) return response.json();
  return {
    contentType: response.headers.get('Content-Type'),
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

/** Creates one typed function per endpoint. Each rejects with `ApiError` on a refusal. */
export function createApiClient(sendRequest: HttpTransport): ApiClient {
  const entries = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    async (input: object) => readResult(endpoint, await sendRequest(buildRequest(endpoint, input))),
  ]);
  return Object.fromEntries(entries) as ApiClient;
}
