import { EMERGENCY_NUMBER } from '@ghatline/domain/sos/policy';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldButton } from '../../../components/forms/FieldButton';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/sheets/Sheet';
import { callNumber } from '../../../platform/callNumber';
import { PlacePicker } from '../../places/components/PlacePicker';
import { useRequestForm } from '../hooks/useRequestForm';
import { ISSUE_OPTIONS } from './issueOptions';

/** Open while it is mounted, so that each opening is a new request from the current position. */
export function RequestSheet({
  clubId,
  onClose,
}: {
  clubId: string;
  onClose: () => void;
}): ReactNode {
  const { form, submitForm, isSaving } = useRequestForm(clubId, onClose);
  const issue = useController({ control: form.control, name: 'issue' });
  const place = useController({ control: form.control, name: 'place' });
  const [isPickingPlace, setIsPickingPlace] = useState(false);
  return (
    <Sheet
      isOpen
      title="What happened?"
      onClose={onClose}
      footer={<Button label="Send request" isLoading={isSaving} onPress={submitForm} />}
    >
      <RadioGroup
        label="Issue"
        options={ISSUE_OPTIONS}
        value={issue.field.value}
        onChange={issue.field.onChange}
      />
      <FieldMessage error={issue.fieldState.error?.message} />
      {issue.field.value === 'accident' && (
        <Banner
          tone="red"
          message="Is anyone hurt?"
          action={{
            label: `Call ${EMERGENCY_NUMBER}`,
            onPress: () => callNumber(EMERGENCY_NUMBER),
          }}
        />
      )}
      <FieldButton
        label="Location"
        value={place.field.value?.label}
        placeholder="Choose a place"
        hint="The helpline gets this location and your number."
        leading={<Icon icon={MapPin} color="muted" />}
        error={place.fieldState.error?.message}
        onPress={() => setIsPickingPlace(true)}
      />
      <PlacePicker
        isOpen={isPickingPlace}
        title="Your location"
        near={place.field.value}
        onSelect={(selectedPlace) => {
          setIsPickingPlace(false);
          place.field.onChange(selectedPlace);
        }}
        onClose={() => setIsPickingPlace(false)}
      />
    </Sheet>
  );
}
