import { formatCount } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useCurrentUser } from '../../../session/sessionStore';
import { useOwnClubs } from '../../clubs/hooks/useOwnClubs';
import { RiderIdentity } from './RiderIdentity';

export function ProfileHeader(): ReactNode {
  const user = useCurrentUser();
  const ownClubs = useOwnClubs().data?.items ?? [];
  const clubCount = ownClubs.filter(({ membership }) => membership?.status === 'active').length;
  return (
    <View className="py-3 pl-4 pr-1">
      <RiderIdentity
        rider={user}
        subtitle={clubCount > 0 ? `${user.city} · ${formatCount(clubCount, 'club')}` : user.city}
        actions={
          <>
            <IconButton
              icon={Pencil}
              label="Edit profile"
              onPress={() => router.push('/edit-profile')}
            />
            <IconButton icon={Settings} label="Settings" onPress={() => router.push('/privacy')} />
          </>
        }
      />
    </View>
  );
}
