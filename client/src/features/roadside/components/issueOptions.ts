import { type RoadsideIssue, roadsideIssueSchema } from '@ghatline/domain/roadside/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import LoaderPinwheel from 'lucide-react-native/icons/loader-pinwheel';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

export const ISSUES: Record<RoadsideIssue, { label: string; icon: LucideIcon }> = {
  puncture: { label: 'Puncture', icon: LoaderPinwheel },
  breakdown: { label: 'Breakdown', icon: Wrench },
  fuel: { label: 'Out of fuel', icon: Fuel },
  accident: { label: 'Accident', icon: TriangleAlert },
};

export const ISSUE_OPTIONS = roadsideIssueSchema.options.map((value) => ({
  value,
  ...ISSUES[value],
}));
