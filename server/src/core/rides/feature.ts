import type { rideEndpoints } from '@ghatline/domain/rides/endpoints';
import type { Feature } from '../common/Feature';

export const rideFeature: Feature<typeof rideEndpoints> = {
  useCases: {},
};
