import type { roadsideEndpoints } from '@ghatline/domain/roadside/endpoints';
import type { Feature } from '../common/Feature';

export const roadsideFeature: Feature<typeof roadsideEndpoints> = {
  useCases: {},
};
