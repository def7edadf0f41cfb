import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '../core/common/StartupError';
import { PROJECT_DIRECTORY } from './settings';

/** Below the 30 s after which common process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Adds the variables of `.env` that the environment does not already set. */
export function loadEnvironmentFile(): void {
  const filePath = join(PROJECT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

/** Runs an entry point with `.env` loaded. A `StartupError` prints only its message. */
export async function runProgram(main: () => Promise<unknown>): Promise<void> {
  try {
    loadEnvironmentFile();
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** On SIGINT or SIGTERM, runs `stopProgram` once and exits. npm forwards a Ctrl-C a second time. */
export function handleShutdownSignals(stopProgram: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= runProgram(async () => {
        const isTimedOut = await Promise.race([
          stopProgram().then(() => false),
          sleep(SHUTDOWN_TIMEOUT_MS, true),
        ]);
        if (isTimedOut) throw new Error(`shutdown took longer than ${SHUTDOWN_TIMEOUT_MS} ms`);
        process.exit();
      });
    });
  }
}
