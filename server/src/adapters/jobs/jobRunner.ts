import {
  Logger as WorkerLogger,
  parseCronItems,
  run as runWorkers,
  type Runner,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../../core/common/Dependencies';
import type { Job } from '../../core/common/Job';
import { createPool } from '../postgres/pool';

const CONCURRENCY = 4;
/** One connection listens for new jobs, and the rest fetch and complete them. */
const POOL_SIZE = CONCURRENCY + 1;
const POLL_INTERVAL_MS = 1000;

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

function startRunner(
  jobs: Job<never>[],
  pgPool: pg.Pool,
  dependencies: Dependencies,
): Promise<Runner> {
  return runWorkers({
    pgPool,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new WorkerLogger((scope) => (level, message) => {
      if (String(level) === 'error') dependencies.logger.warn({ scope: scope.label }, message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, dependencies)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });
}

/** Starts workers that run only `jobs`, on connections of their own. Returns a stop function. */
export async function startJobWorkers(
  jobs: Job<never>[],
  databaseUrl: string,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const pool = createPool(databaseUrl, POOL_SIZE, dependencies.logger);
  const runner = await startRunner(jobs, pool, dependencies);
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
