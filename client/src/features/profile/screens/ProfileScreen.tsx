import { formatPhone } from '@ghatline/domain/auth/phone';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../session/sessionStore';
import { AchievementsSection } from '../components/AchievementsSection';
import { MonthlyDistanceCard } from '../components/MonthlyDistanceCard';
import { OwnBikesSection } from '../components/OwnBikesSection';
import { ProfileHeader } from '../components/ProfileHeader';
import { ProfileMenu } from '../components/ProfileMenu';
import { ProfileSkeleton } from '../components/ProfileSkeleton';
import { RiderTotalsCard } from '../components/RiderTotalsCard';

export function ProfileScreen(): ReactNode {
  const { phone } = useCurrentUser();
  const queryClient = useQueryClient();
  const statsQuery = useApiQuery('getStats', {});
  return (
    <Screen isTab header={<ProfileHeader />} onRefresh={() => queryClient.invalidateQueries()}>
      <QueryView query={statsQuery} skeleton={<ProfileSkeleton hasChart />}>
        {(stats) => (
          <>
            <RiderTotalsCard stats={stats} />
            <MonthlyDistanceCard months={stats.monthlyDistances} />
            <OwnBikesSection />
            <AchievementsSection achievements={stats.achievementProgress} />
          </>
        )}
      </QueryView>
      <ProfileMenu />
      <Text variant="caption" color="muted" className="text-center">
        Signed in as {formatPhone(phone)}
      </Text>
    </Screen>
  );
}
