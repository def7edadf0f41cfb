import { formatTime } from '@ghatline/domain/common/format';
import { findAlertFix, formatFixAge } from '@ghatline/domain/sos/fix';
import type { SosAlert } from '@ghatline/domain/sos/schemas';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useEffect } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { useIsOnline } from '../../../components/feedback/useIsOnline';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/ListRow';
import { useServerTime } from '../../../hooks/useServerTime';
import { usePorts } from '../../../ports/Ports';
import { AlertHeader } from '../components/AlertHeader';
import { PositionCard } from '../components/PositionCard';
import { RespondersSection } from '../components/RespondersSection';
import { hasNoRecipients } from '../core/recipientRows';
import { ActiveAlertActions } from './ActiveAlertActions';
import { ComposerSection } from './ComposerSection';
import { LocationAccessBanner } from './LocationAccessBanner';
import { RecipientsSection } from './RecipientsSection';
import { composeSosMessage } from './sosControls';
import { applyServerAlert, type OwnAlert } from './sosStore';
import { useIsRetryForegroundOnly } from './useIsRetryForegroundOnly';

/** Polled, so that the confirmations of a large club cost one request and not one event each. */
const STATUS_POLL_INTERVAL_MS = 2000;

const NO_RECIPIENTS_HEADER = { title: 'No one alerted', subtitle: 'Call or text for help' };

function DeliveredAlert({ alert }: { alert: SosAlert }): ReactNode {
  const fix = findAlertFix(alert);
  return (
    <>
      {fix ? (
        <PositionCard
          fix={fix}
          title={alert.placeLabel ?? ''}
          subtitle="Shared until you say you’re safe"
        />
      ) : (
        <Card padding="rows">
          <ListRow
            icon={MapPinOff}
            title="Location unknown"
            subtitle="We’ll share it as soon as your phone knows where you are."
          />
        </Card>
      )}
      <RespondersSection responders={alert.responders} />
      <RecipientsSection alert={alert} />
    </>
  );
}

export function ActiveAlertView({ id: alertId, raisedAt, isDelivered, fix }: OwnAlert): ReactNode {
  const ports = usePorts();
  const isOnline = useIsOnline();
  const nowMs = useServerTime();
  const undeliveredHeader = {
    title: 'Not sent yet',
    subtitle: useIsRetryForegroundOnly()
      ? 'Keep Ghatline open so we can keep trying'
      : 'We’ll keep trying',
  };
  const alertQuery = useApiQuery(
    'getSosAlert',
    { alertId },
    { enabled: isDelivered, staleTime: 0, refetchInterval: STATUS_POLL_INTERVAL_MS },
  );
  useEffect(() => {
    if (alertQuery.data) applyServerAlert(alertQuery.data);
  }, [alertQuery.data]);

  const isWithoutRecipients = alertQuery.data !== undefined && hasNoRecipients(alertQuery.data);
  const isSent = isDelivered && !isWithoutRecipients;

  return (
    <Screen
      header={null}
      subheader={
        isSent ? (
          <AlertHeader
            title="SOS sent"
            subtitle={`${formatTime(raisedAt)} · ${formatFixAge(raisedAt, nowMs)}`}
          />
        ) : (
          <AlertHeader {...(isDelivered ? NO_RECIPIENTS_HEADER : undeliveredHeader)} />
        )
      }
      footer={<ActiveAlertActions raisedAt={raisedAt} />}
    >
      {isWithoutRecipients && (
        <Banner tone="red" message="You have no contacts, and no other riders in a ride or club." />
      )}
      {isSent && !isOnline && (
        <Banner
          message="Your location has stopped updating"
          action={{ label: 'Send an SMS', onPress: () => composeSosMessage(ports) }}
        />
      )}
      <LocationAccessBanner />
      {isSent && (
        <QueryView query={alertQuery} skeleton={<CardSkeleton />}>
          {(alert) => <DeliveredAlert alert={alert} />}
        </QueryView>
      )}
      {(!isSent || !isOnline) && <ComposerSection fix={fix} />}
    </Screen>
  );
}
