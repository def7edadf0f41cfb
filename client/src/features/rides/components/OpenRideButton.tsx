import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';

/** The next action on a ride's screen that the rider may not use. */
export function OpenRideButton({ rideId }: { rideId: string }): ReactNode {
  return (
    <Button
      label="Open the ride"
      variant="outline"
      size="medium"
      onPress={() => router.dismissTo(`/ride/${rideId}`)}
    />
  );
}
