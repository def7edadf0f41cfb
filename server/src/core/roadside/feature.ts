import type { roadsideEndpoints } from '@ghatline/domain/roadside/endpoints';
import type { Feature } from '../common/Feature';
import { createRoadsideRequest, listRoadsideRequests } from './requests';

export const roadsideFeature: Feature<typeof roadsideEndpoints> = {
  useCases: { listRoadsideRequests, createRoadsideRequest },
};
