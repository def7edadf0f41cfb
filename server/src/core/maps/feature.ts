import type { mapEndpoints } from '@ghatline/domain/maps/endpoints';
import type { Feature } from '../common/Feature';
import { getBaseMap, getMapTile, getRouteThumbnail } from './baseMap';
import { reverseGeocode } from './places/reverseGeocode';
import { searchPlaces } from './places/searchPlaces';
import { suggestPlaces } from './places/suggestPlaces';
import { buildRoute } from './routes/buildRoute';
import { importGpx } from './routes/importGpx';

export const mapFeature: Feature<typeof mapEndpoints> = {
  useCases: {
    searchPlaces,
    suggestPlaces,
    reverseGeocode,
    calculateRoute: buildRoute,
    importGpx,
    getBaseMap,
    getMapTile,
    getRouteThumbnail,
  },
};
