import type { AchievementCode } from '@ghatline/domain/profile/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Milestone from 'lucide-react-native/icons/milestone';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Mountain from 'lucide-react-native/icons/mountain';
import Users from 'lucide-react-native/icons/users';

export const ACHIEVEMENT_ICONS: Record<AchievementCode, LucideIcon> = {
  first_ride: Flag,
  km_100: Milestone,
  km_1000: Mountain,
  rides_10: Motorbike,
  club_founder: Users,
};
