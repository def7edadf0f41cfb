import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';

/** Computed independently of the projection under test. */
export function getTileAddress({ lat, lng }, z: number) {
  const radians = (lat * Math.PI) / 180;
  const mercatorY = Math.log(Math.tan(radians) + 1 / Math.cos(radians));
  return {
    z,
    x: Math.floor(((lng + 180) / 360) * 2 ** z),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** z),
  };
}

/** The GeoJSON features of each layer, read with Mapbox's reference parser. */
export function decodeTile(bytes: Uint8Array, { z, x, y }) {
  return Object.fromEntries(
    Object.entries(new VectorTile(new Pbf(bytes)).layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, z)),
    ]),
  );
}

export async function fetchTileLayers(server, coordinate, zoom: number) {
  const address = getTileAddress(coordinate, zoom);
  return decodeTile((await server.api.getMapTile(address)).bytes, address);
}

export function listFeatureNames(features = []) {
  return features.flatMap(({ properties }) => properties.name ?? []);
}
