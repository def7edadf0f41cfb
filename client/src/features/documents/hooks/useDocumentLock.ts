import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '../../../components/feedback/toastStore';
import { usePorts } from '../../../ports/Ports';

type LockStatus = 'locked' | 'authenticated' | 'noLock' | 'unsupported';

/**
 * Asks for device authentication whenever the viewer gains focus. It closes the viewer if the rider
 * does not pass, or later leaves the app.
 */
export function useDocumentLock(promptText: string): LockStatus {
  const { deviceAuthenticator } = usePorts();
  const [status, setStatus] = useState<LockStatus>('locked');

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      void deviceAuthenticator
        .authenticateUser(promptText)
        .catch(() => 'failed' as const)
        .then((result) => {
          if (!isFocused) return;
          if (result === 'failed')
            showErrorToast('Your phone couldn’t confirm it’s you. Try again.');
          if (result === 'failed' || result === 'cancelled') router.dismissTo('/documents');
          else setStatus(result);
        });
      return () => {
        isFocused = false;
        setStatus('locked');
      };
    }, [deviceAuthenticator, promptText]),
  );

  // Not before authentication: Android's PIN screen itself sends the app to the background.
  useEffect(() => {
    if (status !== 'authenticated') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') return;
      setStatus('locked');
      router.dismissTo('/documents');
    });
    return () => subscription.remove();
  }, [status]);

  return status;
}
