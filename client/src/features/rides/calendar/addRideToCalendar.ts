import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { buildCalendarEntry } from '@ghatline/domain/rides/calendarEntry';
import type { Ride } from '@ghatline/domain/rides/schemas';
// Only the legacy API opens the dialog without access to the rider's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showErrorToast } from '../../../components/feedback/toastStore';

/** From this version, the dialog runs outside the app's process and needs no permission. */
const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Opens the system's dialog for a new event, filled in. A browser downloads an ICS file instead. */
export async function addRideToCalendar(ride: Ride, _apiClient: ApiClient): Promise<void> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    return showErrorToast('Allow Ghatline to use your calendar in Settings, then try again.');
  }
  const { start, end, description } = buildCalendarEntry(ride);
  await createEventInCalendarAsync({
    title: ride.title,
    startDate: start,
    endDate: end,
    location: ride.meetingPoint,
    notes: description,
    url: createURL(`ride/${ride.id}`),
  });
}
