import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../ports/TokenStore';

/** Background location updates read the token while the screen is locked. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createTokenStore(key: string): TokenStore {
  return {
    readToken: () => SecureStore.getItemAsync(key, STORE_OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(key, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
  };
}
