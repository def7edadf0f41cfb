import type { LedgerRider } from '@ghatline/domain/expenses/schemas';
import type { ChoiceOption } from '../../../components/forms/choice';
import { RiderAvatar } from '../../../components/RiderAvatar';

export function createRiderOption(rider: LedgerRider): ChoiceOption<string> {
  return {
    value: rider.userId,
    label: rider.name,
    leading: <RiderAvatar rider={rider} size={32} />,
  };
}
