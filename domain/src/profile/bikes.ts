import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../common/schemas';
import { parseRegistrationNumber } from './registrationNumber';

export const MAX_BIKE_COUNT = 5;

const YEAR_MESSAGE = 'Enter a year such as 2021';

export const bikeInputSchema = z.object({
  make: createRequiredTextSchema(40, 'Enter the make'),
  model: createRequiredTextSchema(60, 'Enter the model'),
  year: z.int(YEAR_MESSAGE).min(1900, YEAR_MESSAGE).max(2100, YEAR_MESSAGE),
  /** Empty text becomes null. */
  regNumber: createTextSchema(40)
    .refine(
      (text) => text === '' || parseRegistrationNumber(text) !== null,
      'Enter it as on the plate: KA 01 AB 1234',
    )
    .transform(parseRegistrationNumber)
    .nullish(),
});

export const bikeSchema = z.object({
  id: z.string(),
  userId: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  regNumber: z.string().nullable(),
  photoUrl: z.string().nullable(),
});

export type BikeInput = z.infer<typeof bikeInputSchema>;
export type Bike = z.infer<typeof bikeSchema>;
