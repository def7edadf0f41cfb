import { z } from 'zod';
import { riderSummarySchema } from '../profile/schemas';
import { emergencyContactSchema } from './contacts';

/**
 * `waiting` and `confirmed` describe a rider's app. The others describe the SMS: `sent` means that
 * the gateway accepted it, and `skipped` that the alert ended before that.
 */
const recipientStatusSchema = z.enum([
  'waiting',
  'confirmed',
  'queued',
  'retrying',
  'sent',
  'failed',
  'skipped',
]);

const sosRecipientSchema = z.object({
  id: z.string(),
  kind: z.enum(['contact', 'rider']),
  userId: z.string().nullable(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  /** Null for a rider, whose number the sender may not see. */
  phone: z.string().nullable(),
  status: recipientStatusSchema,
});

const sosGroupSchema = z.object({
  /** The titles of the rides, or the names of the clubs. */
  names: z.array(z.string()),
  riderCount: z.number(),
});

export const sosAlertSchema = riderSummarySchema.extend({
  id: z.string(),
  rideId: z.string().nullable(),
  state: z.enum(['active', 'resolved', 'cancelled']),
  /** Only for an alert that has ended, since deleting an account cancels its live alerts. */
  isSenderDeleted: z.boolean(),
  /** Null, like the next three, until there is a fix, and again once the alert is over. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  fixAt: z.string().nullable(),
  placeLabel: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
  resolvedAt: z.string().nullable(),
  /** The riders who are on their way, earliest first. */
  responders: z.array(riderSummarySchema),
  /** For the sender only: the contacts, and the riders who get an SMS unless their app confirms. */
  recipients: z.array(sosRecipientSchema).optional(),
  /** For the sender only. */
  group: sosGroupSchema.extend({ confirmedCount: z.number() }).optional(),
});

/** Who an alert would go to now. */
export const sosAudienceSchema = z.object({
  group: sosGroupSchema,
  contacts: z.array(emergencyContactSchema),
  /** The leads and sweeps who show the rider their number. */
  leads: z.array(riderSummarySchema.extend({ role: z.enum(['lead', 'sweep']), phone: z.string() })),
});

export type RecipientStatus = z.infer<typeof recipientStatusSchema>;
export type SosRecipient = z.infer<typeof sosRecipientSchema>;
export type SosAlert = z.infer<typeof sosAlertSchema>;
export type SosState = SosAlert['state'];
export type SosEndState = Exclude<SosState, 'active'>;
export type SosAudience = z.infer<typeof sosAudienceSchema>;
