import { Image } from 'expo-image';
import { queryClient } from '../api/queryClient';
import { deleteSharedFiles } from '../platform/shareFile';
import type { TokenStore } from '../ports/TokenStore';
import { restoreQueries, startQueryPersistence } from './queryPersistence';
import { clearStorage, waitForPersistedStores } from './createPersistedStore';
import { useSessionStore } from './sessionStore';

async function clearRiderData(tokenStore: TokenStore): Promise<void> {
  queryClient.clear();
  await Promise.allSettled([
    tokenStore.deleteToken(),
    clearStorage(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
  deleteSharedFiles();
}

/** Loads the stored session and cache without the network, and keeps storage in step from then on. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [token] = await Promise.all([
    // Android cannot decrypt the token once its keystore has been reset.
    tokenStore.readToken().catch(() => null),
    useSessionStore.persist.rehydrate(),
    waitForPersistedStores(),
  ]);
  const { user } = useSessionStore.getState();
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  if (token && user) {
    await restoreQueries();
    useSessionStore.setState({ token });
  } else if (user) {
    // A lost token is a sign-out, so the next rider inherits no tracked ride, SOS or draft.
    useSessionStore.setState({ user: null });
    await clearRiderData(tokenStore);
  }

  startQueryPersistence();
  useSessionStore.subscribe((state, previousState) => {
    if (state.token === previousState.token) return;
    void (state.token ? tokenStore.writeToken(state.token) : clearRiderData(tokenStore));
  });
}
