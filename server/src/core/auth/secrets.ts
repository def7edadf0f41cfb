import { hash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@ghatline/domain/auth/signInCode';
import { calculateKeyedHash } from '../common/keyedHash';

export function generateRandomSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because a plain hash of six digits is reversed by trying all of them. */
export function hashSignInCode(secretKey: string, phone: string, code: string): string {
  return calculateKeyedHash(secretKey, 'sign-in', phone, code);
}

export function generateSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
