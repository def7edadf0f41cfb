import { describeAlertEnd } from '@ghatline/domain/sos/format';
import { isAlertLive } from '@ghatline/domain/sos/policy';
import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RowSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { useServerTime } from '../../../hooks/useServerTime';
import { useCurrentUser } from '../../../session/sessionStore';
import { useMarkPathRead } from '../../notifications/hooks/useMarkPathRead';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { LiveAlertView } from '../receiving/LiveAlertView';
import { markAlertShown } from '../receiving/useIncomingAlerts';
import { useIsInForeground } from '../receiving/useIsInForeground';

/** The socket brings each change at once. Polling covers a signal too weak to hold one. */
const POLL_INTERVAL_MS = 20_000;

const SKELETON = (
  <SkeletonGroup className="grow gap-3">
    <RowSkeleton />
    <Card padding="none" className="grow">
      <Skeleton className="min-h-32 grow rounded-none" />
      <View className="gap-2 p-4">
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </Card>
  </SkeletonGroup>
);

export function IncomingAlertScreen(): ReactNode {
  const { id: alertId } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const goBack = useGoBack();
  const nowMs = useServerTime();
  const alertQuery = useApiQuery(
    'getSosAlert',
    { alertId },
    { refetchInterval: ({ state }) => state.data?.state === 'active' && POLL_INTERVAL_MS },
  );
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isInForeground) markAlertShown(alertId);
  }, [alertId, isInForeground]);

  const alert = alertQuery.data;
  const isFocused = useIsFocused();
  useMarkPathRead(`/sos/${alertId}`, alert !== undefined && isFocused && isInForeground);

  if (alert && isAlertLive(alert, nowMs)) {
    return alert.userId === user.id ? <Redirect href="/sos" /> : <LiveAlertView alert={alert} />;
  }
  return (
    <Screen
      title="SOS"
      navigation="close"
      footer={
        alert ? <Button label="Done" variant="outline" onPress={goBack} /> : <EmergencyCallButton />
      }
    >
      <QueryView query={alertQuery} skeleton={SKELETON}>
        {(endedAlert) => (
          <View className="grow justify-center px-4 pb-16">
            {endedAlert.state === 'active' || endedAlert.isSenderDeleted ? (
              <EmptyState icon={Clock} tone="neutral" {...describeAlertEnd(endedAlert)} />
            ) : (
              <EmptyState icon={ShieldCheck} {...describeAlertEnd(endedAlert)} />
            )}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
