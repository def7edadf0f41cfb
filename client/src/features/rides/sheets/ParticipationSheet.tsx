import { findOwnEntry } from '@ghatline/domain/rides/participants';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { BikePicker } from './BikePicker';
import type { RideSheetProps } from './rideSheetProps';

export function ParticipationSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const [bikeId, setBikeId] = useState(ride.viewer.bikeId);
  const [hasPillion, setHasPillion] = useState(findOwnEntry(ride)?.hasPillion ?? false);
  const [phoneVisibility, setPhoneVisibility] = useState(ride.viewer.phoneVisibility);
  const save = useApiMutation('updateParticipation', {
    successText: 'Details saved',
    onSuccess: onClose,
  });
  return (
    <Sheet
      isOpen
      title="Your details"
      subtitle="For this ride only."
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isLoading={save.isPending}
          onPress={() => save.mutate({ rideId: ride.id, bikeId, hasPillion, phoneVisibility })}
        />
      }
    >
      <DividedList>
        <BikePicker value={bikeId} onChange={setBikeId} />
        <SwitchRow
          icon={Users}
          title="I’m bringing a pillion"
          subtitle="A pillion doesn’t take a place."
          value={hasPillion}
          onChange={setHasPillion}
        />
        <SwitchRow
          icon={Phone}
          title="Show my number"
          subtitle="To the lead and sweep, until the ride is over."
          value={phoneVisibility !== 'none'}
          onChange={(isShown) => setPhoneVisibility(isShown ? 'leads' : 'none')}
        />
        {ride.viewer.role !== 'rider' && (
          <SwitchRow
            icon={Phone}
            title="Show it to everyone"
            subtitle="Any rider on this ride can call you."
            value={phoneVisibility === 'all'}
            onChange={(isShown) => setPhoneVisibility(isShown ? 'all' : 'leads')}
          />
        )}
      </DividedList>
    </Sheet>
  );
}
