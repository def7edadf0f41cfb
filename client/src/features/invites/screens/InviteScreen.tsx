import { canViewRide, findJoinRefusal } from '@ghatline/domain/rides/policy';
import { Redirect, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useState } from 'react';
import { isAccessError } from '../../../api/errorPredicates';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { JoinByCodeSheet } from '../components/JoinByCodeSheet';
import { RideInvitation } from '../components/RideInvitation';

function ExpiredInvite(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <EmptyState
      icon={TicketX}
      tone="amber"
      title="This invitation no longer works"
      message="It may have been reset. Ask whoever sent it for a new one."
    >
      <Button label="Enter a code" size="medium" onPress={() => setIsSheetOpen(true)} />
      <JoinByCodeSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </EmptyState>
  );
}

/** Leads to the club's or the ride's own screen, unless only the code lets the rider in. */
export function InviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  // Never cached: a stored answer would redirect by a status that the rider no longer has.
  const query = useApiQuery(
    'previewInvite',
    { code },
    { gcTime: 0, meta: {}, enabled: ({ state }) => !isAccessError(state.error) },
  );
  const preview = query.data;

  if (preview?.kind === 'club') {
    const invitedTo = preview.isForRide ? 'ride' : 'club';
    return <Redirect href={`/club/${preview.club.id}?invitedTo=${invitedTo}`} />;
  }
  if (preview) {
    const { ride } = preview;
    const needsCode = !canViewRide(ride) || findJoinRefusal(ride) === 'RIDE_CODE_REQUIRED';
    return needsCode ? (
      <RideInvitation code={preview.code} ride={ride} />
    ) : (
      <Redirect href={`/ride/${ride.id}`} />
    );
  }
  return (
    <Screen title="Invitation" navigation="close">
      {isAccessError(query.error) ? (
        <ExpiredInvite />
      ) : (
        <QueryView
          query={query}
          skeleton={
            <>
              <Skeleton className="h-12 rounded-2xl" />
              <CardSkeleton />
            </>
          }
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
