import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { ProfileFormValues } from '../hooks/useProfileForm';
import { ProfilePhotoField } from './ProfilePhotoField';

export function ProfileFields({ form }: { form: UseFormReturn<ProfileFormValues> }): ReactNode {
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  return (
    <View className="gap-4">
      <ProfilePhotoField name={name} />
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={control} name="city" label="City" />
    </View>
  );
}
