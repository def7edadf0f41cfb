import sql, { type Sql } from 'sql-template-tag';
import type { JobOptions } from '../../ports/Database';

export interface JobRequest extends JobOptions {
  name: string;
  payload: unknown;
  maxAttempts?: number;
}

/** The statement that adds jobs to graphile-worker's queue. The last request for a key wins. */
export function buildJobInsertion(requests: JobRequest[]): Sql {
  const requestsByKey = new Map(requests.map((request, index) => [request.key ?? index, request]));
  const jobSpecs = [...requestsByKey.values()].map((request) => ({
    identifier: request.name,
    payload: request.payload,
    run_at: request.runAt,
    max_attempts: request.maxAttempts,
    job_key: request.key,
  }));
  return sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)})
    ))`;
}
