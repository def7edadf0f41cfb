import { formatMonth } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../session/sessionStore';

export function ProfileHeader(): ReactNode {
  const { id, name, city, photoUrl, createdAt } = useCurrentUser();
  return (
    <View className="flex-row items-center gap-3 py-3 pl-4 pr-2">
      <Avatar id={id} name={name} photoUrl={photoUrl} size={56} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {city} · Since {formatMonth(createdAt)}
        </Text>
      </View>
      <IconButton icon={Pencil} label="Edit profile" onPress={() => router.push('/edit-profile')} />
    </View>
  );
}
