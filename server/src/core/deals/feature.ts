import type { dealEndpoints } from '@ghatline/domain/deals/endpoints';
import type { Feature } from '../common/Feature';

export const dealFeature: Feature<typeof dealEndpoints> = {
  useCases: {},
};
