import type { Place } from '@ghatline/domain/maps/placeSchemas';
import type { ReactNode } from 'react';
import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { CityField } from '../../places/components/CityField';
import type { ProfileFormValues } from '../hooks/useProfileForm';
import { ProfilePhotoField } from './ProfilePhotoField';

export function ProfileFields({ form }: { form: UseFormReturn<ProfileFormValues> }): ReactNode {
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const city = useController({ control, name: 'city' });

  function changeCity({ label, lat, lng }: Place): void {
    form.setValue('cityLat', lat, { shouldDirty: true });
    form.setValue('cityLng', lng, { shouldDirty: true });
    city.field.onChange(label);
  }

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
      <CityField
        value={city.field.value}
        error={city.fieldState.error?.message}
        onChange={changeCity}
      />
    </View>
  );
}
