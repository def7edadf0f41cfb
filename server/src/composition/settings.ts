import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from '../core/common/StartupError';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

export type Environment = Record<string, string | undefined>;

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

class SettingsError extends StartupError {
  readonly problems: string[];

  constructor(problems: string[]) {
    super([...problems, '.env.example describes each setting.'].join('\n'));
    this.problems = problems;
  }
}

function toCamelCase(variableName: string): string {
  return variableName
    .toLowerCase()
    .replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Parses environment variables with a camelCase schema. An empty variable counts as unset. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const entries = Object.entries(environment).filter(
    ([name, value]) => value && !/[a-z]/.test(name),
  );
  const result = schema.safeParse(
    Object.fromEntries(entries.map(([name, value]) => [toCamelCase(name), value])),
  );
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]).replace(/[A-Z]/g, '_$&').toUpperCase();
    return environment[name] ? `${name} is invalid: ${message}.` : `${name} is not set.`;
  });
  throw new SettingsError(problems);
}

/** Runs every parser before it throws, so that one error names every missing or invalid setting. */
export function parseSettingGroups<Groups extends unknown[]>(
  environment: Environment,
  ...parsers: { [Index in keyof Groups]: (environment: Environment) => Groups[Index] }
): Groups {
  const groups: unknown[] = [];
  const problems: string[] = [];
  for (const parseGroup of parsers) {
    try {
      groups.push(parseGroup(environment));
    } catch (error) {
      if (!(error instanceof SettingsError)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new SettingsError(problems);
  return groups as Groups;
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
