import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { JoinRequestsBanner } from '../../joinRequests/components/JoinRequestsBanner';
import { RideRow } from '../../rides/components/RideRow';
import { RoadsideCard } from '../../roadside/components/RoadsideCard';
import { AnnouncementPreview } from '../announcements/AnnouncementPreview';
import { ClubAbout } from './ClubAbout';
import { type ClubHeaderProps, CompactClubHeader, FloatingClubHeader } from './ClubHeaders';
import { ClubHero } from './ClubHero';
import { ClubTabs } from './ClubTabs';
import { Milestones } from './Milestones';

/** The scroll offset at which what is left of the cover is as tall as the compact header. */
const COLLAPSE_OFFSET = 68;

/** The club's first page. Members get the tabs above the rides, and outsiders all else on this page. */
export function ClubOverview(headerProps: ClubHeaderProps): ReactNode {
  const { club } = headerProps;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const ridesQuery = useApiInfiniteQuery('listRides', { clubId: club.id });
  const isMember = hasClubPermission(club.membership, 'viewRides');

  return (
    <>
      {isCollapsed ? (
        <View className="absolute left-0 right-0 top-0 z-10">
          <CompactClubHeader {...headerProps} />
        </View>
      ) : (
        <FloatingClubHeader {...headerProps} />
      )}
      <PagedList
        query={ridesQuery}
        getKey={({ id }) => id}
        renderItem={(ride) => <RideRow ride={ride} />}
        skeleton={<ListSkeleton rowCount={3} leading="thumbnail" />}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        header={
          <View className="-mx-4">
            <ClubHero club={club} />
            <View className="gap-3 px-4 pb-3 pt-4">
              {isMember ? (
                <>
                  <JoinRequestsBanner
                    requestCount={club.pendingCount}
                    href={`/club/${club.id}/requests`}
                  />
                  <AnnouncementPreview club={club} />
                  <RoadsideCard club={club} />
                </>
              ) : (
                <>
                  <ClubAbout club={club} hasCity={false} />
                  <SectionHeader title="Public rides" />
                </>
              )}
            </View>
            {isMember && <ClubTabs />}
          </View>
        }
        empty={
          isMember ? (
            <EmptyState
              icon={Route}
              title="No upcoming rides"
              message={
                hasClubPermission(club.membership, 'leadRides')
                  ? 'Plan one, and every member hears about it.'
                  : 'The admins and leads plan the club’s rides.'
              }
            />
          ) : (
            <Card padding="rows">
              <ListRow icon={Route} title="None planned" subtitle="Other rides are for members" />
            </Card>
          )
        }
        footer={
          !isMember && (
            <View className="gap-3 pt-3">
              <Milestones clubId={club.id} />
            </View>
          )
        }
      />
    </>
  );
}
