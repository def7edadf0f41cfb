import { getRideFileName } from '@ghatline/domain/rides/format';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import { useApiAction } from '../../../api/useApiMutation';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { openFile, shareFile } from '../../../platform/shareFile';

const EXPORTS = {
  ics: { endpointName: 'exportRideCalendar', deliverFile: openFile },
  gpx: { endpointName: 'exportRideGpx', deliverFile: shareFile },
} as const;

type Extension = keyof typeof EXPORTS;

export function useRideExports(ride: RideHeader): Record<Extension, SheetAction> {
  const { mutate: exportFile } = useApiAction(async (extension: Extension, apiClient) => {
    const { endpointName, deliverFile } = EXPORTS[extension];
    const file = await apiClient[endpointName]({ rideId: ride.id });
    await deliverFile(getRideFileName(ride, extension), file);
  });
  return {
    ics: { label: 'Add to calendar', icon: CalendarPlus, onPress: () => exportFile('ics') },
    gpx: { label: 'Export route as GPX', icon: Download, onPress: () => exportFile('gpx') },
  };
}
