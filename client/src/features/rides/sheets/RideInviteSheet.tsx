import { formatAvailability } from '@ghatline/domain/rides/format';
import { canManageRide } from '@ghatline/domain/rides/policy';
import type { ReactNode } from 'react';
import { joinFacts } from '../../../components/joinFacts';
import { InviteSheet } from '../../invites/components/InviteSheet';
import { buildRideInviteMessage, describeAudience } from '../core/rideLabels';
import type { RideSheetProps } from './rideSheetProps';

export function RideInviteSheet({ ride, onClose }: RideSheetProps): ReactNode {
  return (
    <InviteSheet
      isOpen
      target={{ kind: 'ride', id: ride.id }}
      subtitle={joinFacts([ride.title, formatAvailability(ride)])}
      note={describeAudience(ride)}
      canRotate={canManageRide(ride)}
      buildMessage={(invite) => buildRideInviteMessage(ride, invite)}
      onClose={onClose}
    />
  );
}
