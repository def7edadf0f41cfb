import type { privacyEndpoints } from '@ghatline/domain/privacy/endpoints';
import type { Feature } from '../common/Feature';
import { purgeUserJob, requestDeletion } from './deletion';

export const privacyFeature: Feature<typeof privacyEndpoints> = {
  useCases: { requestDeletion },
  jobs: [purgeUserJob],
};
