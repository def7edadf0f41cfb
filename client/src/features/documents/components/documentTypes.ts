import type { DocumentType } from '@ghatline/domain/documents/schemas';
import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ColorToken } from '../../../theme/colors';

export const DOCUMENT_TYPES: Record<
  DocumentType,
  { title: string; icon: LucideIcon; color: ColorToken }
> = {
  licence: { title: 'Driving licence', icon: IdCard, color: 'teal' },
  rc: { title: 'Registration', icon: Motorbike, color: 'indigo' },
  insurance: { title: 'Insurance', icon: Umbrella, color: 'sky' },
};
