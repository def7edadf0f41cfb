import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { joinClassNames } from '../../../theme/classNames';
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
  const isCompact = useIsCompactScreen();
  return (
    <View
      className={joinClassNames(
        'min-h-14 flex-row items-center pr-3',
        isCompact ? 'gap-1 pl-1' : 'gap-3 pl-4',
      )}
    >
      <View className="w-[52px] items-center">
        <Icon icon={icon} size={24} color={iconColor} />
      </View>
      <Text
        variant={isCompact ? 'small' : 'body'}
        weight="medium"
        maxFontSizeMultiplier={1.15}
        className="flex-1 py-1"
      >
        {text}
      </Text>
      {children}
    </View>
  );
}
