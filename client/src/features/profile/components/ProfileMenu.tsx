import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SignOutRow } from '../../auth/components/SignOutRow';

const MENU_LINKS = [
  { icon: History, title: 'Ride history', path: '/ride-history' },
  { icon: IdCard, title: 'Documents', path: '/documents' },
  { icon: HeartPulse, title: 'Emergency contacts', path: '/emergency-contacts' },
  { icon: ShieldCheck, title: 'Privacy', path: '/privacy' },
];

export function ProfileMenu(): ReactNode {
  return (
    <ListCard>
      {MENU_LINKS.map(({ path, ...content }) => (
        <ListRow key={path} {...content} onPress={() => router.push(path)} />
      ))}
      <SignOutRow />
    </ListCard>
  );
}
