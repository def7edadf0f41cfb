import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { checkConnectivity } from '../api/connectivity';
import { useConnectionStatus } from '../api/realtime';
import { usePorts } from '../ports/Ports';
import { endSession } from './sessionStore';

/** Keeps the session's socket open, skipping the retry delay when the network or the app returns. */
export function useRealtimeConnection(token: string): void {
  const { realtimeChannel } = usePorts();
  const status = useConnectionStatus();

  useEffect(() => {
    realtimeChannel.open(token);
    // A socket does not notice a lost network by itself, so it is replaced on either change.
    const unsubscribeFromNetwork = onlineManager.subscribe(() => realtimeChannel.open(token));
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused && realtimeChannel.getStatus() === 'reconnecting') realtimeChannel.open(token);
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      realtimeChannel.close();
    };
  }, [realtimeChannel, token]);

  useEffect(() => {
    if (status === 'rejected') endSession();
    if (status === 'reconnecting') checkConnectivity();
  }, [status]);
}
