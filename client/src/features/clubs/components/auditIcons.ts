import type { AuditAction } from '@ghatline/domain/clubs/auditLog';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Tone } from '../../../theme/colors';

export const AUDIT_ICONS: Record<AuditAction, { icon: LucideIcon; tone: Tone }> = {
  club_created: { icon: Flag, tone: 'green' },
  club_edited: { icon: Pencil, tone: 'neutral' },
  invite_rotated: { icon: RefreshCw, tone: 'amber' },
  roster_exported: { icon: Download, tone: 'amber' },
  request_approved: { icon: CircleCheck, tone: 'green' },
  request_declined: { icon: CircleX, tone: 'neutral' },
  role_changed: { icon: Shield, tone: 'blue' },
  member_joined: { icon: UserPlus, tone: 'green' },
  member_left: { icon: LogOut, tone: 'neutral' },
  member_removed: { icon: UserMinus, tone: 'neutral' },
  member_banned: { icon: Ban, tone: 'red' },
  member_unbanned: { icon: ShieldCheck, tone: 'green' },
  announcement_posted: { icon: Megaphone, tone: 'blue' },
  announcement_pinned: { icon: Pin, tone: 'blue' },
  announcement_unpinned: { icon: PinOff, tone: 'neutral' },
  announcement_deleted: { icon: Trash, tone: 'neutral' },
};
