import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { checkConnectivity } from '../../api/connectivity';
import { describeError } from '../../api/describeError';
import { isAccessError } from '../../api/errorPredicates';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';
import { useIsOnline } from './useIsOnline';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

function getContent(error: unknown, isOnline: boolean): ComponentProps<typeof EmptyState> {
  if (isOnline)
    return { icon: CloudAlert, title: 'Couldn’t load this', message: describeError(error) };
  return {
    icon: WifiOff,
    title: 'No connection',
    message: 'This will load when you’re back online.',
  };
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const isOnline = useIsOnline();
  if (isAccessError(error)) {
    return (
      <EmptyState tone="amber" icon={Lock} title="Not available" message={describeError(error)}>
        <Button
          label="Go to Home"
          variant="outline"
          size="medium"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState tone="amber" {...getContent(error, isOnline)}>
      <Button
        label="Retry"
        icon={RefreshCw}
        variant="outline"
        size="medium"
        onPress={() => {
          checkConnectivity();
          onRetry();
        }}
      />
    </EmptyState>
  );
}
