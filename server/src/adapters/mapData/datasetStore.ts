// MAP_DATA_DIRECTORY holds:
//   datasets/ID/     complete builds, which never change
//   staging/         builds in progress
//   active-dataset   the id of the imported dataset in use; absent for the bundled highways
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@ghatline/domain/common/time';
import { StartupError } from '../../core/common/StartupError';
import type { MapDataset } from '../../ports/MapData';

type Manifest = Pick<MapDataset, 'isImported' | 'bounds'>;

export const IMPORT_ID_PREFIX = 'import-';
const MANIFEST_FILE_NAME = 'manifest.json';
const POINTER_FILE_NAME = 'active-dataset';

function getDatasetDirectory(rootDirectory: string, id = ''): string {
  return join(rootDirectory, 'datasets', id);
}

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Creates a staging directory, and removes those that killed builds left over a day earlier. */
async function createStagingDirectory(rootDirectory: string): Promise<string> {
  const parentDirectory = join(rootDirectory, 'staging');
  const directory = join(parentDirectory, randomUUID());
  await mkdir(directory, { recursive: true });
  const expiryMs = (await stat(directory)).mtimeMs - DAY_MS;
  for (const name of await readdir(parentDirectory)) {
    const path = join(parentDirectory, name);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats && stats.mtimeMs < expiryMs) await removeDirectory(path);
  }
  return directory;
}

export function hasDataset(rootDirectory: string, id: string): boolean {
  return existsSync(getDatasetDirectory(rootDirectory, id));
}

export async function readDataset(rootDirectory: string, id: string): Promise<MapDataset> {
  const directory = getDatasetDirectory(rootDirectory, id);
  if (!hasDataset(rootDirectory, id)) {
    throw new StartupError(
      `${directory} is missing. Run map:import again, or delete ` +
        `${join(rootDirectory, POINTER_FILE_NAME)} to use the bundled highways.`,
    );
  }
  const content = await readFile(join(directory, MANIFEST_FILE_NAME), 'utf8');
  return { ...(JSON.parse(content) as Manifest), id, directory };
}

/**
 * Runs `writeFiles` on a staging directory that becomes dataset `id` only if it succeeds. When
 * several processes build the same id, the first to finish wins.
 */
export async function createDataset(
  rootDirectory: string,
  id: string,
  writeFiles: (directory: string) => Promise<Manifest>,
): Promise<MapDataset> {
  const stagingDirectory = await createStagingDirectory(rootDirectory);
  try {
    const manifest = await writeFiles(stagingDirectory);
    await writeFile(join(stagingDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
    await mkdir(getDatasetDirectory(rootDirectory), { recursive: true });
    await rename(stagingDirectory, getDatasetDirectory(rootDirectory, id));
  } catch (error) {
    await removeDirectory(stagingDirectory);
    if (!hasDataset(rootDirectory, id)) throw error;
  }
  return readDataset(rootDirectory, id);
}

export async function readActiveDatasetId(rootDirectory: string): Promise<string | undefined> {
  const pointerPath = join(rootDirectory, POINTER_FILE_NAME);
  return existsSync(pointerPath) ? (await readFile(pointerPath, 'utf8')).trim() : undefined;
}

/** Makes `id` the active dataset. The previous one stays, since servers use it until they switch. */
export async function activateDataset(rootDirectory: string, id: string): Promise<void> {
  const retainedIds = [id, await readActiveDatasetId(rootDirectory)];
  const temporaryPath = join(rootDirectory, 'staging', `${id}.pointer`);
  await writeFile(temporaryPath, id, { flush: true });
  await rename(temporaryPath, join(rootDirectory, POINTER_FILE_NAME));

  for (const otherId of await readdir(getDatasetDirectory(rootDirectory))) {
    if (otherId.startsWith(IMPORT_ID_PREFIX) && !retainedIds.includes(otherId)) {
      await removeDirectory(getDatasetDirectory(rootDirectory, otherId));
    }
  }
}
