import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';

/** PostgreSQL's ErrorResponse message for a wrong password. */
function buildLoginRefusal() {
  const fields = Buffer.from('SFATAL\0C28P01\0Mpassword authentication failed\0\0');
  return Buffer.concat([Buffer.from('E'), Buffer.from([0, 0, 0, fields.length + 4]), fields]);
}

for (const [entryPoint, response, expectedPattern] of [
  ['dev/main.ts', buildLoginRefusal(), /^PostgreSQL .* refused the login .*DATABASE_URL.*\n$/],
  ['dev/server.ts', '', /^Cannot reach PostgreSQL .*DATABASE_URL.*\n$/],
]) {
  test(`${entryPoint} explains an unusable database in one line`, async (context) => {
    const fakeDatabase = createServer((socket) => socket.once('data', () => socket.end(response)));
    await once(fakeDatabase.listen(0, '127.0.0.1'), 'listening');
    context.after(() => fakeDatabase.close());
    const databaseUrl = `postgres://rider:secret@127.0.0.1:${fakeDatabase.address().port}/ghatline`;

    const { code, stderr } = await promisify(execFile)(
      process.execPath,
      ['--import=tsx', entryPoint],
      {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    ).catch((error) => error);

    assert.equal(code, 1);
    assert.match(stderr, expectedPattern);
    assert.doesNotMatch(stderr, /secret/);
  });
}
