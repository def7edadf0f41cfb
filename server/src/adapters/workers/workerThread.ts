import { Worker } from 'node:worker_threads';
import type { BirpcReturn } from 'birpc';
import { openRpcChannel } from './rpcChannel';

const ENTRY_URL = new URL('./workerEntry.js', import.meta.url);

interface WorkerThreadOptions {
  workerData?: unknown;
  /** What the worker can call on the main thread. */
  mainFunctions?: object;
}

interface WorkerThread<Remote extends object> {
  runCall: <Result>(
    sendCall: (remote: BirpcReturn<Remote, object>) => Promise<Result>,
  ) => Promise<Result>;
  /** Ends the thread after the calls in progress. */
  close: () => Promise<void>;
}

/**
 * For work of up to hundreds of milliseconds, which on the main thread would delay pings and SOS
 * alerts. The thread runs `moduleUrl` from the first call on, and starts again after a crash.
 */
export function createWorkerThread<Remote extends object>(
  moduleUrl: URL,
  { workerData, mainFunctions = {} }: WorkerThreadOptions = {},
): WorkerThread<Remote> {
  let thread: { worker: Worker; remote: BirpcReturn<Remote, object> } | undefined;
  const pendingCalls = new Set<Promise<unknown>>();

  function startThread(): NonNullable<typeof thread> {
    const worker = new Worker(ENTRY_URL, { argv: [moduleUrl.href], workerData, execArgv: [] });
    const remote = openRpcChannel<Remote>(worker, mainFunctions);
    worker.on('error', (error: Error) => {
      thread = undefined;
      remote.$close(error);
    });
    return { worker, remote };
  }

  return {
    runCall(sendCall) {
      thread ??= startThread();
      const call = sendCall(thread.remote).finally(() => pendingCalls.delete(call));
      pendingCalls.add(call);
      return call;
    },
    async close() {
      await Promise.allSettled(pendingCalls);
      await thread?.worker.terminate();
    },
  };
}
