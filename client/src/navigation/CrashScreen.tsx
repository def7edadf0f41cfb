import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { useIsOnline } from '../components/feedback/useIsOnline';
import { AppFrame } from '../components/layout/AppFrame';

/** Shown in place of the whole app when a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function restartApp(): void {
    // A cached response may be the cause, but while offline it is the rider's only copy.
    if (isOnline) queryClient.clear();
    void retry();
  }

  return (
    <AppFrame>
      <View className="flex-1 justify-center p-4">
        <EmptyState
          icon={Wrench}
          tone="amber"
          title="Something went wrong"
          message="Your clubs and rides are safe."
        >
          <Button label="Try again" size="medium" onPress={restartApp} />
        </EmptyState>
      </View>
    </AppFrame>
  );
}
