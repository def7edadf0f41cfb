import { type Club, type ClubInput, clubInputSchema } from '@ghatline/domain/clubs/schemas';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { z } from 'zod';
import { pickChanges } from '../../../api/pickChanges';

export const clubFormSchema = clubInputSchema.extend({
  /** `bytes` is set for a newly picked picture, and absent for the saved one. */
  emblem: z.custom<{ uri: string; bytes?: Uint8Array } | null>(),
});

export type ClubFormValues = z.infer<typeof clubFormSchema>;

/** Creates the club, or edits `savedClub`. After a failure at any step, it can run again. */
export async function saveClub(
  apiClient: ApiClient,
  clubId: string,
  { emblem, ...fields }: ClubFormValues,
  savedClub?: Club,
): Promise<void> {
  const club = savedClub ?? (await apiClient.createClub({ id: clubId, ...fields }));
  // Only changed fields are sent, so that two admins who edit at once do not undo each other.
  const changes = pickChanges<ClubInput>(club, fields);
  if (Object.keys(changes).length > 0) await apiClient.updateClub({ clubId, ...changes });
  if (emblem?.bytes) await apiClient.setClubEmblem({ clubId, file: emblem.bytes });
  else if (!emblem && club.emblemUrl) await apiClient.deleteClubEmblem({ clubId });
}
