import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../components/art/Logo';
import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { useIsOnline } from '../components/feedback/useIsOnline';
import { AppFrame } from '../components/layout/AppFrame';
import { Text } from '../components/Text';

/**
 * Shown in place of the whole app when a screen throws while rendering. It avoids `Screen`, which
 * needs the navigator that has just been unmounted.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();

  function restartApp(): void {
    // A cached response may be the cause, but while offline it is the rider's only copy.
    if (isOnline) queryClient.clear();
    void retry();
  }

  return (
    <AppFrame>
      <View role="main" className="flex-1" style={{ paddingTop, paddingBottom }}>
        <View className="min-h-16 flex-row items-center gap-3 px-4">
          <Logo size={40} />
          <Text role="heading" aria-level={1} variant="heading" maxFontSizeMultiplier={1.4}>
            Ghatline
          </Text>
        </View>
        <ScrollView contentContainerClassName="grow justify-center px-4 pb-16">
          <EmptyState
            icon={Wrench}
            tone="amber"
            title="Something went wrong"
            message="Your clubs and rides are safe."
          >
            <Button label="Try again" size="medium" onPress={restartApp} />
          </EmptyState>
        </ScrollView>
      </View>
    </AppFrame>
  );
}
