import type { MessagePort, Worker } from 'node:worker_threads';
import { ApiError } from '@ghatline/domain/contract/errors';
import { type BirpcReturn, createBirpc } from 'birpc';

/** birpc puts a thrown error in `e`. Structured cloning keeps only its message, stack and cause. */
interface RpcMessage {
  e?: Error;
  apiError?: Pick<ApiError, 'code' | 'fields'>;
}

function serializeMessage(message: RpcMessage): RpcMessage {
  if (!(message.e instanceof ApiError)) return message;
  const { code, fields } = message.e;
  return { ...message, apiError: { code, fields } };
}

function deserializeMessage(message: RpcMessage): RpcMessage {
  const { e: error, apiError } = message;
  if (!error || !apiError) return message;
  const details = { fields: apiError.fields, cause: error.cause };
  return { ...message, e: new ApiError(apiError.code, error.message, details) };
}

/** Serves `functions` to the thread at the other end of `port`, and returns that thread's own. */
export function openRpcChannel<Remote extends object>(
  port: MessagePort | Worker,
  functions: object,
): BirpcReturn<Remote, object> {
  return createBirpc<Remote, object>(functions, {
    post: (message) => port.postMessage(message),
    on: (listener) => port.on('message', listener),
    serialize: serializeMessage,
    deserialize: deserializeMessage,
  });
}
