import type { Ride } from '@ghatline/domain/rides/schemas';
import type { ReactNode } from 'react';
import { CancelRideSheet } from './CancelRideSheet';
import { EndRideSheet } from './EndRideSheet';
import { HandOverRideSheet } from './HandOverRideSheet';
import { LeaveRideSheet } from './LeaveRideSheet';
import { ParticipationSheet } from './ParticipationSheet';
import { RideInviteSheet } from './RideInviteSheet';
import { RideMenuSheet } from './RideMenuSheet';
import { TakeOverRideSheet } from './TakeOverRideSheet';

const SHEETS = {
  invite: RideInviteSheet,
  participation: ParticipationSheet,
  leave: LeaveRideSheet,
  handOver: HandOverRideSheet,
  takeOver: TakeOverRideSheet,
  cancel: CancelRideSheet,
  end: EndRideSheet,
};

export type RideSheetName = keyof typeof SHEETS | 'menu';

interface RideSheetsProps {
  ride: Ride;
  openSheet: RideSheetName | null;
  onChange: (name: RideSheetName | null) => void;
}

export function RideSheets({ ride, openSheet, onChange }: RideSheetsProps): ReactNode {
  const sheetProps = { ride, onClose: () => onChange(null) };
  const OpenSheet = openSheet && openSheet !== 'menu' && SHEETS[openSheet];
  return (
    <>
      <RideMenuSheet {...sheetProps} isOpen={openSheet === 'menu'} onOpenSheet={onChange} />
      {OpenSheet && <OpenSheet {...sheetProps} />}
    </>
  );
}
