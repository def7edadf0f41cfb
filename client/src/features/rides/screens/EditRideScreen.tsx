import { canManageRide, isRideOpen } from '@ghatline/domain/rides/policy';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { OpenRideButton } from '../components/OpenRideButton';
import { createEditDraft } from '../core/rideDraft';
import { RideForm } from '../form/RideForm';
import { RideFormLoader } from '../form/RideFormLoader';

export function EditRideScreen(): ReactNode {
  const { id: rideId } = useLocalSearchParams<{ id: string }>();
  const headerProps = {
    title: 'Edit ride',
    navigation: 'close',
    fallbackHref: `/ride/${rideId}`,
  } as const;

  return (
    <RideFormLoader rideId={rideId} headerProps={headerProps}>
      {(ride) =>
        canManageRide(ride) && isRideOpen(ride) ? (
          <RideForm
            headerProps={headerProps}
            draftKey={`edit:${ride.id}`}
            baseDraft={createEditDraft(ride)}
            savedRide={ride}
          />
        ) : (
          <Screen {...headerProps}>
            <EmptyState
              icon={Lock}
              title="You can’t edit this ride"
              message={
                isRideOpen(ride)
                  ? 'Ask its lead to make the change.'
                  : 'It is over, or was cancelled.'
              }
            >
              <OpenRideButton rideId={ride.id} />
            </EmptyState>
          </Screen>
        )
      }
    </RideFormLoader>
  );
}
