import type { sosEndpoints } from '@ghatline/domain/sos/endpoints';
import type { Feature } from '../common/Feature';

export const sosFeature: Feature<typeof sosEndpoints> = {
  useCases: {},
};
