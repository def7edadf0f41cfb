import { ApiError } from '@ghatline/domain/contract/errors';
import { createInputError } from '@ghatline/domain/contract/parseInput';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { Logger } from '../../ports/Logger';

/** The shape of the errors that Express and its body parsers raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError('INTERNAL_ERROR', 'unexpected server error');
  if (clientError.status === 404) return new ApiError('NOT_FOUND', 'no file matches the path');
  if (clientError.status === 413) {
    return new ApiError('PAYLOAD_TOO_LARGE', `body exceeds ${clientError.limit} bytes`);
  }
  if (error instanceof URIError) {
    return createInputError({ path: 'Must be valid percent-encoding' });
  }
  return new ApiError('INVALID_INPUT', 'body is not valid JSON', {
    fields: { body: 'Must be a JSON object in UTF-8' },
  });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, fields, retryAfterSeconds } = toApiError(error);
    if (status >= 500) logger.error({ error }, 'request failed');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message, fields } });
  };
}
