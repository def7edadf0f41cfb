import { z } from 'zod';

export const dealCategorySchema = z.enum(['food', 'service', 'brand']);

export type DealCategory = z.infer<typeof dealCategorySchema>;

export const dealSchema = z.object({
  id: z.string(),
  partner: z.string(),
  category: dealCategorySchema,
  city: z.string(),
  text: z.string(),
  code: z.string(),
  expiresAt: z.string(),
});

export type Deal = z.infer<typeof dealSchema>;
