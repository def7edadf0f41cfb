import { createHmac } from 'node:crypto';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { z } from 'zod';
import type { LockerClient, LockerTokens } from '../../ports/LockerClient';
import { contentTypeSchema, issuedListSchema, tokenResponseSchema } from './responses';

export interface DigiLockerSettings {
  /** The partner API's address, up to but excluding `/oauth2`. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
}

interface LockerResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

const REQUEST_TIMEOUT_MS = 10_000;
/** DigiLocker's own limit for a file. */
const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;

async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new Error(`body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function assertSuccess({ status }: LockerResponse): void {
  if (status >= 200 && status < 300) return;
  const code = [401, 403].includes(status) ? 'LOCKER_RECONNECT' : 'LOCKER_UNAVAILABLE';
  throw new ApiError(code, `DigiLocker answered with status ${status}`);
}

function parseResponse<Value>(response: LockerResponse, schema: z.ZodType<Value>): Value {
  assertSuccess(response);
  try {
    return schema.parse(JSON.parse(response.body.toString()));
  } catch {
    throw new ApiError('LOCKER_UNAVAILABLE', 'DigiLocker answered with an unexpected body');
  }
}

/** No error quotes a URL or a response body: they can hold a token or a licence number. */
export function createDigiLockerClient(
  { baseUrl, clientId, clientSecret }: DigiLockerSettings,
  timeoutMs = REQUEST_TIMEOUT_MS,
): LockerClient {
  async function sendRequest(path: string, request: RequestInit): Promise<LockerResponse> {
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(baseUrl + path, { ...request, signal, redirect: 'error' });
      return { status: response.status, headers: response.headers, body: await readBody(response) };
    } catch (cause) {
      throw new ApiError('LOCKER_UNAVAILABLE', 'request to DigiLocker failed', { cause });
    }
  }

  function getResource(path: string, accessToken: string): Promise<LockerResponse> {
    return sendRequest(path, { headers: { Authorization: `Bearer ${accessToken}` } });
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<LockerResponse> {
    const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
    const response = await sendRequest(path, {
      method: 'POST',
      headers: { Authorization: `Basic ${credentials}` },
      body: new URLSearchParams(fields),
    });
    // Reconnecting cannot repair the server's own credentials.
    if (response.status >= 400 && response.body.includes('invalid_client')) {
      throw new ApiError('LOCKER_UNAVAILABLE', 'DigiLocker refused the client id or secret');
    }
    return response;
  }

  async function requestTokens(fields: Record<string, string>): Promise<LockerTokens> {
    const response = await postForm('/oauth2/1/token', fields);
    // OAuth reports an expired or revoked grant as 400.
    if (response.status === 400) {
      throw new ApiError('LOCKER_RECONNECT', `DigiLocker refused the ${fields.grant_type} grant`);
    }
    return parseResponse(response, tokenResponseSchema);
  }

  return {
    connect({ state, codeChallenge, redirectUri }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
      return `${baseUrl}/oauth2/1/authorize?${query.toString()}`;
    },

    exchangeCode: ({ code, codeVerifier, redirectUri }) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      }),

    refreshTokens: (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async revokeToken(token) {
      const response = await postForm('/oauth2/1/revoke', { token });
      // DigiLocker answers 400 for a token that is already invalid.
      if (response.status !== 400) assertSuccess(response);
    },

    async list(accessToken) {
      const response = await getResource('/oauth2/2/files/issued', accessToken);
      return parseResponse(response, issuedListSchema);
    },

    async fetch(accessToken, issuerUri) {
      const path = `/oauth2/1/file/${encodeURIComponent(issuerUri)}`;
      const response = await getResource(path, accessToken);
      if (response.status === 404) throw new ApiError('NOT_FOUND', 'DigiLocker has no such file');
      assertSuccess(response);

      const { headers, body } = response;
      if (
        headers.get('hmac') !== createHmac('sha256', clientSecret).update(body).digest('base64')
      ) {
        throw new ApiError('LOCKER_UNAVAILABLE', 'hmac header does not match the file');
      }
      const mediaType = headers.get('Content-Type')?.split(';')[0]?.trim().toLowerCase();
      const contentType = contentTypeSchema.safeParse(mediaType).data;
      if (!contentType) throw new ApiError('DOCUMENT_UNREADABLE', 'file is not a PDF, JPEG or PNG');
      return { contentType, content: body };
    },
  };
}
