import { formatKilometres } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { showToast } from '../../../components/feedback/toastStore';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RideSheetProps } from '../../rides/sheets/rideSheetProps';
import { useTrackerStore } from '../../tracking/tracker/trackerStore';
import { useRideTracker } from '../../tracking/tracker/useRideTracker';

export function FinishRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const { finishTracking } = useRideTracker(ride);

  function finishRide(): void {
    const { trackedRide } = useTrackerStore.getState();
    const distanceKm = trackedRide?.rideId === ride.id ? trackedRide.odometer.distanceKm : 0;
    finishTracking();
    onClose();
    showToast(distanceKm > 0 ? `You rode ${formatKilometres(distanceKm)}` : 'You’ve finished');
    router.dismissTo(`/ride/${ride.id}`);
  }

  return (
    <ConfirmSheet
      isOpen
      title="Finish your ride?"
      message="Tracking and sharing stop for you. The ride still counts in your stats, and goes on for the others."
      confirmLabel="Finish my ride"
      cancelLabel="Keep riding"
      isDestructive={false}
      onConfirm={finishRide}
      onClose={onClose}
    />
  );
}
