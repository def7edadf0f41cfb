import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  return (
    <View className={`min-h-6 flex-row items-center gap-1 rounded-full px-2.5 bg-${tone}-fill`}>
      {icon && <Icon icon={icon} size={16} color={`${tone}-text`} />}
      <Text
        variant="caption"
        weight="semibold"
        color={`${tone}-text`}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  );
}
