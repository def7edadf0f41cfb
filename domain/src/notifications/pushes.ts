import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { MINUTE_MS } from '../common/time';
import { pushMessageSchema } from './schemas';

/** How long a push waits for a phone that has no socket. The inbox keeps it after that. */
export const PUSH_RETENTION_MS = 15 * MINUTE_MS;
/** A rider's newest pushes that are kept, so a phone needs to remember no more ids than this. */
export const MAX_RECENT_PUSH_COUNT = 50;

/** A delivered push. It may arrive by socket and by HTTP, and a phone raises each `id` once. */
export const pushSchema = pushMessageSchema.extend({ id: z.string(), sentAt: z.string() });

/** Selects the pushes that the reply to a background request carries. */
export const pushFilterSchema = z.object({
  pushesSince: timestampSchema.optional(),
  knownPushIds: z.array(idSchema).max(MAX_RECENT_PUSH_COUNT).default([]),
});

export type Push = z.infer<typeof pushSchema>;
export type PushFilter = z.infer<typeof pushFilterSchema>;
