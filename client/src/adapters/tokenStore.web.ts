import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../ports/TokenStore';

export function createTokenStore(key: string): TokenStore {
  return {
    readToken: () => AsyncStorage.getItem(key),
    writeToken: (token) => AsyncStorage.setItem(key, token),
    deleteToken: () => AsyncStorage.removeItem(key),
  };
}
