import type { PushMessage } from '@ghatline/domain/notifications/schemas';
import { EMERGENCY_NUMBER } from '@ghatline/domain/sos/policy';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { usePorts } from '../../../ports/Ports';

const REMINDER: PushMessage = {
  title: 'Your SOS may not have been sent',
  body: `Open Ghatline so that it can keep trying. Text your contacts, or call ${EMERGENCY_NUMBER}.`,
  // A high priority would sound an alarm while the rider sends the SMS or calls for help.
  priority: 'normal',
  path: '/sos',
};

/** Keeps the screen from locking, which would stop the retries, and warns a rider who leaves the app. */
export function ForegroundRetryGuard(): null {
  const { notifier } = usePorts();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    // A page shows a notification only once it is visible again.
    if (Platform.OS === 'web') return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void notifier.showNotification(REMINDER);
    });
    return () => subscription.remove();
  }, [notifier]);
  return null;
}
