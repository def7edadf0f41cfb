import type { clubEndpoints } from '@ghatline/domain/clubs/endpoints';
import type { Feature } from '../common/Feature';
import {
  createAnnouncement,
  deleteAnnouncement,
  listAnnouncements,
  updateAnnouncement,
} from './announcements';
import { clubEventHandlers } from './clubEvents';
import { getClub, listAuditEntries, listClubs } from './clubQueries';
import { createClub } from './createClub';
import { approveMembers, declineMembers } from './decisions';
import { deleteClub } from './deleteClub';
import { joinClub, updateOwnMembership } from './joining';
import { leaveClub } from './leaving';
import { listClubMilestones } from './milestones';
import { changeMemberRole, removeMember, unbanMember } from './moderation';
import { exportClubMembers, getClubMember, listClubMembers } from './roster';
import { deleteClubEmblem, setClubEmblem, updateClub } from './updateClub';

export const clubFeature: Feature<typeof clubEndpoints> = {
  useCases: {
    createClub,
    listClubs,
    getClub,
    updateClub,
    deleteClub,
    setClubEmblem,
    deleteClubEmblem,
    joinClub,
    leaveClub,
    updateOwnMembership,
    approveMembers,
    declineMembers,
    listClubMembers,
    exportClubMembers,
    getClubMember,
    changeMemberRole,
    removeMember,
    unbanMember,
    listAnnouncements,
    createAnnouncement,
    updateAnnouncement,
    deleteAnnouncement,
    listAuditEntries,
    listClubMilestones,
  },
  eventHandlers: clubEventHandlers,
};
