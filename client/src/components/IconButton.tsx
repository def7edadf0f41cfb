import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { joinClassNames } from '../theme/classNames';
import type { ColorToken } from '../theme/colors';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
}: IconButtonProps): ReactNode {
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
      <CountBadge count={badgeCount} className="-right-1 -top-1 border-background" />
    </Touchable>
  );
}
