import { hash } from 'node:crypto';

/** The same UUID for the same key, so that a repeated insertion finds the row of the first. */
export function deriveUuid(idempotencyKey: string): string {
  return hash('sha256', idempotencyKey).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
}
