import type { Club } from '@ghatline/domain/clubs/schemas';
import { canUseRoadside } from '@ghatline/domain/roadside/policy';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

export function RoadsideCard({ club }: { club: Club }): ReactNode {
  const isEligible = canUseRoadside(club);
  // Fetched here, so that the helpline is on the phone before a breakdown without a signal.
  useApiQuery('listRoadsideRequests', { clubId: club.id }, { enabled: isEligible });
  if (!isEligible) return null;
  return (
    <Card padding="rows">
      <ListRow
        icon={Wrench}
        iconColor="primary"
        title="Roadside assistance"
        subtitle="Included for members"
        onPress={() => router.push(`/club/${club.id}/roadside`)}
      />
    </Card>
  );
}
