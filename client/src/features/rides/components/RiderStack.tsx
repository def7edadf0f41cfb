import type { RiderSummary } from '@ghatline/domain/profile/schemas';
import type { ReactNode } from 'react';
import { AvatarStack } from '../../../components/AvatarStack';

interface RiderStackProps {
  riders: RiderSummary[];
  totalCount?: number;
  maxVisibleCount?: number;
}

/** Renders nothing for a viewer who may not see who is going. */
export function RiderStack({ riders, ...stackProps }: RiderStackProps): ReactNode {
  if (riders.length === 0) return null;
  return (
    <AvatarStack riders={riders.map((rider) => ({ ...rider, id: rider.userId }))} {...stackProps} />
  );
}
