import type { privacyEndpoints } from '@ghatline/domain/privacy/endpoints';
import type { Feature } from '../common/Feature';

export const privacyFeature: Feature<typeof privacyEndpoints> = {
  useCases: {},
};
