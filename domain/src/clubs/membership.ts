import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../common/paging';
import { createTextSchema, idSchema } from '../common/schemas';
import { riderSummarySchema } from '../profile/schemas';

export const MAX_JOIN_QUESTIONS = 3;
export const MAX_ANSWER_LENGTH = 300;

export const clubRoleSchema = z.enum(['admin', 'lead', 'member']);

export type ClubRole = z.infer<typeof clubRoleSchema>;

export const membershipStatusSchema = z.enum([
  'pending',
  'active',
  'declined',
  'left',
  'removed',
  'banned',
]);

export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const membershipSchema = z.object({ role: clubRoleSchema, status: membershipStatusSchema });

export type Membership = z.infer<typeof membershipSchema>;

export const ownMembershipSchema = membershipSchema.extend({
  muted: z.boolean(),
  sharePhone: z.boolean(),
  /** True from a removal until the next approval, whatever the status in between. */
  wasRemoved: z.boolean(),
  declineReason: z.string().nullable(),
  requestedAt: z.string().nullable(),
  joinedAt: z.string().nullable(),
});

export type OwnMembership = z.infer<typeof ownMembershipSchema>;

export const joinInputSchema = z.object({
  /** In the order of the club's `joinQuestions`. */
  answers: z.array(createTextSchema(MAX_ANSWER_LENGTH)).max(MAX_JOIN_QUESTIONS).optional(),
  sharePhone: z.boolean().optional(),
});

export type JoinInput = z.infer<typeof joinInputSchema>;

const joinAnswerSchema = z.object({ question: z.string(), answer: z.string() });

export type JoinAnswer = z.infer<typeof joinAnswerSchema>;

export const clubMemberSchema = z.object({
  ...riderSummarySchema.shape,
  ...membershipSchema.shape,
  /** Empty, like `bikes`, if the club may not see the profile and no request is pending. */
  city: z.string(),
  /** "Make Model" of each bike. */
  bikes: z.array(z.string()),
  requestedAt: z.string().nullable(),
  joinedAt: z.string().nullable(),
  completedRideCount: z.number(),
  lastRideAt: z.string().nullable(),
  /** For admins only. */
  answers: z.array(joinAnswerSchema).optional(),
  /** For admins only, and only while the rider shows it. */
  phone: z.string().optional(),
});

export type ClubMember = z.infer<typeof clubMemberSchema>;

export const declineReasonSchema = createTextSchema(200);

export const decisionInputSchema = z.object({
  userIds: z.array(idSchema).min(1, 'Select a request').max(MAX_PAGE_SIZE),
  reason: declineReasonSchema.optional(),
});

export const decisionResultSchema = z.object({
  decidedUserIds: z.array(z.string()),
  /** Requests that were no longer pending, each with a sentence for the admin that says why. */
  skipped: z.array(z.object({ userId: z.string(), explanation: z.string() })),
});

export type DecisionResult = z.infer<typeof decisionResultSchema>;

/** The heading of an answer that has no question of the club's at its index. */
export const DEFAULT_JOIN_QUESTION = 'Note to the admins';

export function pairAnswers(questions: string[], answers: string[]): JoinAnswer[] {
  return answers
    .map((answer, index) => ({ question: questions[index] ?? DEFAULT_JOIN_QUESTION, answer }))
    .filter(({ answer }) => answer !== '');
}
