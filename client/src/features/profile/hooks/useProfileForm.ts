import { profileInputSchema, type User } from '@ghatline/domain/profile/schemas';
import { z } from 'zod';
import { type ApiForm, useApiForm } from '../../../api/useApiForm';
import { setCurrentUser, useCurrentUser } from '../../../session/sessionStore';

const profileFormSchema = profileInputSchema
  .omit({ visibility: true })
  .extend({ locationSharing: z.boolean().optional() });

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

function toFormValues({ name, city, cityLat, cityLng }: User): ProfileFormValues {
  return { name, city, cityLat: cityLat ?? undefined, cityLng: cityLng ?? undefined };
}

/** The form of profile setup and of Edit profile. `locationSharing` is sent only if it is set. */
export function useProfileForm(onSaved?: () => void): ApiForm<ProfileFormValues> {
  return useApiForm({
    schema: profileFormSchema,
    defaultValues: toFormValues(useCurrentUser()),
    save: (values, apiClient) => apiClient.updateProfile(values),
    onSuccess(user) {
      setCurrentUser(user);
      onSaved?.();
    },
  });
}
