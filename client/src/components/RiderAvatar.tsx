import type { RiderSummary } from '@ghatline/domain/profile/schemas';
import type { ReactNode } from 'react';
import { Avatar } from './Avatar';

export function RiderAvatar({ rider, size }: { rider: RiderSummary; size?: number }): ReactNode {
  return <Avatar id={rider.userId} name={rider.name} photoUrl={rider.photoUrl} size={size} />;
}
