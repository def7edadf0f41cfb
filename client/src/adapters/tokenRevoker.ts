import { ApiError } from '@ghatline/domain/contract/errors';
import type { TokenRevoker } from '../ports/TokenRevoker';
import type { TokenStore } from '../ports/TokenStore';
import { createHttpApiClient } from './httpApiClient';

const RETRY_DELAY_MS = 30_000;
const TOKEN_SEPARATOR = ' ';

/** `pendingTokenStore` holds the tokens of ended sessions until the server has revoked them. */
export function createTokenRevoker(serverUrl: string, pendingTokenStore: TokenStore): TokenRevoker {
  const pendingTokens = new Set<string>();

  function savePendingTokens(): Promise<void> {
    return pendingTokens.size > 0
      ? pendingTokenStore.writeToken([...pendingTokens].join(TOKEN_SEPARATOR))
      : pendingTokenStore.deleteToken();
  }

  async function sendRevocation(token: string): Promise<void> {
    const isRevoked = await createHttpApiClient(serverUrl, { getToken: () => token })
      .signOut({})
      .then(
        () => true,
        (error) => error instanceof ApiError && error.code === 'UNAUTHENTICATED',
      );
    if (isRevoked) {
      pendingTokens.delete(token);
      await savePendingTokens();
    } else {
      setTimeout(() => void sendRevocation(token), RETRY_DELAY_MS);
    }
  }

  async function revokeToken(token: string): Promise<void> {
    pendingTokens.add(token);
    await Promise.all([savePendingTokens(), sendRevocation(token)]);
  }

  async function resumeRevocations(): Promise<void> {
    // Android cannot decrypt the value once its keystore has been reset.
    const storedValue = await pendingTokenStore.readToken().catch(() => null);
    await Promise.all(storedValue?.split(TOKEN_SEPARATOR).map(revokeToken) ?? []);
  }

  void resumeRevocations();
  return { revokeToken };
}
