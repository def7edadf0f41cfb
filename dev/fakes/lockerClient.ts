import { randomUUID } from 'node:crypto';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { LockerClient, LockerTokens } from '@ghatline/server/ports/LockerClient';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';
import { createSamplePdf } from './samplePdf';

export const FAKE_AUTHORIZATION_PATH = '/dev/locker/authorize';

interface FakeLockerClient extends LockerClient {
  issuedTokens: string[];
  /** Every other token is accepted, so that a connection survives a restart. */
  revokedTokens: Set<string>;
}

/** Gives every rider the same three sample documents. */
export function createFakeLockerClient(serverUrl: string): FakeLockerClient {
  const issuedTokens: string[] = [];
  const revokedTokens = new Set<string>();

  function checkToken(token: string): Promise<void> {
    if (!revokedTokens.has(token)) return Promise.resolve();
    return Promise.reject(new ApiError('LOCKER_RECONNECT', 'token is revoked'));
  }

  function issueTokens(): LockerTokens {
    const token = randomUUID();
    issuedTokens.push(token);
    return { accessToken: token, refreshToken: token, lifetimeSeconds: 3600 };
  }

  return {
    issuedTokens,
    revokedTokens,
    connect: ({ state }) => `${serverUrl}${FAKE_AUTHORIZATION_PATH}?state=${state}`,
    exchangeCode: () => Promise.resolve(issueTokens()),
    refreshTokens: (refreshToken) => checkToken(refreshToken).then(issueTokens),
    revokeToken(token) {
      revokedTokens.add(token);
      return Promise.resolve();
    },
    list: (accessToken) => checkToken(accessToken).then(() => SAMPLE_DOCUMENTS),
    async fetch(accessToken, issuerUri) {
      await checkToken(accessToken);
      const sample = SAMPLE_DOCUMENTS.find((document) => document.issuerUri === issuerUri);
      if (!sample) throw new ApiError('NOT_FOUND', 'issuerUri is not that of a sample document');
      return { contentType: 'application/pdf', content: await createSamplePdf(sample) };
    },
  };
}
