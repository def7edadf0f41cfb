import type { NotificationKind } from '@ghatline/domain/notifications/schemas';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Tone } from '../../../theme/colors';

interface NotificationIcon {
  icon: LucideIcon;
  tone: Tone;
}

const NOTIFICATION_ICONS: Record<NotificationKind, NotificationIcon> = {
  club_join_requested: { icon: UserPlus, tone: 'amber' },
  club_join_approved: { icon: CircleCheck, tone: 'green' },
  club_join_declined: { icon: CircleX, tone: 'neutral' },
  club_role_changed: { icon: Shield, tone: 'blue' },
  club_member_removed: { icon: UserMinus, tone: 'neutral' },
  club_announcement: { icon: Megaphone, tone: 'blue' },
  club_milestone: { icon: Trophy, tone: 'green' },
  club_deleted: { icon: CircleX, tone: 'neutral' },
  ride_created: { icon: Route, tone: 'blue' },
  ride_changed: { icon: CalendarClock, tone: 'blue' },
  ride_cancelled: { icon: CalendarX, tone: 'neutral' },
  ride_reminder: { icon: AlarmClock, tone: 'amber' },
  ride_started: { icon: Navigation, tone: 'green' },
  ride_completed: { icon: Flag, tone: 'green' },
  ride_join_requested: { icon: UserPlus, tone: 'amber' },
  ride_join_approved: { icon: CircleCheck, tone: 'green' },
  ride_join_declined: { icon: CircleX, tone: 'neutral' },
  ride_promoted: { icon: CircleCheck, tone: 'green' },
  ride_role_changed: { icon: Shield, tone: 'blue' },
  ride_participant_removed: { icon: UserMinus, tone: 'neutral' },
  achievement_earned: { icon: Award, tone: 'green' },
  sos_alert: { icon: Siren, tone: 'red' },
  sos_ended: { icon: ShieldCheck, tone: 'green' },
  sos_closed: { icon: TriangleAlert, tone: 'amber' },
  settlement_changed: { icon: IndianRupee, tone: 'blue' },
};

/** A server that is newer than the app can send a `kind` that is not listed. */
export function getNotificationIcon(kind: NotificationKind): NotificationIcon {
  return kind in NOTIFICATION_ICONS ? NOTIFICATION_ICONS[kind] : { icon: Bell, tone: 'neutral' };
}
