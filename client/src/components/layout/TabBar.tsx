import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: LucideIcon; badgeCount?: number }[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, activeName, onSelect }: TabBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t border-border bg-surface"
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className="flex-row">
        {tabs.map(({ name, label, icon, badgeCount = 0 }) => {
          const isActive = name === activeName;
          const color = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
              onPress={() => onSelect(name)}
              className="h-[60px] flex-1 items-center justify-center gap-1"
            >
              <Icon icon={icon} size={24} color={color} />
              <CountBadge count={badgeCount} className="left-1/2 top-0.5 ml-1 border-surface" />
              <Text
                variant="caption"
                weight={isActive ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
