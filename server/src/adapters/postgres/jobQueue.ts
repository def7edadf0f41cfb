import sql from 'sql-template-tag';
import type { JobOptions } from '../../ports/Database';
import type { QueryRunner } from './queryRunner';

export interface JobRequest extends JobOptions {
  name: string;
  payload: unknown;
  maxAttempts?: number;
}

/** Adds jobs to graphile-worker's queue in one statement. The last request for a key wins. */
export async function insertJobs(db: QueryRunner, requests: JobRequest[]): Promise<void> {
  if (requests.length === 0) return;
  const requestsByKey = new Map(requests.map((request, index) => [request.key ?? index, request]));
  const jobSpecs = [...requestsByKey.values()].map((request) => ({
    identifier: request.name,
    payload: request.payload,
    run_at: request.runAt,
    max_attempts: request.maxAttempts,
    job_key: request.key,
  }));
  await db.executeStatement(sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)})
    ))`);
}
