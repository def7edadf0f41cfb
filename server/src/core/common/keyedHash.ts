import { createHmac } from 'node:crypto';

/** 43 URL-safe characters that only the holder of `secretKey` can compute. */
export function calculateKeyedHash(secretKey: string, ...parts: string[]): string {
  return createHmac('sha256', secretKey).update(parts.join(':')).digest('base64url');
}
