import { formatCount } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { joinFacts } from '../../../components/joinFacts';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useCurrentUser } from '../../../session/sessionStore';
import { useOwnClubs } from '../../clubs/hooks/useOwnClubs';

export function ProfileHeader(): ReactNode {
  const { id, name, photoUrl, city } = useCurrentUser();
  const ownClubs = useOwnClubs().data?.items ?? [];
  const clubCount = ownClubs.filter(({ membership }) => membership?.status === 'active').length;
  // The header does not scroll, so its text grows less than the content's.
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: useIsCompactScreen() ? 1.15 : 1.4 };
  return (
    <View className="flex-row items-center py-3 pl-4 pr-1">
      <Avatar id={id} name={name} photoUrl={photoUrl} size={56} />
      <View className="ml-3 flex-1">
        <Text role="heading" variant="heading" {...textProps}>
          {name}
        </Text>
        <Text variant="small" color="muted" {...textProps}>
          {joinFacts([city, clubCount > 0 && formatCount(clubCount, 'club')])}
        </Text>
      </View>
      <IconButton icon={Pencil} label="Edit profile" onPress={() => router.push('/edit-profile')} />
      <IconButton icon={Settings} label="Settings" onPress={() => router.push('/privacy')} />
    </View>
  );
}
