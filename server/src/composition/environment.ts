import type { z } from 'zod';
import { StartupError } from '../core/common/StartupError';
import { toCamelCase } from '../core/common/toCamelCase';

export type Environment = Record<string, string | undefined>;

class SettingsError extends StartupError {
  readonly problems: string[];

  constructor(problems: string[]) {
    super([...problems, '.env.example describes each setting.'].join('\n'));
    this.problems = problems;
  }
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
    Object.fromEntries(entries.map(([name, value]) => [toCamelCase(name.toLowerCase()), value])),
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
