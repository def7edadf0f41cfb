import pg from 'pg';
import { StartupError } from '../../core/common/StartupError';

/** Explains a failed first connection. The message never holds the password. */
export function describeConnectionError(databaseUrl: string, error: unknown): StartupError {
  const { host } = new URL(databaseUrl);
  const fix =
    'DATABASE_URL (in .env or the environment) to postgres://USER:PASSWORD@HOST:PORT/NAME';
  // `pg` reports a missing password as a SASL error of its own, without asking the server.
  const isRefusal =
    error instanceof pg.DatabaseError || (error instanceof Error && error.message.includes('SASL'));
  return new StartupError(
    isRefusal
      ? `PostgreSQL at ${host} refused the login (${error.message}). Set ${fix}.`
      : `Cannot reach PostgreSQL at ${host}. Start it, or set ${fix}.`,
  );
}
