import { normalizeDigits } from '@ghatline/domain/common/digits';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { type Bike, bikeInputSchema } from '@ghatline/domain/profile/bikes';
import { z } from 'zod';

export const bikeFormSchema = bikeInputSchema.extend({
  year: z
    .string()
    .transform((text) => Number(normalizeDigits(text)))
    .pipe(bikeInputSchema.shape.year),
  regNumber: bikeInputSchema.shape.regNumber.unwrap().unwrap(),
  /** `bytes` is set for a newly picked photo, and absent for the saved one. */
  photo: z.custom<{ uri: string; bytes?: Uint8Array } | null>(),
});

export type BikeFormFields = z.input<typeof bikeFormSchema>;

export function toBikeFormFields(bike?: Bike): BikeFormFields {
  return {
    make: bike?.make ?? '',
    model: bike?.model ?? '',
    year: String(bike?.year ?? ''),
    regNumber: bike?.regNumber ?? '',
    photo: bike?.photoUrl ? { uri: bike.photoUrl } : null,
  };
}

/** After a failure at any step it can run again, also with other values. */
export async function saveBike(
  apiClient: ApiClient,
  { bikeId, isNew }: { bikeId: string; isNew: boolean },
  { photo, ...fields }: z.output<typeof bikeFormSchema>,
): Promise<Bike> {
  if (isNew) await apiClient.addBike({ id: bikeId, ...fields });
  // Also for a new bike, since repeating `addBike` keeps the values of the first attempt.
  const bike = await apiClient.updateBike({ bikeId, ...fields });
  if (photo?.bytes) return apiClient.setBikePhoto({ bikeId, file: photo.bytes });
  return !photo && bike.photoUrl ? apiClient.deleteBikePhoto({ bikeId }) : bike;
}
