import type { Bike } from '@ghatline/domain/profile/bikes';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { generateUuid } from '../../../platform/generateUuid';
import { bikeFormSchema, saveBike, toBikeFormFields } from '../core/bikeForm';
import { BikePhotoField } from './BikePhotoField';
import { DeleteBikeRow } from './DeleteBikeRow';

interface BikeSheetProps {
  /** The bike to edit. Without it, the sheet adds one. */
  bike?: Bike;
  onSaved?: (bikeId: string) => void;
  onClose: () => void;
}

/** Open while it is mounted, so that each opening starts with a fresh form. */
export function BikeSheet({ bike, onSaved, onClose }: BikeSheetProps): ReactNode {
  const [bikeId] = useState(() => bike?.id ?? generateUuid());
  const { form, submitForm, isSaving } = useApiForm({
    schema: bikeFormSchema,
    defaultValues: toBikeFormFields(bike),
    save: (values, apiClient) => saveBike(apiClient, { bikeId, isNew: !bike }, values),
    successText: 'Bike saved',
    onSuccess() {
      onSaved?.(bikeId);
      onClose();
    },
  });
  const { control, formState } = form;
  const { field: photoField } = useController({ control, name: 'photo' });
  return (
    <FormSheet
      isOpen
      title={bike ? 'Edit bike' : 'Add a bike'}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save bike" isLoading={isSaving} onPress={submitForm} />}
    >
      <BikePhotoField bikeId={bikeId} value={photoField.value} onChange={photoField.onChange} />
      <FormTextField
        control={control}
        name="make"
        label="Make"
        placeholder="Bajaj, KTM, TVS…"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="model"
        label="Model"
        placeholder="Pulsar, Duke…"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="year"
        label="Year"
        placeholder="YYYY"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="regNumber"
        label="Registration number (optional)"
        placeholder="As on the plate"
        hint="Only you see the number and the photo."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      {bike && <DeleteBikeRow bike={bike} onDeleted={onClose} />}
    </FormSheet>
  );
}
