import type { RideHeader } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';

interface LiveRideButtonProps {
  ride: RideHeader;
  variant?: 'primary' | 'tonal';
}

export function LiveRideButton({ ride, variant }: LiveRideButtonProps): ReactNode {
  return (
    <Button
      label={ride.state === 'active' ? 'Live ride' : 'Directions'}
      icon={Navigation}
      variant={variant}
      onPress={() => router.push(`/ride/${ride.id}/live`)}
    />
  );
}
