import type pg from 'pg';
import { awaitInOrder } from '../../core/common/awaitInOrder';
import type { Repositories } from '../../ports/Database';
import { createRepositories } from './createRepositories';
import { buildJobInsertion, type JobRequest } from './jobQueue';
import { createQueryRunner, rethrowDatabaseError } from './queryRunner';

const READ_PATTERN = /^\s*SELECT\b/;

/** Runs one transaction after another on a client that is in pipeline mode. */
export interface TransactionConnection {
  repositories: Repositories;
  /** Reads that follow at once share its round trip. A write waits until it has succeeded. */
  beginTransaction(): Promise<unknown>;
  /** One round trip. If an earlier statement fails, PostgreSQL refuses to commit. */
  commitTransaction(jobRequests: JobRequest[], notifyStatements: string[]): Promise<unknown>;
}

/** Sends the statements of this tick in one packet, so that PostgreSQL wakes up once. */
function coalesceWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

export function createTransactionConnection(client: pg.PoolClient): TransactionConnection {
  const db = createQueryRunner(client);
  let beginResult: Promise<unknown> = Promise.resolve();
  let hasWritten = false;

  async function sendQuery(config: pg.QueryArrayConfig): Promise<pg.QueryArrayResult<unknown[]>> {
    // Every statement after a write waits too, which keeps their order.
    hasWritten ||= !READ_PATTERN.test(config.text);
    if (hasWritten) await beginResult;
    coalesceWrites(client);
    return client.query(config);
  }

  return {
    repositories: createRepositories(createQueryRunner({ query: sendQuery })),

    beginTransaction() {
      coalesceWrites(client);
      hasWritten = false;
      beginResult = client.query('BEGIN');
      return beginResult.catch(rethrowDatabaseError);
    },

    commitTransaction(jobRequests, notifyStatements) {
      coalesceWrites(client);
      return awaitInOrder(
        jobRequests.length > 0
          ? db.executeStatement(buildJobInsertion(jobRequests))
          : Promise.resolve(),
        client.query([...notifyStatements, 'COMMIT'].join(';')).catch(rethrowDatabaseError),
      );
    },
  };
}
