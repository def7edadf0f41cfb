import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import type { Identity } from '../../../components/IdentityImage';
import { Text } from '../../../components/Text';

interface RiderIdentityProps {
  rider: Identity;
  subtitle: string;
  actions?: ReactNode;
}

export function RiderIdentity({ rider, subtitle, actions }: RiderIdentityProps): ReactNode {
  const { id, name, photoUrl } = rider;
  return (
    <View className="flex-row items-center">
      <Avatar id={id} name={name} photoUrl={photoUrl} size={56} />
      <View className="ml-3 flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      </View>
      {actions}
    </View>
  );
}
