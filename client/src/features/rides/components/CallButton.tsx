import type { Participant } from '@ghatline/domain/rides/schemas';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { callNumber } from '../../../platform/callNumber';

export function CallButton({
  participant: { name, phone },
}: {
  participant: Participant;
}): ReactNode {
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      color="primary"
      label={`Call ${name}`}
      onPress={() => callNumber(phone)}
    />
  );
}
