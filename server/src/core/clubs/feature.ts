import type { clubEndpoints } from '@ghatline/domain/clubs/endpoints';
import type { Feature } from '../common/Feature';

export const clubFeature: Feature<typeof clubEndpoints> = {
  useCases: {},
};
