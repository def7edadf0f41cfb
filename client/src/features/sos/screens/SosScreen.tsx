import type { ReactNode } from 'react';
import { ActiveAlertView } from '../sending/ActiveAlertView';
import { HoldToSendView } from '../sending/HoldToSendView';
import { useSosStore } from '../sending/sosStore';

export function SosScreen(): ReactNode {
  const ownAlert = useSosStore((state) => state.ownAlert);
  return ownAlert ? <ActiveAlertView {...ownAlert} /> : <HoldToSendView />;
}
