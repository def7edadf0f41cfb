import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../theme/classNames';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Text, type TextVariant } from './Text';

/** A zero-width space, which centres the icon on the first line at any text size. */
const LINE_STRUT = '\u200b';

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
  const canWrap = textProps.numberOfLines !== 1;
  const iconElement = <Icon icon={icon} size={16} color={iconColor} />;
  return (
    <View className={joinClassNames('flex-row items-center gap-2', className)}>
      {canWrap ? (
        <View aria-hidden className="flex-row items-center self-start">
          {iconElement}
          <Text variant={variant}>{LINE_STRUT}</Text>
        </View>
      ) : (
        iconElement
      )}
      <Text variant={variant} color={color} className="shrink" {...textProps} />
    </View>
  );
}
