import { isProfileComplete } from '@ghatline/domain/profile/schemas';
import { useEffect } from 'react';
import { useServerMessage } from '../../../api/realtime';
import { openPath } from '../../../navigation/openPath';
import { usePorts } from '../../../ports/Ports';
import { useSessionStore } from '../../../session/sessionStore';
import { raisePush } from './raisePush';

/** Raises the pushes that arrive by the socket, and opens the path of a tapped notification. */
export function usePushNotifications(): void {
  const { notifier } = usePorts();
  const hasProfile = useSessionStore(({ user }) => user !== null && isProfileComplete(user));

  useServerMessage('push', (push) => void raisePush(notifier, push));

  useEffect(() => {
    if (!hasProfile) return undefined;
    void notifier.requestPermission();
    return notifier.subscribeToTaps(openPath);
  }, [hasProfile, notifier]);
}
