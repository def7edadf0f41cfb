import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  isRound = false,
}: IconTileProps): ReactNode {
  return (
    <View
      className={`items-center justify-center bg-${tone}-fill`}
      style={{ width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) }}
    >
      <Icon icon={icon} size={size > 40 ? 24 : 20} color={`${tone}-text`} />
    </View>
  );
}
