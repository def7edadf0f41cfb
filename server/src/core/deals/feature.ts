import type { dealEndpoints } from '@ghatline/domain/deals/endpoints';
import type { Feature } from '../common/Feature';
import { listDeals } from './listDeals';

export const dealFeature: Feature<typeof dealEndpoints> = {
  useCases: { listDeals },
};
