import { listJoined } from '@ghatline/domain/rides/participants';
import type { Participant, Ride } from '@ghatline/domain/rides/schemas';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { Text } from '../../../components/Text';
import { callNumber } from '../../../platform/callNumber';
import { ROLE_NAMES } from '../core/rideLabels';

function RoleCard({ holder, isViewer }: { holder: Participant; isViewer: boolean }): ReactNode {
  const { name, role, phone } = holder;
  const canCall = phone !== null && !isViewer;
  return (
    <Card
      padding="compact"
      className="min-w-40 flex-1 flex-row items-center gap-2.5"
      accessibilityLabel={`Call ${name}, ${ROLE_NAMES[role]}`}
      onPress={canCall ? () => callNumber(phone) : undefined}
    >
      <RiderAvatar rider={holder} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption" color="muted">
            {ROLE_NAMES[role]}
          </Text>
          {canCall && <Icon icon={Phone} size={12} color="primary" />}
        </View>
        <Text variant="smallLabel" numberOfLines={2}>
          {name}
        </Text>
      </View>
    </Card>
  );
}

export function RideLeadsCard({ ride }: { ride: Ride }): ReactNode {
  const holders = listJoined(ride).filter(({ role }) => role !== 'rider');
  if (holders.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {holders.map((holder) => (
        <RoleCard
          key={holder.role}
          holder={holder}
          isViewer={holder.userId === ride.viewer.userId}
        />
      ))}
    </View>
  );
}
