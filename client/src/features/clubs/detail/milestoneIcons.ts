import type { Milestone } from '@ghatline/domain/clubs/milestones';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Motorbike from 'lucide-react-native/icons/motorbike';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Users from 'lucide-react-native/icons/users';

const KIND_ICONS = { members: Users, rides: Motorbike, km: MountainSnow };

export function getMilestoneIcon({ kind, threshold }: Milestone): LucideIcon {
  return threshold === 1 ? Flag : KIND_ICONS[kind];
}
