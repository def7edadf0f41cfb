import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import type { Tone } from '../../theme/colors';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'green',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className={illustration ? 'items-center gap-4' : 'items-center gap-3 py-6'}>
      {illustration}
      {icon && (
        <View className="p-3">
          <View className={`absolute inset-0 rounded-full opacity-40 bg-${tone}-fill`} />
          <IconTile icon={icon} tone={tone} size={56} isRound />
        </View>
      )}
      <View className="w-full max-w-sm gap-1">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color="muted" className="text-center web:text-balance">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && (
        <View
          className={joinClassNames(
            'mt-2 gap-3',
            illustration ? 'self-stretch' : 'min-w-48 max-w-full',
          )}
        >
          {children}
        </View>
      )}
    </View>
  );
}
