import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

export interface SharedStorageOptions<State> {
  key: string;
  /** Combines the states of two instances that each wrote before seeing the other's write. */
  mergeStates: (first: State, second: State) => State;
  /** Called when another instance may have written. */
  onChange: () => void;
}

/** Storage for a store that every running instance of the app writes. A phone runs only one. */
export function createSharedStorage<State>(
  _options: SharedStorageOptions<State>,
): PersistStorage<State> | undefined {
  return createJSONStorage(() => AsyncStorage);
}
