import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../common/geo';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { idSchema, searchTextSchema } from '../common/schemas';
import { bytesSchema, emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { MAX_PHOTO_BYTES } from '../profile/schemas';
import { auditEntrySchema } from './auditLog';
import {
  clubMemberSchema,
  clubRoleSchema,
  decisionInputSchema,
  decisionResultSchema,
  joinInputSchema,
  membershipSchema,
  membershipStatusSchema,
  ownMembershipSchema,
} from './membership';
import { milestoneProgressSchema } from './milestones';
import {
  announcementSchema,
  announcementTextSchema,
  clubInputSchema,
  clubSchema,
  clubSummarySchema,
} from './schemas';

const clubPathSchema = z.object({ clubId: idSchema });
const memberPathSchema = clubPathSchema.extend({ userId: idSchema });
const announcementPathSchema = clubPathSchema.extend({ announcementId: idSchema });
const clubPageInputSchema = clubPathSchema.extend(pageInputSchema.shape);

export const clubEndpoints = {
  createClub: {
    method: 'POST',
    path: '/clubs',
    summary: 'Create a club whose admin is the caller. Repeating an `id` creates nothing.',
    input: clubInputSchema
      .partial({ description: true, rules: true, joinQuestions: true })
      .extend({ id: idSchema.optional() }),
    output: clubSchema,
  },
  listClubs: {
    method: 'GET',
    path: '/clubs',
    summary: 'List the caller’s clubs and requests, or all clubs by distance or by match with `q`.',
    input: pageInputSchema
      .extend({
        scope: z.enum(['mine', 'discover']).default('discover'),
        q: searchTextSchema,
        lat: latitudeSchema.optional(),
        lng: longitudeSchema.optional(),
      })
      .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
        path: ['lng'],
        error: 'Give both lat and lng, or neither',
      }),
    output: createPageSchema(clubSummarySchema),
  },
  getClub: {
    method: 'GET',
    path: '/clubs/:clubId',
    summary: 'Get a club and the caller’s membership.',
    input: clubPathSchema,
    output: clubSchema,
  },
  updateClub: {
    method: 'PATCH',
    path: '/clubs/:clubId',
    summary: 'Change the given fields of a club.',
    input: clubInputSchema.partial().extend(clubPathSchema.shape),
    output: clubSchema,
  },
  deleteClub: {
    method: 'DELETE',
    path: '/clubs/:clubId',
    summary: 'Delete a club. Its planned rides are cancelled, and its completed rides stay.',
    input: clubPathSchema,
    output: emptySchema,
  },
  setClubEmblem: {
    method: 'PUT',
    path: '/clubs/:clubId/emblem',
    summary: 'Replace the emblem.',
    uploadLimitBytes: MAX_PHOTO_BYTES,
    input: clubPathSchema.extend({ file: bytesSchema }),
    output: clubSchema,
  },
  deleteClubEmblem: {
    method: 'DELETE',
    path: '/clubs/:clubId/emblem',
    summary: 'Delete the emblem.',
    input: clubPathSchema,
    output: clubSchema,
  },
  joinClub: {
    method: 'POST',
    path: '/clubs/:clubId/join',
    summary: 'Join an open club, or ask to join one that approves its members.',
    input: clubPathSchema.extend(joinInputSchema.shape),
    output: membershipSchema,
  },
  leaveClub: {
    method: 'POST',
    path: '/clubs/:clubId/leave',
    summary: 'Leave, or withdraw a request. An admin can make `successorId` an admin first.',
    input: clubPathSchema.extend({ successorId: idSchema.optional() }),
    output: membershipSchema,
  },
  updateOwnMembership: {
    method: 'PATCH',
    path: '/clubs/:clubId/membership',
    summary: 'Mute a club, or show the caller’s phone number to its admins.',
    input: clubPathSchema.extend({
      muted: z.boolean().optional(),
      sharePhone: z.boolean().optional(),
    }),
    output: ownMembershipSchema,
  },
  approveMembers: {
    method: 'POST',
    path: '/clubs/:clubId/approve',
    summary: 'Approve requests. Refused if none of them is still pending.',
    input: clubPathSchema.extend(decisionInputSchema.shape),
    output: decisionResultSchema,
  },
  declineMembers: {
    method: 'POST',
    path: '/clubs/:clubId/decline',
    summary: 'Decline requests, with a reason that the riders see.',
    input: clubPathSchema.extend(decisionInputSchema.shape),
    output: decisionResultSchema,
  },
  listClubMembers: {
    method: 'GET',
    path: '/clubs/:clubId/members',
    summary: 'List riders by role, then oldest first. Only admins list a status other than active.',
    input: clubPageInputSchema.extend({
      status: membershipStatusSchema.default('active'),
      role: clubRoleSchema.optional(),
      q: searchTextSchema,
    }),
    output: createPageSchema(clubMemberSchema),
  },
  exportClubMembers: {
    method: 'GET',
    path: '/clubs/:clubId/members.csv',
    summary: 'Export the active members as CSV.',
    input: clubPathSchema,
    output: fileOutputSchema,
  },
  getClubMember: {
    method: 'GET',
    path: '/clubs/:clubId/members/:userId',
    summary: 'Get a member, with the number of rides on which a removal would free their slot.',
    input: memberPathSchema,
    output: clubMemberSchema.extend({ upcomingRideCount: z.number() }),
  },
  changeMemberRole: {
    method: 'PATCH',
    path: '/clubs/:clubId/members/:userId',
    summary: 'Change the role of an active member.',
    input: memberPathSchema.extend({ role: clubRoleSchema }),
    output: membershipSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/clubs/:clubId/members/:userId',
    summary: 'Remove a rider, who then needs approval to return. With `ban`, they cannot ask.',
    input: memberPathSchema.extend({ ban: z.boolean().default(false) }),
    output: membershipSchema,
  },
  unbanMember: {
    method: 'POST',
    path: '/clubs/:clubId/members/:userId/unban',
    summary: 'Let a banned rider ask to join again.',
    input: memberPathSchema,
    output: membershipSchema,
  },
  listAnnouncements: {
    method: 'GET',
    path: '/clubs/:clubId/announcements',
    summary: 'List announcements, newest first.',
    input: clubPageInputSchema,
    output: createPageSchema(announcementSchema),
  },
  createAnnouncement: {
    method: 'POST',
    path: '/clubs/:clubId/announcements',
    summary: 'Post an announcement. Repeating an `id` posts nothing.',
    input: clubPathSchema.extend({
      id: idSchema.optional(),
      text: announcementTextSchema,
      pinned: z.boolean().default(false),
    }),
    output: announcementSchema,
  },
  updateAnnouncement: {
    method: 'PATCH',
    path: '/clubs/:clubId/announcements/:announcementId',
    summary: 'Pin an announcement instead of the pinned one, or unpin it.',
    input: announcementPathSchema.extend({ pinned: z.boolean() }),
    output: announcementSchema,
  },
  deleteAnnouncement: {
    method: 'DELETE',
    path: '/clubs/:clubId/announcements/:announcementId',
    summary: 'Delete an announcement. A lead can delete only their own.',
    input: announcementPathSchema,
    output: emptySchema,
  },
  listAuditEntries: {
    method: 'GET',
    path: '/clubs/:clubId/audit-log',
    summary: 'List who changed what, newest first.',
    input: clubPageInputSchema,
    output: createPageSchema(auditEntrySchema),
  },
  listClubMilestones: {
    method: 'GET',
    path: '/clubs/:clubId/milestones',
    summary: 'Get the progress in members, completed rides and kilometres, as a single page.',
    input: clubPathSchema,
    output: createPageSchema(milestoneProgressSchema),
  },
} satisfies EndpointMap;
