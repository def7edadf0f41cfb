import { createTestDatabase } from './testDatabase';
import { startTestInstance, type TestInstanceOptions } from './testInstance';

/** Starts a server on a database of its own. `stop` also drops that database. */
export async function startTestServer(options?: TestInstanceOptions) {
  const database = await createTestDatabase();
  const instance = await startTestInstance(database.url, options);
  return {
    ...instance,
    async stop() {
      await instance.stop();
      await database.drop();
    },
  };
}
