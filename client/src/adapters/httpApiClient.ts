import { type ApiClient, createApiClient } from '@ghatline/domain/contract/apiClient';
import type { Endpoint } from '@ghatline/domain/contract/endpoint';
import { type EndpointName, endpoints } from '@ghatline/domain/contract/endpoints';
import { ApiError } from '@ghatline/domain/contract/errors';
import { NetworkError } from '../api/NetworkError';

const REQUEST_TIMEOUT_MS = 15_000;
/** An upload gets extra time for its size, at the speed of a weak mobile signal. */
const MIN_UPLOAD_BYTES_PER_MS = 25;

interface HttpApiClientOptions {
  getToken: () => string | null;
  onTokenRejected?: () => void;
  /** Receives the time of each response, and this phone's time at the start of its request. */
  onServerTime?: (headerTimeMs: number, requestTimeMs: number) => void;
}

/** Refuses an oversized file before it costs the rider any mobile data. */
function assertUploadSize({ uploadLimitBytes }: Endpoint, file: Uint8Array | undefined): void {
  if (!file || !uploadLimitBytes || file.length <= uploadLimitBytes) return;
  throw new ApiError(
    'PAYLOAD_TOO_LARGE',
    `file size ${file.length} exceeds ${uploadLimitBytes} bytes`,
  );
}

/** Each function of the returned client rejects with either `ApiError` or `NetworkError`. */
export function createHttpApiClient(
  serverUrl: string,
  { getToken, onTokenRejected, onServerTime }: HttpApiClientOptions,
): ApiClient {
  const client = createApiClient(async ({ method, path, headers, body }) => {
    const token = getToken();
    const uploadTimeMs = Math.ceil((body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS);
    const requestTimeMs = Date.now();
    const response = await fetch(serverUrl + path, {
      method,
      body,
      headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS + uploadTimeMs),
    });
    // A response that may be cached can carry an old date.
    const date =
      response.headers.get('Cache-Control') === 'no-store' && response.headers.get('Date');
    if (date) onServerTime?.(Date.parse(date), requestTimeMs);
    return response;
  });

  // Errors are translated around the whole call, since a connection can also fail during the body.
  const entries = Object.entries(client).map(([name, sendRequest]) => [
    name,
    async (input: { file?: Uint8Array }) => {
      assertUploadSize(endpoints[name as EndpointName], input.file);
      const requestToken = getToken();
      try {
        return await sendRequest(input as never);
      } catch (error) {
        if (!(error instanceof ApiError)) throw new NetworkError(name, error);
        // A late answer to an earlier session's request must not end the current session.
        if (error.code === 'UNAUTHENTICATED' && requestToken === getToken()) onTokenRejected?.();
        throw error;
      }
    },
  ]);
  return Object.fromEntries(entries) as ApiClient;
}
