import type { Participant, Ride } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Pill } from '../../../components/Pill';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { usePorts } from '../../../ports/Ports';
import { trackAfterCheckIn } from '../../tracking/tracker/trackerControls';
import { canChangeCheckIn, listParticipantActions } from '../core/participantActions';
import { describeBike, ROLE_NAMES } from '../core/rideLabels';

interface ParticipantRowProps {
  ride: Ride;
  participant: Participant;
  /** The 1-based position in the row's section, which is shown on the waitlist. */
  position: number;
  isCheckInOpen: boolean;
  onSelect: () => void;
}

export function ParticipantRow({
  ride,
  participant,
  position,
  isCheckInOpen,
  onSelect,
}: ParticipantRowProps): ReactNode {
  const { userId, name, role, status, isCheckedIn } = participant;
  const ports = usePorts();
  const checkIn = useApiMutation('setCheckIn', {
    onSuccess(updatedRide, input) {
      if (input.userId === updatedRide.viewer.userId) void trackAfterCheckIn(ports, updatedRide);
    },
  });
  const hasActions = listParticipantActions(ride, participant).length > 0;
  const canCheckIn = isCheckInOpen && !isCheckedIn && canChangeCheckIn(ride, participant);

  function renderTrailing(): ReactNode {
    if (status === 'waitlisted') return <Pill label={`Waitlist #${position}`} tone="amber" />;
    if (isCheckInOpen && isCheckedIn) return <Icon icon={CircleCheck} size={24} color="primary" />;
    return hasActions && !canCheckIn && <Icon icon={EllipsisVertical} color="muted" />;
  }

  return (
    <ListRow
      leading={<RiderAvatar rider={participant} />}
      title={userId === ride.viewer.userId ? `${name} (you)` : name}
      titleAccessory={
        role === 'rider' ? (
          userId === ride.creatorId && <Pill label="Organiser" />
        ) : (
          <Pill label={ROLE_NAMES[role]} tone="blue" />
        )
      }
      subtitle={describeBike(participant)}
      numberOfLines={2}
      trailing={renderTrailing()}
      action={
        canCheckIn && (
          <MaxFontScaleContext value={1.15}>
            <Button
              label="Check in"
              accessibilityLabel={`Check in ${name}`}
              variant="tonal"
              size="medium"
              isLoading={checkIn.isPending}
              onPress={() => checkIn.mutate({ rideId: ride.id, userId })}
            />
          </MaxFontScaleContext>
        )
      }
      onPress={hasActions ? onSelect : () => router.push(`/rider/${userId}`)}
    />
  );
}
