import { ApiError } from '@ghatline/domain/contract/errors';
import { NetworkError } from './NetworkError';

/** Whether the server says that the resource is gone, or is no longer the rider's to see. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
