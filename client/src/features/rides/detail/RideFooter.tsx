import { errorDefinitions } from '@ghatline/domain/contract/errors';
import { findJoinRefusal, getJoinStatus } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, type ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { usePorts } from '../../../ports/Ports';
import { trackAfterCheckIn } from '../../tracking/tracker/trackerControls';
import { LiveRideButton } from '../components/LiveRideButton';
import { StartRideButton } from '../components/StartRideButton';
import { listMainActions, type MainAction } from '../core/mainActions';
import { getLeaveTexts, JOIN_TEXTS } from '../core/signUpTexts';
import type { RideSheetName } from '../sheets/RideSheets';

interface RideFooterProps {
  ride: Ride;
  onOpenSheet: (name: RideSheetName) => void;
}

export function RideFooter({ ride, onOpenSheet }: RideFooterProps): ReactNode {
  const rideId = ride.id;
  const ports = usePorts();
  const actions = listMainActions(ride, useServerTime());
  const checkIn = useApiMutation('setCheckIn', {
    onSuccess: (updatedRide) => void trackAfterCheckIn(ports, updatedRide),
  });
  const join = useApiMutation('joinRide', {
    successText: ({ status }) => (status === 'left' ? undefined : JOIN_TEXTS[status].result),
  });

  function renderAction(action: MainAction): ReactNode {
    const variant = action === actions.at(-1) ? 'primary' : 'tonal';
    const refusal = findJoinRefusal(ride);
    switch (action) {
      case 'join':
        return refusal ? (
          <Text variant="small" color="muted" className="text-center">
            {errorDefinitions[refusal].displayText}
          </Text>
        ) : (
          <Button
            label={JOIN_TEXTS[getJoinStatus(ride)].action}
            variant={variant}
            isLoading={join.isPending}
            onPress={() => join.mutate({ rideId })}
          />
        );
      case 'checkIn':
        return (
          <Button
            label="I’m here"
            icon={MapPinCheck}
            variant={variant}
            isLoading={checkIn.isPending}
            onPress={() => checkIn.mutate({ rideId, userId: ride.viewer.userId })}
          />
        );
      case 'start':
        return <StartRideButton ride={ride} />;
      case 'live':
        return <LiveRideButton ride={ride} variant={variant} />;
      case 'end':
        return <Button label="End ride" variant="outline" onPress={() => onOpenSheet('end')} />;
      case 'leave':
        return (
          <Button
            label={getLeaveTexts(ride).action}
            variant="outline"
            onPress={() => onOpenSheet('leave')}
          />
        );
      case 'addExpense':
        return (
          <Button label="Add expense" onPress={() => router.push(`/ride/${rideId}/expense`)} />
        );
      case 'settleUp':
        return (
          <Button
            label="Settle up"
            onPress={() => router.push(`/ride/${rideId}/expenses?tab=settle`)}
          />
        );
      case 'rideAgain':
        return (
          <Button
            label="Ride again"
            icon={RotateCw}
            variant={variant}
            onPress={() => router.push(`/ride/new?copyFrom=${rideId}`)}
          />
        );
    }
  }

  return (
    <MaxFontScaleContext value={actions.length > 1 ? 1.3 : Infinity}>
      <ButtonRow>
        {actions.map((action) => (
          <Fragment key={action}>{renderAction(action)}</Fragment>
        ))}
      </ButtonRow>
    </MaxFontScaleContext>
  );
}
