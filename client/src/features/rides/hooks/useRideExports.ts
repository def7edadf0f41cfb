import { getRideFileName } from '@ghatline/domain/rides/format';
import type { Ride } from '@ghatline/domain/rides/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import { useApiAction } from '../../../api/useApiMutation';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { shareFile } from '../../../platform/shareFile';
import { addRideToCalendar } from '../calendar/addRideToCalendar';

export function useRideExports(ride: Ride): Record<'calendar' | 'gpx', SheetAction> {
  const calendarExport = useApiAction((_input: void, apiClient) =>
    addRideToCalendar(ride, apiClient),
  );
  const gpxExport = useApiAction(async (_input: void, apiClient) => {
    const file = await apiClient.exportRideGpx({ rideId: ride.id });
    await shareFile(getRideFileName(ride, 'gpx'), file);
  });
  return {
    calendar: { label: 'Add to calendar', icon: CalendarPlus, onPress: calendarExport.mutate },
    gpx: { label: 'Export route as GPX', icon: Download, onPress: gpxExport.mutate },
  };
}
