// Fails if a file in one of the directories given as arguments holds text that belongs to dev/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_CODE, DEMO_LOGINS } from '../../dev/demo/logins';

const DEV_STRINGS = [
  DEMO_CODE,
  ...Object.values(DEMO_LOGINS).map(({ phone }) => phone.slice('+91'.length)),
  'Meera Hegde',
  'Kaapi & Corners',
  'ghatline-dev',
  'ghatline_dev',
  '/dev/outbox',
  '/dev/locker',
  'simulates that authentication',
  'createFake',
  'createLocationFakes',
];

for (const directory of process.argv.slice(2)) {
  const filePaths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  assert.ok(filePaths.length > 0, `${directory} holds no file`);

  for (const filePath of filePaths) {
    const content = readFileSync(filePath);
    const foundStrings = DEV_STRINGS.filter((text) => content.includes(text));
    assert.deepEqual(foundStrings, [], `${filePath} holds ${foundStrings.join(', ')}`);
  }
  console.log(`${directory}: no dev string in ${filePaths.length} files`);
}
