import pino from 'pino';
import type { Logger } from '../../ports/Logger';

const BUFFER_BYTES = 4096;
const FLUSH_INTERVAL_MS = 250;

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

/** By default, lines reach standard output in batches. pino flushes the last batch at exit. */
export function createLogger(
  level: string,
  destination: pino.DestinationStream = pino.destination({
    sync: false,
    minLength: BUFFER_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
  }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
