import { type ReactNode, useEffect } from 'react';
import { useServerMessage } from '../../../api/realtime';
import { usePorts } from '../../../ports/Ports';
import { useCurrentUser } from '../../../session/sessionStore';
import { CountdownOverlay } from '../countdown/CountdownOverlay';
import { useCountdownStore } from '../countdown/countdownStore';
import { useSosAudience } from '../hooks/useSosAudience';
import { useIncomingAlerts } from '../receiving/useIncomingAlerts';
import { ForegroundRetryGuard } from '../sending/ForegroundRetryGuard';
import { applyServerAlert } from '../sending/sosStore';
import { synchronizeSos } from '../sending/synchronizeSos';
import { useIsRetryForegroundOnly } from '../sending/useIsRetryForegroundOnly';

function useOwnAlertSynchronization(): void {
  const { apiClient } = usePorts();
  const user = useCurrentUser();
  useEffect(() => void synchronizeSos(apiClient), [apiClient]);
  useServerMessage('ready', () => void synchronizeSos(apiClient));
  useServerMessage('sos', ({ alert }) => {
    if (alert.userId === user.id) applyServerAlert(alert);
  });
}

/** The part of SOS that runs over every screen of a signed-in rider. */
export function SosHost(): ReactNode {
  const countdown = useCountdownStore((state) => state.countdown);
  const isRetryForegroundOnly = useIsRetryForegroundOnly();
  useSosAudience();
  useOwnAlertSynchronization();
  // Opening a screen would take the touch from a held SOS button.
  useIncomingAlerts(countdown !== null);
  return (
    <>
      {isRetryForegroundOnly && <ForegroundRetryGuard />}
      {countdown && <CountdownOverlay countdown={countdown} />}
    </>
  );
}
