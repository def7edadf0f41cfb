import { readFileSync } from 'node:fs';
import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { FeatureCollection, Polygon, Position } from 'geojson';
import type { Geography, Terrain } from '../../ports/Geography';
import { readBundledPlaces } from '../places/bundledPlaces';
import { createSpatialIndex } from './spatialIndex';

const DATA_DIRECTORY_URL = new URL('../../../data/', import.meta.url);

/** The first file that contains a point gives its terrain. */
const TERRAIN_FILES: [Terrain, string][] = [
  ['mountains', 'roads/mountains.geojson'],
  ['city', 'basemap/urbanAreas.geojson'],
  ['hills', 'roads/hills.geojson'],
];

function toCoordinate([lng = 0, lat = 0]: Position): Coordinate {
  return { lat, lng };
}

function readPolygons(filePath: string): Polygon[] {
  const content = readFileSync(new URL(filePath, DATA_DIRECTORY_URL), 'utf8');
  return (JSON.parse(content) as FeatureCollection).features.flatMap(({ geometry }): Polygon[] => {
    if (geometry.type === 'Polygon') return [geometry];
    if (geometry.type !== 'MultiPolygon') return [];
    return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
  });
}

function createContainmentTest(polygons: Polygon[]): (point: Coordinate) => boolean {
  const searchPolygons = createSpatialIndex(polygons, ({ coordinates }) =>
    coordinates.flat().map(toCoordinate),
  );
  return (point) =>
    searchPolygons(point).some((polygon) => booleanPointInPolygon([point.lng, point.lat], polygon));
}

function listEdges({ coordinates }: Polygon): Position[][] {
  return coordinates.flatMap((ring) =>
    ring.slice(1).map((_position, index) => ring.slice(index, index + 2)),
  );
}

export function loadGeography(): Geography {
  const land = readPolygons('basemap/land.geojson');
  const isOnLand = createContainmentTest(land);
  const searchCoast = createSpatialIndex(land.flatMap(listEdges), (edge) => edge.map(toCoordinate));
  const searchPlaces = createSpatialIndex(readBundledPlaces(), (place) => [place]);
  const terrainTests = TERRAIN_FILES.map(([terrain, filePath]) => ({
    terrain,
    containsPoint: createContainmentTest(readPolygons(filePath)),
  }));

  return {
    isNearLand: (point, toleranceKm) =>
      searchCoast(point, toleranceKm).length > 0 || isOnLand(point),
    getTerrain: (point) =>
      terrainTests.find(({ containsPoint }) => containsPoint(point))?.terrain ?? 'plains',
    findPlacesWithin: (point, radiusKm) =>
      searchPlaces(point, radiusKm)
        .map((place) => ({ place, distanceKm: calculateDistanceKm(point, place) }))
        .filter(({ distanceKm }) => distanceKm <= radiusKm)
        .sort((first, second) => first.distanceKm - second.distanceKm)
        .map(({ place }) => place),
  };
}
