import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { activateDataset, createDataset, hasDataset, readActiveDatasetId } from './datasetStore';

const rootDirectory = mkdtempSync(join(tmpdir(), 'ghatline-datasets-'));
after(() => rmSync(rootDirectory, { recursive: true }));

function createTestDataset(id, fileName = 'content') {
  return createDataset(rootDirectory, id, async (directory) => {
    await writeFile(join(directory, fileName), '');
    return {};
  });
}

test('simultaneous builds of one dataset all succeed, and exactly one is kept', async () => {
  const datasets = await Promise.all(
    ['a', 'b', 'c'].map((name) => createTestDataset('same', name)),
  );
  assert.match(readdirSync(datasets[0].directory).sort().join(), /^[abc],manifest\.json$/);
  assert.deepEqual(readdirSync(join(rootDirectory, 'staging')), []);
});

test('activation keeps the previous import and the bundled dataset', async () => {
  const ids = ['bundled-1', 'import-1', 'import-2', 'import-3'];
  for (const id of ids) {
    await createTestDataset(id);
    if (id.startsWith('import')) await activateDataset(rootDirectory, id);
  }
  assert.equal(await readActiveDatasetId(rootDirectory), 'import-3');
  assert.deepEqual(
    ids.filter((id) => hasDataset(rootDirectory, id)),
    ['bundled-1', 'import-2', 'import-3'],
  );
});
