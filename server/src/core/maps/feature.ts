import type { mapEndpoints } from '@ghatline/domain/maps/endpoints';
import type { Feature } from '../common/Feature';

export const mapFeature: Feature<typeof mapEndpoints> = {
  useCases: {},
};
