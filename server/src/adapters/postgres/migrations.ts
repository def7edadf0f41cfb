import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { describeConnectionError } from './connectionError';
import { createClientConfig } from './pool';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

/** Runs `work` on a dedicated connection, after other holders of `lockName` have finished. */
export async function runExclusively<Result>(
  databaseUrl: string,
  lockName: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  // A lost connection rejects the next query. Without a listener, it would also end the process.
  client.on('error', () => undefined);
  await client.connect().catch((error: unknown) => {
    throw describeConnectionError(databaseUrl, error);
  });
  try {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [lockName]);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. Several instances can call it at once. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runExclusively(databaseUrl, 'migrations', async (client) => {
    await migrateJobQueue({ connectionString: databaseUrl });
    await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
  });
}
