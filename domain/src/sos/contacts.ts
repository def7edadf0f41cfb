import { z } from 'zod';
import { phoneSchema } from '../auth/phone';
import { createRequiredTextSchema } from '../common/schemas';

export const MAX_EMERGENCY_CONTACT_COUNT = 5;

export const emergencyContactInputSchema = z.object({
  name: createRequiredTextSchema(60, 'Enter their name'),
  phone: phoneSchema,
});

export const emergencyContactSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  phone: z.string(),
  notifyBy: z.literal('sms'),
});

export type EmergencyContactInput = z.infer<typeof emergencyContactInputSchema>;
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;
