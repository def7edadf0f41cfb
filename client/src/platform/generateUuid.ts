import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing from browser pages that are served over plain HTTP. */
export function generateUuid(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder, index: number) => {
    const digit = (bytes[index] ?? 0) % 16;
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
