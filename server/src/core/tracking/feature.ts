import type { trackingEndpoints } from '@ghatline/domain/tracking/endpoints';
import type { Feature } from '../common/Feature';

export const trackingFeature: Feature<typeof trackingEndpoints> = {
  useCases: {},
};
