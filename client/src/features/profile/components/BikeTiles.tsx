import type { RiderProfile } from '@ghatline/domain/profile/riders';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface BikeTilesProps extends Pick<RiderProfile, 'bikes'> {
  onPress?: () => void;
}

export function BikeTiles({ bikes, onPress }: BikeTilesProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {bikes.map(({ id, make, model }) => (
        <Card
          key={id}
          padding="compact"
          className="min-w-36 grow basis-2/5 flex-row items-center gap-3"
          onPress={onPress}
        >
          <Icon icon={Motorbike} size={24} color="primary" />
          <View className="flex-1">
            <Text variant="smallLabel" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {model}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {make}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
