import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { isAccessError } from '../../../api/errorPredicates';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import { Screen } from '../../../components/layout/Screen';
import { ClubAbout } from '../detail/ClubAbout';
import { CompactClubHeader } from '../detail/ClubHeaders';
import { ClubOverview } from '../detail/ClubOverview';
import { ClubSkeleton } from '../detail/ClubSkeleton';
import { ClubTabs, useClubTab } from '../detail/ClubTabs';
import { JoinClubFooter } from '../detail/JoinClubFooter';
import { Milestones } from '../detail/Milestones';
import { useRouteClub } from '../hooks/useRouteClub';
import { Roster } from '../members/Roster';
import type { ClubSheetName } from '../sheets/clubSheetProps';
import { ClubSheets } from '../sheets/ClubSheets';

function ClubDetail({ club }: { club: Club }): ReactNode {
  const params = useLocalSearchParams<{ sheet?: string }>();
  const [openSheet, setOpenSheet] = useState<ClubSheetName | null>(
    params.sheet === 'invite' ? 'invite' : null,
  );
  // Left in the URL, the parameter would open the sheet again after each reload.
  useEffect(() => {
    if (params.sheet) router.setParams({ sheet: undefined });
  }, [params.sheet]);
  const isMember = hasClubPermission(club.membership, 'viewRoster');
  const routeTab = useClubTab();
  const tab = isMember ? routeTab : 'rides';

  function renderFooter(): ReactNode {
    if (!isMember) return <JoinClubFooter club={club} onOpenForm={() => setOpenSheet('join')} />;
    if (tab !== 'rides' || !hasClubPermission(club.membership, 'leadRides')) return null;
    return (
      <Button
        label="Create ride"
        icon={Plus}
        onPress={() => router.push(`/ride/new?clubId=${club.id}`)}
      />
    );
  }

  return (
    <Screen header={null} body="fixed" footer={renderFooter()}>
      <LightStatusBar />
      {tab === 'rides' ? (
        <ClubOverview club={club} onOpenSheet={setOpenSheet} />
      ) : (
        <>
          <CompactClubHeader club={club} onOpenSheet={setOpenSheet} />
          <ClubTabs />
        </>
      )}
      {tab === 'members' && <Roster club={club} onInvite={() => setOpenSheet('invite')} />}
      {tab === 'about' && (
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
          <ClubAbout club={club} />
          <Milestones clubId={club.id} />
        </ScrollView>
      )}
      <ClubSheets club={club} openSheet={openSheet} onOpenSheet={setOpenSheet} />
    </Screen>
  );
}

export function ClubScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  if (clubQuery.data) return <ClubDetail club={clubQuery.data} />;
  if (!clubQuery.error) return <ClubSkeleton clubId={clubId} />;
  return (
    <Screen title="Club" fallbackHref="/clubs">
      {isAccessError(clubQuery.error) ? (
        <EmptyState
          icon={Signpost}
          tone="amber"
          title="This club isn’t here"
          message="It may have been deleted, or the link is incomplete."
        >
          <Button label="Find clubs" size="medium" onPress={() => router.dismissTo('/clubs')} />
        </EmptyState>
      ) : (
        <ErrorState error={clubQuery.error} onRetry={clubQuery.refetch} />
      )}
    </Screen>
  );
}
