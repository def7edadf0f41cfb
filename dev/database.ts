import { describeConnectionError } from '@ghatline/server/adapters/postgres/connectionError';
import { createClientConfig } from '@ghatline/server/adapters/postgres/pool';
import { parseEnvironment } from '@ghatline/server/composition/environment';
import { databaseUrlSchema } from '@ghatline/server/composition/settings';
import { StartupError } from '@ghatline/server/core/common/StartupError';
import pg from 'pg';
import { z } from 'zod';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ghatline_dev';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

/** `DATABASE_URL` or its dev default. `databaseName` selects another database on that server. */
export function getDatabaseUrl(databaseName?: string): string {
  const schema = z.object({ databaseUrl: databaseUrlSchema.default(DEFAULT_DATABASE_URL) });
  const url = new URL(parseEnvironment(schema, process.env).databaseUrl);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminStatement<Row extends object>(statement: string): Promise<Row[]> {
  const databaseUrl = getDatabaseUrl('postgres');
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect().catch((error: unknown) => {
    throw describeConnectionError(databaseUrl, error);
  });
  try {
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
      throw new StartupError(
        `The role in DATABASE_URL may not create databases. Run: ALTER ROLE ${client.user} CREATEDB`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(): Promise<string[]> {
  const rows = await runAdminStatement<{ datname: string }>('SELECT datname FROM pg_database');
  return rows.map((row) => row.datname);
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runAdminStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
