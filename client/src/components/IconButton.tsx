import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../theme/classNames';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. With `badgeCount`, it says what the count means. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'round';
  size?: 'medium' | 'large';
  color?: ColorToken;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  color,
  badgeCount = 0,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        'items-center justify-center rounded-full',
        size === 'large' ? 'h-14 w-14' : 'h-12 w-12',
        variant === 'round' && 'border border-border bg-surface',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-6 min-w-6 items-center justify-center rounded-full border-2 border-background bg-primary px-1">
          <Text variant="caption" weight="bold" color="on-primary" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
