import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { getRideFileName } from '@ghatline/domain/rides/format';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { shareFile } from '../../../platform/shareFile';

export async function addRideToCalendar(ride: Ride, apiClient: ApiClient): Promise<void> {
  const file = await apiClient.exportRideCalendar({ rideId: ride.id });
  await shareFile(getRideFileName(ride, 'ics'), file);
}
