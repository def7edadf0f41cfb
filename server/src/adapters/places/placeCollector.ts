import { writeFile } from 'node:fs/promises';
import { formatCount } from '@ghatline/domain/common/format';
import { calculateBounds } from '@ghatline/domain/maps/bounds';
import { mergeImportedPlaces } from '../../core/maps/places/mergeImportedPlaces';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';
import type { OsmCollector } from '../osm/OsmCollector';
import { readBundledPlaces } from './bundledPlaces';
import { parsePlaceTags } from './osmPlaceTags';
import { getImportedPlacesPath } from './placeSources';

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

export function createPlaceCollector(datasetDirectory: string): OsmCollector {
  const places: PlaceRecord[] = [];
  return {
    addNode({ tags, lat, lng }) {
      const place = parsePlaceTags(tags);
      if (place) places.push({ ...place, lat: roundDegrees(lat), lng: roundDegrees(lng) });
    },

    addWay({ tags, coordinates }) {
      const place = parsePlaceTags(tags);
      if (!place) return;
      const { west, south, east, north } = calculateBounds(coordinates);
      places.push({
        ...place,
        lat: roundDegrees((south + north) / 2),
        lng: roundDegrees((west + east) / 2),
      });
    },

    async finish() {
      const newPlaces = mergeImportedPlaces(places, readBundledPlaces());
      await writeFile(getImportedPlacesPath(datasetDirectory), JSON.stringify(newPlaces));
      return formatCount(newPlaces.length, 'place');
    },
  };
}
