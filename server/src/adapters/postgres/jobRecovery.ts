import sql from 'sql-template-tag';
import type { QueryRunner } from './queryRunner';

/**
 * Marks a worker pool as alive for as long as the connection of `db` lasts. The keepalive settings
 * make PostgreSQL notice within about 25 s that the pool's machine is gone.
 */
export async function acquireWorkerLock(db: QueryRunner, workerPoolId: string): Promise<void> {
  await db.executeStatement(sql`
    SELECT pg_advisory_lock_shared(hashtextextended(${workerPoolId}, 0)),
      set_config('tcp_keepalives_idle', '10', false),
      set_config('tcp_keepalives_interval', '5', false),
      set_config('tcp_keepalives_count', '3', false)`);
}

/**
 * Unlocks the jobs of pools that hold no worker lock, or that have held a job for 20 s: a live pool
 * abandons a job when the statement that fetches or releases it fails. graphile-worker alone waits
 * 4 hours.
 */
export async function unlockOrphanedJobs(db: QueryRunner): Promise<void> {
  // A pool that is starting can take a job just before it acquires its lock.
  const workerPoolIds = await db.queryValues<string>(sql`
    WITH pools AS MATERIALIZED (
      SELECT locked_by, min(locked_at) AS locked_at FROM graphile_worker.jobs
      WHERE locked_at < now() - interval '2 s' GROUP BY locked_by
    )
    SELECT locked_by FROM pools
    WHERE locked_at < now() - interval '20 s'
      OR pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`);
  if (workerPoolIds.length === 0) return;
  await db.executeStatement(sql`SELECT graphile_worker.force_unlock_workers(${workerPoolIds})`);
}

/** Makes the failed jobs with these names due, in place of graphile-worker's exponential backoff. */
export async function retryFailedJobs(db: QueryRunner, jobNames: string[]): Promise<void> {
  await db.executeStatement(sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE task_identifier = ANY(${jobNames}) AND run_at > now()
          AND attempts > 0 AND attempts < max_attempts
      ),
      run_at := now())`);
}
