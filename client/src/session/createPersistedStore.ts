import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { resetOnSignOut } from './sessionStore';

const restorations: Promise<void>[] = [];

/** A store of rider data that survives a restart, and is reset at sign-out. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `ghatline.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  resetOnSignOut(store);
  restorations.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** Resolves once every store that has been created so far holds its stored state. */
export async function waitForPersistedStores(): Promise<void> {
  await Promise.all(restorations);
}
