import { formatPhone } from '@ghatline/domain/auth/phone';
import { getFirstName } from '@ghatline/domain/common/format';
import type { Participant, Ride, RideRole } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { callNumber } from '../../../platform/callNumber';
import { listParticipantActions, type ParticipantAction } from '../core/participantActions';
import { describeBike } from '../core/rideLabels';

const ROLE_PHRASES: Record<RideRole, string> = {
  lead: 'the lead',
  sweep: 'the sweep',
  rider: 'a rider',
};

interface ParticipantSheetProps {
  ride: Ride;
  /** The sheet is open while this is set. */
  participant: Participant | undefined;
  onClose: () => void;
}

export function ParticipantSheet({ ride, participant, onClose }: ParticipantSheetProps): ReactNode {
  const rideId = ride.id;
  const [removalTarget, setRemovalTarget] = useState<Participant>();
  const setCheckIn = useApiMutation('setCheckIn');
  const setRole = useApiMutation('setParticipantRole', {
    successText(_result, { userId, role }) {
      if (userId === ride.viewer.userId) return `You’re now ${ROLE_PHRASES[role]}`;
      const target = ride.participants.find((entry) => entry.userId === userId);
      return target && `${getFirstName(target.name)} is now ${ROLE_PHRASES[role]}`;
    },
  });
  const remove = useApiMutation('removeParticipant', {
    successText: 'Removed from the ride',
    onSuccess: () => setRemovalTarget(undefined),
  });

  function buildActions(target: Participant): SheetAction[] {
    const { userId, phone } = target;
    const assignRole = (role: RideRole) => () => setRole.mutate({ rideId, userId, role });
    const actions: Record<ParticipantAction, SheetAction> = {
      call: {
        label: 'Call',
        description: phone ? formatPhone(phone) : undefined,
        icon: Phone,
        onPress: () => phone && callNumber(phone),
      },
      undoCheckIn: {
        label: 'Undo check-in',
        icon: Undo2,
        onPress: () => setCheckIn.mutate({ rideId, userId, isCheckedIn: false }),
      },
      makeLead: {
        label: 'Make lead',
        description: 'Rides first, and can edit, start and end the ride',
        icon: Flag,
        onPress: assignRole('lead'),
      },
      makeSweep: {
        label: 'Make sweep',
        description: 'Rides last, and can check riders in',
        icon: ShieldCheck,
        onPress: assignRole('sweep'),
      },
      makeRider: {
        label: 'Clear role',
        description: 'Rides with the group',
        icon: User,
        onPress: assignRole('rider'),
      },
      remove: {
        label: 'Remove from ride',
        icon: UserMinus,
        isDestructive: true,
        onPress: () => setRemovalTarget(target),
      },
    };
    return [
      {
        label: 'View profile',
        icon: CircleUserRound,
        onPress: () => router.push(`/rider/${userId}`),
      },
      ...listParticipantActions(ride, target).map((action) => actions[action]),
    ];
  }

  return (
    <>
      {participant && (
        <ActionSheet
          isOpen
          title={participant.name}
          subtitle={describeBike(participant)}
          leading={<RiderAvatar rider={participant} size={48} />}
          actions={buildActions(participant)}
          onClose={onClose}
        />
      )}
      {removalTarget && (
        <ConfirmSheet
          isOpen
          title={`Remove ${getFirstName(removalTarget.name)}?`}
          message="They lose their place, and need your approval to join again."
          confirmLabel="Remove"
          isLoading={remove.isPending}
          onConfirm={() => remove.mutate({ rideId, userId: removalTarget.userId })}
          onClose={() => setRemovalTarget(undefined)}
        />
      )}
    </>
  );
}
