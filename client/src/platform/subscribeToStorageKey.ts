/** Calls `onChange` when another instance of the app writes `key`. A phone runs only one. */
export const subscribeToStorageKey: (key: string, onChange: () => void) => void = () => undefined;
