import type { LedgerRider } from '@ghatline/domain/expenses/schemas';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import type { ChoiceOption } from '../../../components/forms/choice';

export function LedgerAvatar({ rider, size }: { rider: LedgerRider; size?: number }): ReactNode {
  return <Avatar id={rider.userId} name={rider.name} photoUrl={rider.photoUrl} size={size} />;
}

export function createRiderOption(rider: LedgerRider): ChoiceOption<string> {
  return {
    value: rider.userId,
    label: rider.name,
    leading: <LedgerAvatar rider={rider} size={32} />,
  };
}
