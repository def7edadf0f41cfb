import type { inviteEndpoints } from '@ghatline/domain/invites/endpoints';
import type { Feature } from '../common/Feature';
import { getInviteImage, getInvitePage } from './invitePage';
import { getClubInvite, getRideInvite } from './issueInvite';
import { acceptInvite, previewInvite } from './resolveInvite';

export const inviteFeature: Feature<typeof inviteEndpoints> = {
  useCases: {
    getClubInvite,
    getRideInvite,
    previewInvite,
    acceptInvite,
    getInvitePage,
    getInviteImage,
  },
};
