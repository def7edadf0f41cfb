import { authErrors } from '../auth/errors';
import { clubErrors } from '../clubs/errors';
import { documentErrors } from '../documents/errors';
import { expenseErrors } from '../expenses/errors';
import { inviteErrors } from '../invites/errors';
import { mapErrors } from '../maps/errors';
import { profileErrors } from '../profile/errors';
import { rideErrors } from '../rides/errors';
import { roadsideErrors } from '../roadside/errors';
import { sosErrors } from '../sos/errors';
import { trackingErrors } from '../tracking/errors';
import type { ErrorDefinitionMap } from './errorDefinition';

/** Every error code, with its HTTP status and the text that the app shows for it. */
export const errorDefinitions = {
  INVALID_INPUT: { status: 400, displayText: 'Check what you entered and try again.' },
  UNAUTHENTICATED: { status: 401, displayText: 'Sign in again to continue.' },
  FORBIDDEN: { status: 403, displayText: 'You don’t have permission to do that.' },
  NOT_FOUND: { status: 404, displayText: 'This is no longer available to you.' },
  ID_CONFLICT: { status: 409, displayText: 'That didn’t save. Go back and try again.' },
  LIMIT_REACHED: { status: 409, displayText: 'You’ve reached the limit. Remove one first.' },
  PAYLOAD_TOO_LARGE: { status: 413, displayText: 'That file is too large. The limit is 10 MB.' },
  RATE_LIMITED: { status: 429, displayText: 'Too many tries.' },
  INTERNAL_ERROR: { status: 500, displayText: 'Something went wrong on our side. Try again.' },
  SERVICE_UNAVAILABLE: { status: 503, displayText: 'Ghatline is unavailable. Try again shortly.' },
  ...authErrors,
  ...clubErrors,
  ...documentErrors,
  ...expenseErrors,
  ...inviteErrors,
  ...mapErrors,
  ...profileErrors,
  ...rideErrors,
  ...roadsideErrors,
  ...sosErrors,
  ...trackingErrors,
} satisfies ErrorDefinitionMap;

export type ErrorCode = keyof typeof errorDefinitions;

interface ApiErrorDetails {
  /** Text for the rider, keyed by the dotted path of the input field that it belongs beside. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal. Use cases throw it, and the API client throws it again from the response. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = errorDefinitions[code].status;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorDefinitions, code);
}
