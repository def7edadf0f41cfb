import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../ports/TokenStore';

const TOKEN_KEY = 'ghatline.token';

export const tokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
