import { formatCount } from '@ghatline/domain/common/format';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { canManageRide, isRideOpen } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';

export function RequestsBanner({ ride }: { ride: Ride }): ReactNode {
  const requestCount = listUserIds(ride.participants, 'pending').length;
  if (requestCount === 0 || !isRideOpen(ride) || !canManageRide(ride)) return null;
  return (
    <Banner
      icon={UserPlus}
      message={`${formatCount(requestCount, 'rider wants', 'riders want')} to join`}
      action={{ label: 'Review', onPress: () => router.push(`/ride/${ride.id}/requests`) }}
    />
  );
}
