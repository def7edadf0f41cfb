import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatNumber } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { showRequestError, useApiMutation } from '../../../api/useApiMutation';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { shareFile } from '../../../platform/shareFile';
import type { ClubSheetName } from './clubSheetProps';

export function useClubActions(
  club: Club,
  onOpenSheet: (name: ClubSheetName) => void,
): SheetAction[] {
  const { id: clubId, membership, pendingCount } = club;
  const muting = useApiMutation('updateOwnMembership', {
    successText: ({ muted }) => (muted ? 'Club muted' : 'Club unmuted'),
  });
  const phoneSharing = useApiMutation('updateOwnMembership', {
    successText: ({ sharePhone }) =>
      sharePhone ? 'The admins can see your number' : 'Your number is hidden',
  });
  const rosterExport = useApiMutation('exportClubMembers', {
    onSuccess: (file) => void shareFile(`${club.name} members.csv`, file).catch(showRequestError),
  });
  const openScreen = (name: string): void => router.push(`/club/${clubId}/${name}`);

  const memberActions: SheetAction[] = [
    {
      label: membership?.muted ? 'Unmute club' : 'Mute club',
      description: 'SOS alerts always reach you',
      icon: membership?.muted ? Bell : BellOff,
      onPress: () => muting.mutate({ clubId, muted: !membership?.muted }),
    },
    {
      label: membership?.sharePhone
        ? 'Hide my number from the admins'
        : 'Show my number to the admins',
      icon: membership?.sharePhone ? PhoneOff : Phone,
      onPress: () => phoneSharing.mutate({ clubId, sharePhone: !membership?.sharePhone }),
    },
    { label: 'Leave club', icon: LogOut, isDestructive: true, onPress: () => onOpenSheet('leave') },
  ];
  if (!hasClubPermission(membership, 'manageClub')) return memberActions;
  return [
    { label: 'Edit club', icon: Pencil, onPress: () => openScreen('edit') },
    {
      label: 'Join requests',
      description: pendingCount > 0 ? `${formatNumber(pendingCount)} waiting` : undefined,
      icon: UserCheck,
      onPress: () => openScreen('requests'),
    },
    { label: 'Banned riders', icon: Ban, onPress: () => openScreen('banned') },
    {
      label: 'Audit log',
      description: 'Who changed what, and when',
      icon: ScrollText,
      onPress: () => openScreen('audit-log'),
    },
    {
      label: 'Export members',
      description: 'A CSV file for Excel or Sheets',
      icon: Download,
      onPress: () => rosterExport.mutate({ clubId }),
    },
    ...memberActions,
    {
      label: 'Delete club',
      icon: Trash,
      isDestructive: true,
      onPress: () => onOpenSheet('delete'),
    },
  ];
}
