import type { RiderProfile } from '@ghatline/domain/profile/riders';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ClubCover } from '../../../components/art/ClubCover';
import { Avatar } from '../../../components/Avatar';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { IconText } from '../../../components/IconText';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../session/sessionStore';

const COVER_CLASS = 'aspect-[3/1] overflow-hidden rounded-2xl';
const AVATAR_FRAME_CLASS = '-mt-12 ml-3 self-start rounded-full bg-background p-1';

export function RiderHero({ rider }: { rider: RiderProfile }): ReactNode {
  const { id, name, photoUrl, city, sharedClubNames } = rider;
  const isCurrentUser = id === useCurrentUser().id;
  return (
    <View className="gap-1">
      <View className={COVER_CLASS}>
        <ClubCover clubId={id} />
      </View>
      <View className={AVATAR_FRAME_CLASS}>
        <Avatar id={id} name={name} photoUrl={photoUrl} size={72} />
      </View>
      <Text role="heading" variant="title">
        {name}
      </Text>
      <IconText icon={MapPin}>{city}</IconText>
      {!isCurrentUser && sharedClubNames.length > 0 && (
        <IconText icon={Users}>With you in {sharedClubNames.join(', ')}</IconText>
      )}
    </View>
  );
}

export function RiderHeroSkeleton(): ReactNode {
  return (
    <View className="gap-1">
      <Skeleton className={COVER_CLASS} />
      <View className={AVATAR_FRAME_CLASS}>
        <Skeleton className="h-[72px] w-[72px] rounded-full" />
      </View>
      <Skeleton className="my-1 h-6 w-1/2" />
      <Skeleton className="my-1 h-3 w-1/4" />
      <Skeleton className="my-1 h-3 w-3/5" />
    </View>
  );
}
