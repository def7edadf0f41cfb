import { ApiError } from '@ghatline/domain/contract/errors';
import pg from 'pg';
import sql from 'sql-template-tag';
import type { Database, Repositories, Transaction } from '../../ports/Database';
import type { ServerEvent } from '../../ports/EventBus';
import type { TimeSource } from '../../ports/TimeSource';
import { createRepositories } from './createRepositories';
import type { PostgresEventBus } from './eventBus';
import { buildJobInsertion, type JobRequest } from './jobQueue';
import { createQueryRunner, rethrowDatabaseError } from './queryRunner';

const DEADLOCK_SQLSTATE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export function createDatabase(
  pool: pg.Pool,
  eventBus: PostgresEventBus,
  timeSource: TimeSource,
): Database {
  // Building every repository anew is a measurable share of a short transaction's CPU time.
  const repositoriesByClient = new WeakMap<pg.PoolClient, Repositories>();

  async function attemptTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const db = createQueryRunner(client);
    const repositories = repositoriesByClient.get(client) ?? createRepositories(db);
    repositoriesByClient.set(client, repositories);
    const jobRequests: JobRequest[] = [];
    const eventsByStatement = new Map<string, ServerEvent>();
    let isConnectionBroken = false;
    let result: Result;
    try {
      await client.query('BEGIN').catch(rethrowDatabaseError);
      result = await work({
        ...repositories,
        now: timeSource.getCurrentTime(),
        enqueueJob({ name, maxAttempts }, payload, options) {
          jobRequests.push({ name, maxAttempts, payload, ...options });
        },
        publishEvent(event) {
          eventsByStatement.set(eventBus.buildNotifyStatement(event), event);
        },
      });
      const commitStatements = [...eventsByStatement.keys(), 'COMMIT'].join(';');
      // One round trip. If the insertion fails, PostgreSQL refuses to commit.
      await Promise.all([
        jobRequests.length > 0
          ? db.executeStatement(buildJobInsertion(jobRequests))
          : Promise.resolve(),
        client.query(commitStatements).catch(rethrowDatabaseError),
      ]);
    } catch (error) {
      // On a stalled connection, ROLLBACK would wait for a second timeout. Closing it rolls back.
      isConnectionBroken = error instanceof ApiError && error.code === 'SERVICE_UNAVAILABLE';
      if (!isConnectionBroken)
        await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
    // After the release, so that the first handler need not open a connection.
    for (const event of eventsByStatement.values()) eventBus.dispatchLocally(event);
    return result;
  }

  const db = createQueryRunner(pool);
  return {
    ...createRepositories(db),
    async runInTransaction(work) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await attemptTransaction(work);
        } catch (error) {
          const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE;
          if (!isDeadlock || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
        }
      }
    },
    async checkConnection() {
      await db.executeStatement(sql`SELECT 1`);
    },
  };
}
