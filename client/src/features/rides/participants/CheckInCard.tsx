import { listJoined } from '@ghatline/domain/rides/participants';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { RiderStack } from '../../../components/RiderStack';
import { Text } from '../../../components/Text';

interface CheckInCardProps {
  ride: Ride;
  /** Whether the list below also shows the riders who have checked in. */
  isExpanded: boolean;
  onToggle: () => void;
}

export function CheckInCard({ ride, isExpanded, onToggle }: CheckInCardProps): ReactNode {
  const checkedIn = listJoined(ride).filter(({ isCheckedIn }) => isCheckedIn);
  return (
    <Card className="gap-3">
      <Text variant="heading" isTabular maxFontSizeMultiplier={1.3} aria-live="polite">
        {checkedIn.length} of {ride.joinedCount} checked in
      </Text>
      <ProgressBar
        isSegmented
        label="Riders checked in"
        value={checkedIn.length}
        max={ride.joinedCount}
      />
      {/* The fixed height keeps the buttons below from moving under the thumb at the first check-in. */}
      <View className="-my-1.5 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <RiderStack riders={checkedIn} />
        {checkedIn.length === 0 && (
          <Text variant="small" color="muted">
            Nobody has checked in yet.
          </Text>
        )}
        {checkedIn.length > 0 && checkedIn.length < ride.joinedCount && (
          <Button
            label={isExpanded ? 'Hide' : `See all ${checkedIn.length}`}
            variant="text"
            className="!justify-end"
            onPress={onToggle}
          />
        )}
      </View>
    </Card>
  );
}
