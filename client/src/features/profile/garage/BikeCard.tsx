import type { Bike } from '@ghatline/domain/profile/bikes';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { BikePicture } from './BikePicture';

export function BikeCard({ bike, onPress }: { bike: Bike; onPress: () => void }): ReactNode {
  const { id, make, model, year, regNumber, photoUrl } = bike;
  return (
    <Card padding="none" onPress={onPress}>
      <View className={photoUrl ? 'aspect-[16/9]' : 'aspect-[11/4]'}>
        <BikePicture bikeId={id} photoUrl={photoUrl} />
        {regNumber !== null && (
          <View className="absolute bottom-3 right-3 rounded-md border-2 border-ink bg-white px-2 py-0.5">
            <Text variant="small" weight="bold" color="ink" maxFontSizeMultiplier={1.4}>
              {regNumber}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <Text variant="subheading">{model}</Text>
          <Text variant="small" color="muted">
            {make} · {year}
          </Text>
        </View>
        <Icon icon={Pencil} color="muted" />
      </View>
    </Card>
  );
}

export function BikeCardSkeleton(): ReactNode {
  return (
    <Card padding="none">
      <Skeleton className="aspect-[11/4] rounded-none" />
      <View className="gap-2 p-4">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-1/3" />
      </View>
    </Card>
  );
}
