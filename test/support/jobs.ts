import type { QueryRunner } from '@ghatline/server/adapters/postgres/queryRunner';
import sql from 'sql-template-tag';
import { waitUntil } from './waitUntil';

/**
 * Runs the jobs that are due at `now`, and the jobs that those enqueue. A job that fails is
 * attempted once per call.
 */
export async function runJobsDueAt(db: QueryRunner, now: Date) {
  const isDue = sql`run_at <= greatest(${now}, now()) AND attempts < max_attempts`;
  async function makeJobsRunnable(condition = sql`true`) {
    await db.executeStatement(sql`
      SELECT pg_notify('jobs:insert', '{"count":4}') FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now() AND ${isDue} AND ${condition}),
        run_at := now())`);
  }

  await makeJobsRunnable();
  await waitUntil(async () => {
    await makeJobsRunnable(sql`attempts = 0`);
    const pendingJobCount = await db.executeStatement(sql`
      SELECT FROM graphile_worker.jobs
      WHERE locked_at IS NOT NULL OR (${isDue} AND (attempts = 0 OR run_at <= now()))`);
    return pendingJobCount === 0;
  });
}
