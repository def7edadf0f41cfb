import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run as runWorkers,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../../core/common/Dependencies';
import { type Job, URGENT_RETRY_INTERVAL_MS, type UrgentQueue } from '../../core/common/Job';
import type { Logger } from '../../ports/Logger';
import { acquireWorkerLock, retryFailedJobs, unlockOrphanedJobs } from '../postgres/jobRecovery';
import { createJobPool } from '../postgres/pool';
import { createQueryRunner } from '../postgres/queryRunner';

/** A job that waits for the SMS gateway holds no connection, so many can wait at once. */
const CONCURRENCY_BY_QUEUE: Record<UrgentQueue | 'default', number> = {
  default: 16,
  push: 8,
  contactSms: 25,
  riderSms: 10,
};
/** Each queue holds its worker lock on one connection, and the rest fetch and complete jobs. */
const POOL_SIZE = Object.keys(CONCURRENCY_BY_QUEUE).length + 4;
const POLL_INTERVAL_MS = 1000;
/** The mean pause after a fetch that left workers idle, so that a burst of jobs shares fetches. */
const REFETCH_DELAY_MS = 30;

function createTask(job: Job<never>, dependencies: Dependencies): Task {
  return async (payload, helpers) => {
    const { attempts, max_attempts: maxAttempts } = helpers.job;
    try {
      await job.run(dependencies, payload as never, { isLast: attempts >= maxAttempts });
    } catch (error) {
      dependencies.logger.error({ error, job: job.name, attempts }, 'job failed');
      throw error;
    }
  };
}

/**
 * Any NOTIFY wakes every listening connection of the database, whatever its channels. So a runner
 * with `listenerEvents` stops listening, and the runner that emits those events wakes it.
 */
function createRunnerEvents(logger: Logger, listenerEvents?: WorkerEvents): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:listen:connecting', ({ workerPool }) => {
    listenerEvents?.on('pool:listen:notification', () => workerPool.nudge(1));
  });
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // Deferred, because the runner sends its LISTEN on this client right after the event.
    setImmediate(() => {
      acquireWorkerLock(createQueryRunner(client), workerPool.id)
        .then(() => listenerEvents && client.query('UNLISTEN *'))
        .catch((error: unknown) => logger.warn({ error }, 'worker lock was not acquired'));
    });
  });
  return events;
}

function startRunner(
  jobs: Job<never>[],
  concurrency: number,
  pgPool: pg.Pool,
  dependencies: Dependencies,
  events: WorkerEvents,
): Promise<Runner> {
  const { logger } = dependencies;
  return runWorkers({
    pgPool,
    events,
    concurrency,
    pollInterval: POLL_INTERVAL_MS,
    // With a local queue, the runner polls once for all of its workers.
    preset: {
      worker: {
        localQueue: {
          size: concurrency,
          refetchDelay: { durationMs: REFETCH_DELAY_MS, threshold: concurrency - 1 },
        },
      },
    },
    noHandleSignals: true,
    logger: new WorkerLogger((scope) => (level, message) => {
      if (String(level) === 'error') logger.warn({ scope: scope.label }, message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, dependencies)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });
}

/** Starts the workers of every queue, on connections of their own. Returns a stop function. */
export async function startJobWorkers(
  jobs: Job<never>[],
  databaseUrl: string,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const pool = createJobPool(databaseUrl, POOL_SIZE, dependencies.logger);
  // graphile-worker does not await the statement that releases a job, so a lost connection is an
  // unhandled rejection, which would end the process.
  const logRejection = (error: unknown): void =>
    dependencies.logger.error({ error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const listenerEvents = createRunnerEvents(dependencies.logger);
  const runners = await Promise.all(
    Object.entries(CONCURRENCY_BY_QUEUE).map(([queue, concurrency]) => {
      const queueJobs = jobs.filter(({ urgentQueue = 'default' }) => urgentQueue === queue);
      const events =
        queue === 'default'
          ? listenerEvents
          : createRunnerEvents(dependencies.logger, listenerEvents);
      return startRunner(queueJobs, concurrency, pool, dependencies, events);
    }),
  );

  const db = createQueryRunner(pool);
  const urgentJobNames = jobs.filter((job) => job.urgentQueue).map((job) => job.name);
  const recoverJobs = (): Promise<unknown> =>
    Promise.all([unlockOrphanedJobs(db), retryFailedJobs(db, urgentJobNames)]).catch(
      (error: unknown) => dependencies.logger.warn({ error }, 'job recovery failed'),
    );
  let lastRecovery = recoverJobs();
  const recoveryTimer = setInterval(
    () => void (lastRecovery = recoverJobs()),
    URGENT_RETRY_INTERVAL_MS,
  );

  return async () => {
    clearInterval(recoveryTimer);
    await Promise.all([lastRecovery, ...runners.map((runner) => runner.stop())]);
    await pool.end();
    process.off('unhandledRejection', logRejection);
  };
}
