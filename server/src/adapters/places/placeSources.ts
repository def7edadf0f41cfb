import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MapDataset } from '../../ports/MapData';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';
import type { PlaceSource } from '../postgres/placeLoader';
import { BUNDLED_PLACE_FILES, readBundledPlaces } from './bundledPlaces';

/** Increment it when `listPlaceKeys` or `calculateImportance` changes, so that servers reload. */
const INDEX_VERSION = 1;

function calculateChecksum(files: (string | URL)[]): string {
  const hash = createHash('sha256').update(String(INDEX_VERSION));
  for (const file of files) hash.update(readFileSync(file));
  return hash.digest('hex');
}

export function getImportedPlacesPath(datasetDirectory: string): string {
  return join(datasetDirectory, 'places.json');
}

export function listPlaceSources(
  dataset: Pick<MapDataset, 'directory' | 'isImported'>,
): PlaceSource[] {
  const bundledSource: PlaceSource = {
    name: 'bundled',
    checksum: calculateChecksum(BUNDLED_PLACE_FILES),
    readPlaces: readBundledPlaces,
  };
  if (!dataset.isImported) return [bundledSource];

  const filePath = getImportedPlacesPath(dataset.directory);
  const importedSource: PlaceSource = {
    name: 'imported',
    checksum: calculateChecksum([filePath]),
    readPlaces: () => JSON.parse(readFileSync(filePath, 'utf8')) as PlaceRecord[],
  };
  return [bundledSource, importedSource];
}
