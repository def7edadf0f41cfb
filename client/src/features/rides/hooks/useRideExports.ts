import { getRideFileName } from '@ghatline/domain/rides/format';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import { useApiAction } from '../../../api/useApiMutation';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { shareFile } from '../../../platform/shareFile';

const ENDPOINT_NAMES = { ics: 'exportRideCalendar', gpx: 'exportRideGpx' } as const;

type Extension = keyof typeof ENDPOINT_NAMES;

export function useRideExports(ride: RideHeader): Record<Extension, SheetAction> {
  const { mutate: exportFile } = useApiAction(async (extension: Extension, apiClient) => {
    const file = await apiClient[ENDPOINT_NAMES[extension]]({ rideId: ride.id });
    await shareFile(getRideFileName(ride, extension), file);
  });
  return {
    ics: { label: 'Add to calendar', icon: CalendarPlus, onPress: () => exportFile('ics') },
    gpx: { label: 'Export route as GPX', icon: Download, onPress: () => exportFile('gpx') },
  };
}
