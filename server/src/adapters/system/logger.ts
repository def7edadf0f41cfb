import pino from 'pino';
import type { Logger } from '../../ports/Logger';

/** Lists the fields to keep: others, such as the `detail` of a `pg` error, hold riders' data. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: pino.DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
