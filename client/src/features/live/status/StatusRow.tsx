import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ColorToken } from '../../../theme/colors';

interface StatusRowProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  text: string;
  /** The switch or the button that changes the status. */
  children: ReactNode;
}

export function StatusRow({
  icon,
  iconColor = 'muted',
  text,
  children,
}: StatusRowProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-3 pl-4 pr-3">
      <View className="w-6 items-center min-[360px]:w-[52px]">
        <Icon icon={icon} size={24} color={iconColor} />
      </View>
      <Text weight="medium" maxFontSizeMultiplier={1.3} className="flex-1">
        {text}
      </Text>
      {children}
    </View>
  );
}
