import type { mapEndpoints } from '@ghatline/domain/maps/endpoints';
import type { Feature } from '../common/Feature';
import { buildRoute } from './buildRoute';
import { importGpx } from './routes/importGpx';

export const mapFeature: Feature<typeof mapEndpoints> = {
  useCases: { calculateRoute: buildRoute, importGpx },
};
