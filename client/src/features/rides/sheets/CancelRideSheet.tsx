import { rideEndpoints } from '@ghatline/domain/rides/endpoints';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { Text } from '../../../components/Text';
import type { RideSheetProps } from './rideSheetProps';

const SCOPE_OPTIONS = [
  { value: 'this', label: 'This ride' },
  { value: 'following', label: 'This and later ones' },
] as const;

export function CancelRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const { form, submitForm, isSaving } = useApiForm({
    schema: rideEndpoints.cancelRide.input,
    defaultValues: { rideId: ride.id, reason: '', scope: 'this' },
    save: (input, apiClient) => apiClient.cancelRide(input),
    successText: (_ride, { scope }) => (scope === 'this' ? 'Ride cancelled' : 'Rides cancelled'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      isOpen
      title="Cancel this ride?"
      subtitle={ride.title}
      hasChanges={Boolean(form.formState.dirtyFields.reason)}
      onClose={onClose}
      footer={
        <Button label="Cancel ride" variant="danger" isLoading={isSaving} onPress={submitForm} />
      }
    >
      <Text color="muted">Everyone who signed up is told. This can’t be undone.</Text>
      {ride.seriesId !== null && (
        <Controller
          control={form.control}
          name="scope"
          render={({ field: { value, onChange } }) => (
            <RadioGroup
              label="Rides to cancel"
              options={SCOPE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Rain, a closed road, too few riders"
        hint="Riders see this with the notice."
        multiline
      />
    </FormSheet>
  );
}
