import { type RoadsideIssue, roadsideIssueSchema } from '@ghatline/domain/roadside/schemas';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Fuel from 'lucide-react-native/icons/fuel';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

export const ISSUES: Record<RoadsideIssue, { label: string; icon: LucideIcon }> = {
  puncture: { label: 'Puncture', icon: CircleDot },
  breakdown: { label: 'Breakdown', icon: Wrench },
  fuel: { label: 'Out of fuel', icon: Fuel },
  accident: { label: 'Accident', icon: TriangleAlert },
};

export const ISSUE_OPTIONS = roadsideIssueSchema.options.map((value) => ({
  value,
  ...ISSUES[value],
}));
