import { ApiError } from '@ghatline/domain/contract/errors';
import pg from 'pg';
import sql from 'sql-template-tag';
import type { Database, Transaction } from '../../ports/Database';
import type { ServerEvent } from '../../ports/EventBus';
import type { TimeSource } from '../../ports/TimeSource';
import { createRepositories } from './createRepositories';
import type { PostgresEventBus } from './eventBus';
import type { JobRequest } from './jobQueue';
import { createQueryRunner, rethrowDatabaseError } from './queryRunner';
import { createTransactionConnection, type TransactionConnection } from './transactionConnection';

const DEADLOCK_SQLSTATE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export function createDatabase(
  pool: pg.Pool,
  eventBus: PostgresEventBus,
  timeSource: TimeSource,
): Database {
  // Building every repository anew is a measurable share of a short transaction's CPU time.
  const connectionsByClient = new WeakMap<pg.PoolClient, TransactionConnection>();

  async function attemptTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const connection = connectionsByClient.get(client) ?? createTransactionConnection(client);
    connectionsByClient.set(client, connection);
    const jobRequests: JobRequest[] = [];
    const eventsByStatement = new Map<string, ServerEvent>();
    const transaction: Transaction = {
      ...connection.repositories,
      now: timeSource.getCurrentTime(),
      enqueueJob({ name, maxAttempts }, payload, options) {
        jobRequests.push({ name, maxAttempts, payload, ...options });
      },
      publishEvent(event) {
        eventsByStatement.set(eventBus.buildNotifyStatement(event), event);
      },
    };
    let isConnectionBroken = false;
    let result: Result;
    try {
      connection.beginTransaction();
      result = await Promise.resolve(transaction)
        .then(work)
        .catch(async (error: unknown) => {
          // The first statement that failed is the cause of any later error.
          await connection.waitForStatements();
          throw error;
        });
      await connection.commitTransaction(jobRequests, [...eventsByStatement.keys()]);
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
