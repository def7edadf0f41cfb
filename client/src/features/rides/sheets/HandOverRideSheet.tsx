import { getFirstName } from '@ghatline/domain/common/format';
import { listJoined } from '@ghatline/domain/rides/participants';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useApiAction } from '../../../api/useApiMutation';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { RideSheetProps } from './rideSheetProps';

export function HandOverRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const rideId = ride.id;
  const [successorId, setSuccessorId] = useState<string>();
  const [isLeaving, setIsLeaving] = useState(false);
  const candidates = listJoined(ride).filter(({ userId }) => userId !== ride.viewer.userId);
  const successor = candidates.find(({ userId }) => userId === successorId);
  const handOver = useApiAction(
    async (userId: string, apiClient) => {
      await apiClient.handOverRide({ rideId, userId });
      if (isLeaving) await apiClient.leaveRide({ rideId });
    },
    {
      successText: 'Ride handed over',
      onSuccess() {
        onClose();
        if (isLeaving) router.dismissTo('/rides');
      },
    },
  );

  return (
    <Sheet
      isOpen
      title="Hand over the ride"
      subtitle="They take your place as its organiser."
      onClose={onClose}
      footer={
        candidates.length > 0 && (
          <>
            <SwitchRow
              title="Leave the ride afterwards"
              value={isLeaving}
              onChange={setIsLeaving}
            />
            <Button
              label={successor ? `Hand over to ${getFirstName(successor.name)}` : 'Choose a rider'}
              isDisabled={!successor}
              isLoading={handOver.isPending}
              onPress={() => successor && handOver.mutate(successor.userId)}
            />
          </>
        )
      }
    >
      {candidates.length === 0 ? (
        <EmptyState
          icon={Users}
          title="Nobody else has joined"
          message="Invite a rider first, or cancel the ride."
        />
      ) : (
        <RadioGroup
          label="New organiser"
          value={successorId}
          onChange={setSuccessorId}
          options={candidates.map(({ userId, name, photoUrl }) => ({
            value: userId,
            label: name,
            leading: <Avatar id={userId} name={name} photoUrl={photoUrl} />,
          }))}
        />
      )}
    </Sheet>
  );
}
