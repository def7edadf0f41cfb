import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createSharedStorage } from '../platform/createSharedStorage';
import { resetOnSignOut } from './sessionStore';

const restorations: Promise<void>[] = [];
const retainedKeyPrefixes: string[] = [];

interface PersistedStoreOptions<State> {
  survivesSignOut?: boolean;
  /** With it, browser tabs share the store. It combines the states of two simultaneous writes. */
  mergeStates?: (first: State, second: State) => State;
}

/** A store of rider data that survives a restart, and by default is reset at sign-out. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
  { survivesSignOut = false, mergeStates }: PersistedStoreOptions<State> = {},
): UseBoundStore<StoreApi<State>> {
  const key = `ghatline.${name}`;
  const onChange = (): void => void store.persist.rehydrate();
  const store = create<State>()(
    persist(() => initialState, {
      name: key,
      storage: mergeStates
        ? createSharedStorage({ key, mergeStates, onChange })
        : createJSONStorage<State>(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  if (survivesSignOut) retainedKeyPrefixes.push(key);
  else resetOnSignOut(store);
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
  await AsyncStorage.multiRemove(
    keys.filter((key) => !retainedKeyPrefixes.some((prefix) => key.startsWith(prefix))),
  );
}
