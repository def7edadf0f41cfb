import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { type Environment, parseEnvironment } from './environment';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const directorySchema = z.string().transform((path) => resolve(PROJECT_DIRECTORY, path));

export const mapDataDirectorySchema = directorySchema.prefault('map-data');

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE',
});

export function createListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  'must list IP addresses or subnets, such as 127.0.0.1 or 10.0.0.0/24',
);

/** Each key is read from the environment variable of the same name in UPPER_SNAKE_CASE. */
const settingsSchema = z
  .object({
    databaseUrl: databaseUrlSchema,
    databasePoolSize: z.coerce.number().int().min(2).default(10),
    host: z.string().default('127.0.0.1'),
    port: z.coerce.number().int().min(0).max(65_535).default(4000),
    publicUrl: httpUrlSchema,
    appUrl: httpUrlSchema.optional(),
    appDirectory: directorySchema.prefault('client/dist/web'),
    secretKey: z.string().min(32, 'must have at least 32 characters'),
    corsOrigins: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)).default(
      [],
    ),
    trustedProxies: createListSchema(proxyAddressSchema).default([]),
    allowedCountryCodes: createListSchema(
      z.string().regex(/^\+\d{1,3}$/, 'must list codes such as +91'),
    ).default(['+91']),
    ipRateLimitPerHour: z.coerce.number().int().min(1).default(100),
    logLevel: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    mapDataDirectory: mapDataDirectorySchema,
    applicationId: z.string().default('com.ghatline.app'),
    appleTeamId: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must have 10 capital letters or digits')
      .optional(),
    androidCertificateFingerprints: createListSchema(
      z
        .string()
        .toUpperCase()
        .regex(
          /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
          'must list SHA-256 fingerprints of the form AB:CD:...',
        ),
    ).default([]),
  })
  .transform((settings) => ({
    ...settings,
    appUrl: settings.appUrl ?? `${settings.publicUrl}/app`,
  }));

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
