import { formatCount } from '@ghatline/domain/common/format';
import { type Href, router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';

interface JoinRequestsBannerProps {
  requestCount: number;
  /** The club or ride, on a screen that does not already name it. */
  subjectName?: string;
  href: Href;
}

export function JoinRequestsBanner({
  requestCount,
  subjectName,
  href,
}: JoinRequestsBannerProps): ReactNode {
  if (requestCount === 0) return null;
  const message = `${formatCount(requestCount, 'rider wants', 'riders want')} to join`;
  return (
    <Banner
      icon={UserPlus}
      message={message}
      detail={subjectName}
      action={{ label: 'Review', onPress: () => router.push(href) }}
    />
  );
}
