import type { RideHeader } from '@ghatline/domain/rides/schemas';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { IconText } from '../../../components/IconText';
import { Text } from '../../../components/Text';
import { getViewerLabel } from '../core/rideLabels';

/** The rider's own status on the ride, or else whose ride it is. */
export function ViewerStatus({ ride }: { ride: RideHeader }): ReactNode {
  const status = getViewerLabel(ride);
  if (!status) {
    return (
      <Text
        variant="small"
        color="muted"
        numberOfLines={1}
        className="shrink grow basis-24 text-right"
      >
        {ride.clubName ?? 'Open to all riders'}
      </Text>
    );
  }
  const isJoined = status.tone === 'green';
  const joinedIcon = ride.viewer.role === 'rider' ? Check : Flag;
  return (
    <IconText
      icon={isJoined ? joinedIcon : Hourglass}
      color={isJoined ? 'primary' : 'warning'}
      variant="smallLabel"
      className="shrink"
    >
      {status.label}
    </IconText>
  );
}
