import type { inviteEndpoints } from '@ghatline/domain/invites/endpoints';
import type { Feature } from '../common/Feature';

export const inviteFeature: Feature<typeof inviteEndpoints> = {
  useCases: {},
};
