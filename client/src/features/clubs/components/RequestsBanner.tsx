import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatCount } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';

interface RequestsBannerProps {
  club: Pick<Club, 'id' | 'name' | 'pendingCount'>;
  hasClubName?: boolean;
}

export function RequestsBanner({ club, hasClubName = false }: RequestsBannerProps): ReactNode {
  if (club.pendingCount === 0) return null;
  const message = `${formatCount(club.pendingCount, 'rider wants', 'riders want')} to join`;
  return (
    <Banner
      icon={UserPlus}
      message={hasClubName ? `${message} ${club.name}` : message}
      action={{ label: 'Review', onPress: () => router.push(`/club/${club.id}/requests`) }}
    />
  );
}
