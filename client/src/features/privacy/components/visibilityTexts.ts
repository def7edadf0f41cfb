import type { User } from '@ghatline/domain/profile/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

interface VisibilityText {
  icon: LucideIcon;
  label: string;
  description: string;
  summary: string;
}

export const VISIBILITY_TEXTS: Record<User['visibility'], VisibilityText> = {
  public: {
    icon: Globe,
    label: 'Everyone',
    description: 'Any rider on Ghatline',
    summary: 'Any rider can find you',
  },
  clubs: {
    icon: Users,
    label: 'My clubs',
    description: 'Members of the clubs you’re in',
    summary: 'Only your clubs can find you',
  },
  private: {
    icon: Lock,
    label: 'Only me',
    description: 'Your clubs and rides still list your name and photo',
    summary: 'Nobody can find you here',
  },
};
