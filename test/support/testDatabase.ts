import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_PLACE_FILES } from '@ghatline/server/adapters/places/bundledPlaces';
import {
  MIGRATIONS_DIRECTORY,
  runExclusively,
} from '@ghatline/server/adapters/postgres/migrations';
import { handleShutdownSignals, loadEnvironmentFile } from '@ghatline/server/composition/program';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from '../../dev/database';
import { startTestInstance, type TestInstanceOptions } from './testInstance';

loadEnvironmentFile();

function getCachedTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
    hash.update(fileName).update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  for (const fileUrl of BUNDLED_PLACE_FILES) hash.update(readFileSync(fileUrl));
  return `ghatline_template_${hash.digest('hex').slice(0, 12)}`;
}

function generateDatabaseName(prefix: string) {
  return `${prefix}_${randomBytes(6).toString('hex')}`;
}

/** Starting a server on the database migrates it, loads the places and builds the map data. */
async function createTemplate(name: string, options?: TestInstanceOptions) {
  await createDatabase(name);
  const instance = await startTestInstance(getDatabaseUrl(name), options);
  await instance.runDueJobs();
  await instance.stop();
}

/** The template of test files that are run directly. It is kept for the next such run. */
function prepareCachedTemplate() {
  const name = getCachedTemplateName();
  return runExclusively(getDatabaseUrl('postgres'), name, async () => {
    if (!(await listDatabaseNames()).includes(name)) await createTemplate(name);
    return name;
  });
}

/**
 * Creates the template that the processes started by `runTests` copy. Afterwards it drops the
 * template, and any copy that a crashed process left.
 */
export async function runWithTemplateDatabase<Result>(
  runTests: () => Promise<Result>,
  options?: TestInstanceOptions,
) {
  const templateName = generateDatabaseName('ghatline_test');
  async function dropDatabases() {
    for (const name of await listDatabaseNames()) {
      if (name.startsWith(templateName)) await dropDatabase(name);
    }
  }
  handleShutdownSignals(() => {
    process.exitCode = 1;
    return dropDatabases();
  });
  try {
    await createTemplate(templateName, options);
    process.env.TEST_TEMPLATE_DATABASE = templateName;
    return await runTests();
  } finally {
    await dropDatabases();
  }
}

/** A copy of the template or, with `isEmpty`, a database without tables. */
export async function createTestDatabase({ isEmpty = false } = {}) {
  const templateName = process.env.TEST_TEMPLATE_DATABASE ?? (await prepareCachedTemplate());
  const name = generateDatabaseName(templateName);
  await createDatabase(name, isEmpty ? undefined : templateName);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
