import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToStorageKey } from '../platform/subscribeToStorageKey';
import { resetOnSignOut } from './sessionStore';

const restorations: Promise<void>[] = [];
const retainedKeys = new Set<string>();

/**
 * A store of rider data that survives a restart, and by default is reset at sign-out.
 * With `isSharedByTabs`, a browser tab loads what another tab stores instead of overwriting it.
 */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
  { survivesSignOut = false, isSharedByTabs = false } = {},
): UseBoundStore<StoreApi<State>> {
  const key = `ghatline.${name}`;
  const store = create<State>()(
    persist(() => initialState, {
      name: key,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  if (survivesSignOut) retainedKeys.add(key);
  else resetOnSignOut(store);
  if (isSharedByTabs) subscribeToStorageKey(key, () => void store.persist.rehydrate());
  restorations.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** Resolves once every store that has been created so far holds its stored state. */
export async function waitForPersistedStores(): Promise<void> {
  await Promise.all(restorations);
}

/** Deletes everything in storage except the stores that survive a sign-out. */
export async function clearStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !retainedKeys.has(key)));
}
