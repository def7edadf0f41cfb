import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../theme/classNames';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Text, type TextVariant } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  children: ReactNode;
  color?: ColorToken;
  iconColor?: ColorToken;
  variant?: TextVariant;
  numberOfLines?: number;
  className?: string;
}

export function IconText({
  icon,
  color = 'muted',
  iconColor = color,
  variant = 'small',
  className,
  ...textProps
}: IconTextProps): ReactNode {
  return (
    <View className={joinClassNames('flex-row items-center gap-2', className)}>
      <Icon icon={icon} size={16} color={iconColor} />
      <Text variant={variant} color={color} className="shrink" {...textProps} />
    </View>
  );
}
