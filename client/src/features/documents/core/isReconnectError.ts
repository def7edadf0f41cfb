import { ApiError } from '@ghatline/domain/contract/errors';

export function isReconnectError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'LOCKER_RECONNECT';
}
