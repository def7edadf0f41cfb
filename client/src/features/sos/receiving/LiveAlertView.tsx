import { formatKilometres, formatTime, getFirstName } from '@ghatline/domain/common/format';
import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { findAlertFix, formatFixAge } from '@ghatline/domain/sos/fix';
import type { SosAlert } from '@ghatline/domain/sos/schemas';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { useServerTime } from '../../../hooks/useServerTime';
import { openInMaps } from '../../../platform/openInMaps';
import { useCurrentUser } from '../../../session/sessionStore';
import { AlertHeader } from '../components/AlertHeader';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { PositionCard } from '../components/PositionCard';
import { RespondersSection } from '../components/RespondersSection';
import { useAlertConfirmation } from './useAlertConfirmation';
import { useOwnPosition } from './useOwnPosition';

function formatDistanceAway(from: Coordinate, to: Coordinate): string {
  const distanceKm = calculateDistanceKm(from, to);
  return distanceKm < 0.1 ? 'Within 100 m' : `${formatKilometres(distanceKm)} away`;
}

export function LiveAlertView({ alert }: { alert: SosAlert }): ReactNode {
  const { id: alertId, name, responders } = alert;
  const user = useCurrentUser();
  const nowMs = useServerTime();
  const ownPosition = useOwnPosition();
  const response = useApiMutation('respondToSosAlert');
  useAlertConfirmation(alertId);
  const fix = findAlertFix(alert);

  return (
    <Screen
      header={null}
      subheader={
        <AlertHeader
          riderName={name}
          title="needs help"
          subtitle={
            fix && ownPosition
              ? formatDistanceAway(ownPosition, fix)
              : `SOS at ${formatTime(alert.createdAt)}`
          }
        />
      }
      footer={
        <>
          <EmergencyCallButton>
            {fix && (
              <Button
                label="Navigate"
                icon={Navigation}
                variant="outline"
                onPress={() => void openInMaps({ ...fix, label: name })}
              />
            )}
          </EmergencyCallButton>
          {responders.some(({ userId }) => userId === user.id) ? (
            <MaxFontScaleContext value={1.25}>
              <Banner
                tone="green"
                icon={Check}
                message={`${getFirstName(name)} can see you’re on your way`}
              />
            </MaxFontScaleContext>
          ) : (
            <Button
              label="I’m on my way"
              isLoading={response.isPending}
              onPress={() => response.mutate({ alertId })}
            />
          )}
        </>
      }
    >
      {fix ? (
        <PositionCard
          isExpanded
          fix={fix}
          title={alert.placeLabel ?? ''}
          subtitle={`Location updated ${formatFixAge(fix.fixAt, nowMs)}`}
        />
      ) : (
        <Card className="grow justify-center">
          <EmptyState
            icon={MapPinOff}
            tone="amber"
            title="Location unknown"
            message="It will appear here as soon as their phone finds it."
          />
        </Card>
      )}
      <RespondersSection responders={responders} />
    </Screen>
  );
}
