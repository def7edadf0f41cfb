import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { CityField } from '../../places/components/CityField';
import type { ClubFormValues } from '../core/clubForm';

export function ClubCityField({ form }: { form: UseFormReturn<ClubFormValues> }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'city' });
  return (
    <CityField
      value={field.value}
      error={fieldState.error?.message}
      onChange={({ label, lat, lng }) => {
        form.setValue('lat', lat, { shouldDirty: true });
        form.setValue('lng', lng, { shouldDirty: true });
        field.onChange(label);
      }}
    />
  );
}
