import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { ClubForm } from '../form/ClubForm';
import { useRouteClub } from '../hooks/useRouteClub';

export function EditClubScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  if (hasClubPermission(clubQuery.data?.membership, 'manageClub'))
    return <ClubForm club={clubQuery.data} />;
  return (
    <Screen title="Edit club" navigation="close" fallbackHref={`/club/${clubId}`}>
      <QueryView
        query={clubQuery}
        skeleton={
          <>
            <Skeleton className="h-28 rounded-2xl sm:h-40" />
            <FormSkeleton fieldCount={2} />
            <Skeleton className="h-28 rounded-xl" />
            <Skeleton className="mt-2 h-4 w-28" />
            <ListSkeleton rowCount={2} isInCard />
          </>
        }
      >
        {() => (
          <EmptyState
            icon={Lock}
            tone="amber"
            title="Only admins edit a club"
            message="Ask an admin to make the change."
          >
            <Button
              label="Open the club"
              variant="outline"
              size="medium"
              onPress={() => router.dismissTo(`/club/${clubId}`)}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
