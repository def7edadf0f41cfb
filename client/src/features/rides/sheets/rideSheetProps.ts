import type { Ride } from '@ghatline/domain/rides/schemas';

/** A ride's sheet is open while it is mounted, so each opening starts from the current ride. */
export interface RideSheetProps {
  ride: Ride;
  onClose: () => void;
}
