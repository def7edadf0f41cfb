import { getInitials } from '@ghatline/domain/common/identity';
import type { Participant } from '@ghatline/domain/rides/schemas';
import type { Freshness } from '@ghatline/domain/tracking/freshness';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { joinClassNames } from '../../../theme/classNames';

const RING_WIDTH = 2;
const RING_CLASSES: Record<Freshness, string> = {
  live: 'border-primary',
  stale: 'border-warning',
  offline: 'border-dashed border-muted',
};

interface RiderDotProps {
  /** One rider, or the number of riders. */
  subject: Participant | number;
  freshness: Freshness;
  size?: number;
}

/** Initials, not photos: a marker is a bitmap on Android, taken before a photo would have loaded. */
export const RiderDot = memo(function RiderDot({
  subject,
  freshness,
  size = 40,
}: RiderDotProps): ReactNode {
  const isCount = typeof subject === 'number';
  const isOffline = freshness === 'offline';
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center rounded-full',
        RING_CLASSES[freshness],
        isOffline ? 'bg-neutral-fill' : 'bg-white',
      )}
      style={{ width: size, height: size, borderWidth: RING_WIDTH }}
    >
      {isCount || isOffline ? (
        <Text
          variant="smallLabel"
          color={isOffline ? 'neutral-text' : 'ink'}
          allowFontScaling={false}
        >
          {isCount ? subject : getInitials(subject.name)}
        </Text>
      ) : (
        <Avatar id={subject.userId} name={subject.name} size={size - 2 * RING_WIDTH} />
      )}
    </View>
  );
});
