import { normalizeDigits } from '@ghatline/domain/common/digits';
import { type Bike, bikeInputSchema } from '@ghatline/domain/profile/bikes';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';

const bikeFormSchema = bikeInputSchema.extend({
  year: z
    .string()
    .transform((text) => Number(normalizeDigits(text)))
    .pipe(bikeInputSchema.shape.year),
});

interface AddBikeSheetProps {
  onAdded: (bike: Bike) => void;
  onClose: () => void;
}

/** Open while it is mounted, so that each opening starts with an empty form. */
export function AddBikeSheet({ onAdded, onClose }: AddBikeSheetProps): ReactNode {
  const { form, submit, isSaving } = useApiForm({
    schema: bikeFormSchema,
    defaultValues: { make: '', model: '', year: '' },
    save: (bike, apiClient) => apiClient.addBike(bike),
    onSuccess: onAdded,
  });
  const { control, formState } = form;
  return (
    <FormSheet
      isOpen
      title="Add a bike"
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save bike" isLoading={isSaving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="make"
        label="Make"
        hint="For example, Royal Enfield"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="model"
        label="Model"

        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="year"
        label="Year"
        inputMode="numeric"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
