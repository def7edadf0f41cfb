import { networkInterfaces } from 'node:os';
import { parseEnvironment } from '@ghatline/server/composition/environment';
import { parseSettings, type Settings } from '@ghatline/server/composition/settings';
import { z } from 'zod';
import { getDatabaseUrl } from './database';

export const UNLIMITED_IP_RATE = '1000000000';

/** The host name under which browsers and phones reach a server that listens on `HOST`. */
function getPublicHostname(): string {
  const host = process.env.HOST || 'localhost';
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

/** The port of Expo's development server. */
export function getAppPort(): number {
  const schema = z.object({ appPort: z.coerce.number().int().min(1).max(65_535).default(8081) });
  return parseEnvironment(schema, process.env).appPort;
}

/** The environment's settings over dev defaults. */
export function getDevSettings(): Settings {
  const hostname = getPublicHostname();
  const appPort = getAppPort();
  const appOrigins = [hostname, 'localhost', '127.0.0.1'].map(
    (name) => `http://${name}:${appPort}`,
  );
  return parseSettings({
    PUBLIC_URL: `http://${hostname}:${process.env.PORT || '4000'}`,
    APP_URL: appOrigins[0],
    CORS_ORIGINS: appOrigins.join(),
    SECRET_KEY: 'ghatline-dev-secret-key-not-for-production',
    LOG_LEVEL: 'warn',
    ...Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
    DATABASE_URL: getDatabaseUrl(),
    IP_RATE_LIMIT_PER_HOUR: UNLIMITED_IP_RATE,
  });
}
