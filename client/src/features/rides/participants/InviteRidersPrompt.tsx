import type { Ride } from '@ghatline/domain/rides/schemas';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RideInviteSheet } from '../sheets/RideInviteSheet';

/** The prompt goes when a second rider joins, while its sheet stays open for the next scan. */
export function InviteRidersPrompt({ ride }: { ride: Ride }): ReactNode {
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      {ride.joinedCount === 1 && (
        <EmptyState icon={Users} title="Nobody else yet" message="Share the ride’s link or code.">
          <Button
            label="Invite riders"
            icon={UserPlus}
            variant="outline"
            size="medium"
            onPress={() => setIsInviting(true)}
          />
        </EmptyState>
      )}
      {isInviting && <RideInviteSheet ride={ride} onClose={() => setIsInviting(false)} />}
    </>
  );
}
