import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_PLACE_FILES } from '@ghatline/server/adapters/places/bundledPlaces';
import {
  MIGRATIONS_DIRECTORY,
  runExclusively,
} from '@ghatline/server/adapters/postgres/migrations';
import { loadEnvironmentFile } from '@ghatline/server/composition/program';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from '../../dev/database';
import { startTestInstance } from './testInstance';

loadEnvironmentFile();

function getTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
    hash.update(fileName).update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  for (const fileUrl of BUNDLED_PLACE_FILES) hash.update(readFileSync(fileUrl));
  return `ghatline_template_${hash.digest('hex').slice(0, 12)}`;
}

/** Returns the name of a database that a server has initialised, for tests to copy. */
export function prepareTemplateDatabase() {
  const templateName = getTemplateName();
  return runExclusively(getDatabaseUrl('postgres'), templateName, async () => {
    if (!(await listDatabaseNames()).includes(templateName)) {
      await createDatabase(templateName);
      await (await startTestInstance(getDatabaseUrl(templateName))).stop();
    }
    return templateName;
  });
}

export async function createTestDatabase() {
  const name = `ghatline_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, await prepareTemplateDatabase());
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
