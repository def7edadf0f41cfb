import {
  canManageRide,
  canTakeOverRide,
  isRideCreator,
  isRideOpen,
  isSignedUp,
} from '@ghatline/domain/rides/policy';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { getLeaveTexts } from '../core/signUpTexts';
import { useRideExports } from '../hooks/useRideExports';
import type { RideSheetProps } from './rideSheetProps';

interface RideMenuSheetProps extends RideSheetProps {
  isOpen: boolean;
  onOpenSheet: (name: 'handOver' | 'takeOver' | 'leave' | 'cancel') => void;
}

export function RideMenuSheet({ ride, onOpenSheet, ...sheetProps }: RideMenuSheetProps): ReactNode {
  const exportActions = useRideExports(ride);
  const isCreator = isRideCreator(ride);
  const rideAgain = {
    label: 'Ride again',
    description: 'Copy this ride to a new date',
    icon: RotateCw,
    onPress: () => router.push(`/ride/new?copyFrom=${ride.id}`),
  };
  const openRideActions = [
    canManageRide(ride) && {
      label: 'Edit ride',
      icon: Pencil,
      onPress: () => router.push(`/ride/${ride.id}/edit`),
    },
    exportActions.calendar,
    exportActions.gpx,
    rideAgain,
    isCreator && {
      label: 'Hand over',
      description: 'Put another rider in charge, and stay or leave',
      icon: ArrowRightLeft,
      onPress: () => onOpenSheet('handOver'),
    },
    !isCreator &&
      canTakeOverRide(ride) && {
        label: 'Take over',
        description: 'Take charge as a club admin',
        icon: ShieldCheck,
        onPress: () => onOpenSheet('takeOver'),
      },
    !isCreator &&
      isSignedUp(ride) && {
        label: getLeaveTexts(ride).action,
        icon: LogOut,
        isDestructive: true,
        onPress: () => onOpenSheet('leave'),
      },
    isCreator &&
      ride.state === 'planned' && {
        label: 'Cancel ride',
        icon: CalendarX,
        isDestructive: true,
        onPress: () => onOpenSheet('cancel'),
      },
  ].filter((action) => action !== false);

  return (
    <ActionSheet
      {...sheetProps}
      title={ride.title}
      actions={isRideOpen(ride) ? openRideActions : [exportActions.gpx, rideAgain]}
    />
  );
}
