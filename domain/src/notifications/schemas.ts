import { z } from 'zod';

export const notificationKindSchema = z.enum([
  'club_join_requested',
  'club_join_approved',
  'club_join_declined',
  'club_role_changed',
  'club_member_removed',
  'club_announcement',
  'club_milestone',
  'club_deleted',
  'ride_created',
  'ride_changed',
  'ride_cancelled',
  'ride_reminder',
  'ride_started',
  'ride_completed',
  'ride_join_requested',
  'ride_join_approved',
  'ride_join_declined',
  'ride_promoted',
  'ride_role_changed',
  'ride_participant_removed',
  'achievement_earned',
  'sos_alert',
  'sos_ended',
  'sos_closed',
  'settlement_changed',
]);

export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  priority: z.enum(['normal', 'high']),
  /** The app route that a tap opens, such as `/club/ID/requests`. */
  path: z.string(),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;

export const notificationSchema = pushMessageSchema.omit({ priority: true }).extend({
  id: z.string(),
  kind: notificationKindSchema,
  createdAt: z.string(),
  readAt: z.string().nullable(),
});

export type Notification = z.infer<typeof notificationSchema>;
