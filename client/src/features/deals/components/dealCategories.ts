import type { DealCategory } from '@ghatline/domain/deals/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ColorToken } from '../../../theme/colors';

interface CategoryAppearance {
  label: string;
  filterLabel: string;
  icon: LucideIcon;
  color: ColorToken;
}

export const DEAL_CATEGORIES: Record<DealCategory, CategoryAppearance> = {
  food: { label: 'Food', filterLabel: 'Food', icon: Utensils, color: 'orange' },
  service: { label: 'Service', filterLabel: 'Service', icon: Wrench, color: 'sky' },
  brand: { label: 'Brand', filterLabel: 'Brands', icon: Tag, color: 'indigo' },
};
