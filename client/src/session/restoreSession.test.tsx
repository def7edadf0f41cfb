import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore } from './createPersistedStore';
import { restoreSession } from './restoreSession';
import { useSessionStore } from './sessionStore';

jest.mock('../platform/shareFile', () => ({ deleteSharedFiles: jest.fn() }));

test('a token that cannot be decrypted ends the session and clears the rider’s data', async () => {
  await AsyncStorage.multiSet([
    ['ghatline.session', JSON.stringify({ state: { user: { id: 'meera' } } })],
    ['ghatline.drafts', JSON.stringify({ state: { title: 'Mysuru breakfast run' } })],
  ]);
  const draftStore = createPersistedStore('drafts', { title: null });

  await restoreSession({
    readToken: () => Promise.reject(new Error('keystore was reset')),
    deleteToken: jest.fn(),
  });
  expect(useSessionStore.getState().user).toBeNull();
  expect(draftStore.getState()).toEqual({ title: null });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
