import { openBaseMap } from '@ghatline/server/adapters/basemap/baseMap';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';

let baseMap: ReturnType<typeof openBaseMap> | undefined;
let latestDatabase: Dependencies['database'];

/**
 * Gives a server the one base map of this process. Starting its worker thread and indexing the
 * bundled data costs as much as a whole test, and every test database holds the same places.
 */
export function attachSharedBaseMap(dependencies: Dependencies) {
  const activeMap = dependencies.mapData.getActiveMap();
  latestDatabase = dependencies.database;
  baseMap ??= openBaseMap(activeMap.dataset, {
    listPlacesInBounds: (...input) => latestDatabase.places.listPlacesInBounds(...input),
  });
  dependencies.mapData = { getActiveMap: () => ({ ...activeMap, baseMap }) };
}
