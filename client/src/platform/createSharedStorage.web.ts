import type { PersistStorage, StorageValue } from 'zustand/middleware';
import type { SharedStorageOptions } from './createSharedStorage';
import { generateUuid } from './generateUuid';

/**
 * `localStorage` has no transactions, and a tab sees another's write only after a delay, even under
 * a Web Lock. So no value is ever overwritten: a write adds a revision under a new key, and deletes
 * only the revisions that it was derived from. A read merges all that remain.
 */
export function createSharedStorage<State>({
  key,
  mergeStates,
  onChange,
}: SharedStorageOptions<State>): PersistStorage<State> {
  let parentKeys: string[] = [];

  // Release 1.0.0 stored its only revision under `key` itself.
  const isRevisionKey = (candidate: string): boolean => `${candidate}:`.startsWith(`${key}:`);

  addEventListener('storage', (event) => {
    if (event.key && event.newValue && isRevisionKey(event.key)) onChange();
  });
  // A page in the back/forward cache receives no storage events.
  addEventListener('pageshow', (event) => {
    if (event.persisted) onChange();
  });

  return {
    getItem() {
      parentKeys = Object.keys(localStorage).filter(isRevisionKey).sort();
      const revisions = parentKeys
        .flatMap((revisionKey) => localStorage.getItem(revisionKey) ?? [])
        .map((text) => JSON.parse(text) as StorageValue<State>);
      if (revisions.length === 0) return null;
      return revisions.reduce((merged, { state }) => ({
        ...merged,
        state: mergeStates(merged.state, state),
      }));
    },
    setItem(_key, value) {
      const revisionKey = `${key}:${generateUuid()}`;
      localStorage.setItem(revisionKey, JSON.stringify(value));
      for (const parentKey of parentKeys) localStorage.removeItem(parentKey);
      parentKeys = [revisionKey];
    },
    removeItem() {
      for (const parentKey of parentKeys) localStorage.removeItem(parentKey);
    },
  };
}
