/**
 * Returns a function that runs `sendPending` after any run in progress, and never rejects. Calls
 * during one run share the next. With `retryDelayMs`, a failed run is repeated after that delay.
 */
export function createSynchronizer<Context>(
  sendPending: (context: Context) => Promise<void>,
  retryDelayMs?: number,
): (context: Context) => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return function queueRun(context) {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun.then(async () => {
      isRunQueued = false;
      clearTimeout(retryTimer);
      await sendPending(context).catch(() => {
        if (retryDelayMs) retryTimer = setTimeout(() => void queueRun(context), retryDelayMs);
      });
    });
    return lastRun;
  };
}
