import { formatCount } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useWriteQueueStore } from '../sync/writeQueueStore';

/** Writes sync in the background, so a refusal has to be findable from outside its ride. */
export function RejectedWriteBanners(): ReactNode {
  return useWriteQueueStore(({ queues }) => queues).map(({ header: { rideId, title }, writes }) => {
    const rejectedCount = writes.filter(({ status }) => status === 'rejected').length;
    return (
      rejectedCount > 0 && (
        <Banner
          key={rideId}
          icon={CircleAlert}
          message={`${formatCount(rejectedCount, 'expense')} not saved on ${title}`}
          action={{ label: 'Review', onPress: () => router.push(`/ride/${rideId}/expenses`) }}
        />
      )
    );
  });
}
