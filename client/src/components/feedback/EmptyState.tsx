import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className={illustration ? 'items-center gap-4' : 'items-center gap-4 px-4 py-8'}>
      {illustration}
      {icon && <IconTile icon={icon} size={56} />}
      <View className="gap-1 self-stretch">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View className="mt-2 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
