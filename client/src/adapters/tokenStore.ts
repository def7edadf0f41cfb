import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../ports/TokenStore';

/** Location updates read the token with the screen locked. No backup carries it to another phone. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(key: string): TokenStore {
  return {
    readToken: () => SecureStore.getItemAsync(key, STORE_OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(key, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
  };
}
