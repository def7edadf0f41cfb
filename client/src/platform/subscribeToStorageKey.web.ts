/** Calls `onChange` when another tab may have written `key`. */
export function subscribeToStorageKey(key: string, onChange: () => void): void {
  addEventListener('storage', (event) => {
    if (event.key === key) onChange();
  });
  // A page in the back/forward cache receives no storage events.
  addEventListener('pageshow', (event) => {
    if (event.persisted) onChange();
  });
}
